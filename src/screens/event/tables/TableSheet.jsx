import {TABLE_SEATS, tableSchema} from '@tablemoot/rules/events';
import {useState} from 'react';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Button from '../../../components/Button';
import GamePickerSheet from '../../../components/GamePickerSheet';
import {DieIcon} from '../../../components/Glyphs';
import PickerField from '../../../components/PickerField';
import Sheet from '../../../components/Sheet';
import StepperField from '../../../components/StepperField';
import {removeTable, saveTable} from '../../../services/events';
import {useEventAction, useEventForm} from '../useEventAction';
import {USUAL_TABLE_SIZE} from './occupancy';

function TableForm({event, table, onDone}) {
  const [isPicking, setPicking] = useState(false);
  const removal = useEventAction(event, removeTable, onDone);
  const form = useEventForm(event, {
    schema: tableSchema,
    initialValues: {
      game: table?.game ?? null,
      seatLimit: table?.seatLimit ?? USUAL_TABLE_SIZE,
    },
    send: (eventId, {game, seatLimit}) =>
      saveTable(eventId, {tableId: table?.id, gameId: game?.id, seatLimit}),
    onSuccess: onDone,
  });
  const {value: game, onChange: setGame} = form.field('game');

  return (
    <>
      <PickerField
        label="Game"
        icon={DieIcon}
        text={game?.name}
        placeholder="Decide on the night"
        onPress={() => setPicking(true)}
        onClear={() => setGame(null)}
      />
      <StepperField
        label="Seats"
        {...TABLE_SEATS}
        {...form.field('seatLimit')}
      />
      <Button
        needsServer
        title="Save table"
        busy={form.isSaving}
        onPress={form.submit}
      />
      {table && (
        <Button
          needsServer
          variant="quiet"
          icon={TrashIcon}
          title="Remove table"
          busy={removal.isPending}
          onPress={() => removal.run(table.id)}
        />
      )}
      <GamePickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        onChoose={setGame}
      />
    </>
  );
}

/** Edits the table that is its `subject`, or adds one. */
export default function TableSheet({event, subject: table, visible, onClose}) {
  return (
    <Sheet
      title={table ? `Table ${table.index + 1}` : 'New table'}
      {...{visible, onClose}}>
      <TableForm {...{event, table}} onDone={onClose} />
    </Sheet>
  );
}
