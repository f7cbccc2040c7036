import {deckSchema} from '@tablemoot/rules/decks';
import {MAGIC_FORMATS} from '@tablemoot/rules/gameSystems';
import ChoiceField from '../../components/ChoiceField';
import FormScreen from '../../components/FormScreen';
import TextField from '../../components/TextField';
import {useExit} from '../../hooks/useExit';
import {useServerForm} from '../../hooks/useServerForm';
import {ALL_DECKS, createDeck, updateDeck} from '../../services/decks';

const FORMATS = MAGIC_FORMATS.map(value => ({value, label: value}));

/** Edits the name and format of deck `params.id`, or makes a new one. */
export default function DeckEditor({route}) {
  const {id, name = '', format = 'Commander'} = route.params ?? {};
  const exit = useExit();
  const form = useServerForm({
    schema: deckSchema,
    initialValues: {name, format},
    send: fields => (id ? updateDeck(id, fields) : createDeck(fields)),
    refreshes: [ALL_DECKS],
    onSuccess: saved => (id ? exit.back() : exit.to('Deck', {id: saved.id})),
  });
  return (
    <FormScreen form={form} title={id ? 'Edit deck' : 'New deck'} action="Save">
      <TextField
        label="Deck name"
        autoCapitalize="words"
        autoFocus={!id}
        {...form.field('name')}
      />
      <ChoiceField label="Format" options={FORMATS} {...form.field('format')} />
    </FormScreen>
  );
}
