import {deckSchema} from '@tablemoot/rules/decks';
import {MAGIC_FORMATS} from '@tablemoot/rules/gameSystems';
import Button from '../../components/Button';
import ChoiceField from '../../components/ChoiceField';
import TextField from '../../components/TextField';
import {useServerForm} from '../../hooks/useServerForm';

const FORMATS = MAGIC_FORMATS.map(value => ({value, label: value}));

export default function DeckForm({
  name = '',
  format = 'Commander',
  action,
  send,
  onSaved,
}) {
  const form = useServerForm({
    schema: deckSchema,
    initialValues: {name, format},
    send,
    refreshes: [['deck']],
    onSuccess: onSaved,
  });
  return (
    <>
      <TextField
        label="Deck name"
        autoCapitalize="words"
        {...form.field('name')}
      />
      <ChoiceField label="Format" options={FORMATS} {...form.field('format')} />
      <Button
        needsServer
        title={action}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}
