import {countOf} from '@tablemoot/rules/text';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {GameSystemField} from '../../components/EventChoices';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import FormatFields from './FormatFields';
import LinkedGames from './LinkedGames';
import StructureFields from './StructureFields';

export default function GameFields({form}) {
  const {gameSystem, tables} = form.values;

  function switchTo(system) {
    if (system !== gameSystem)
      form.change({gameSystem: system, format: null, points: null});
  }

  return (
    <>
      <GameSystemField value={gameSystem} onChange={switchTo} />
      {gameSystem === 'board' ? (
        <LinkedGames {...form.field('games')} />
      ) : (
        <FormatFields form={form} />
      )}
      {tables.length > 0 && (
        <Field error={form.field('tables').error}>
          <ListRow
            bare
            title={countOf(tables.length, 'table')}
            subtitle="Set out as they were last time"
            trailing={
              <IconButton
                icon={XMarkIcon}
                label="Leave out the tables"
                onPress={() => form.change({tables: []})}
              />
            }
          />
        </Field>
      )}
      <StructureFields form={form} />
    </>
  );
}
