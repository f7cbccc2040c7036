import {seatingSchema, seatsOf, TABLE_SIZE} from '@tablemoot/rules/events';
import {seatAtTablesOf, seatEvenly} from '@tablemoot/rules/seating';
import {countOf} from '@tablemoot/rules/text';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ChoiceField from '../../../components/ChoiceField';
import Sheet from '../../../components/Sheet';
import StepperField from '../../../components/StepperField';
import Text from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {seatEveryone} from '../../../services/events';
import {useEventForm} from '../useEventAction';
import {USUAL_TABLE_SIZE} from './occupancy';

const LAYOUTS = [
  {value: true, label: 'As they are'},
  {value: false, label: 'All one size'},
];

/** "5 tables of 4 and 3 tables of 3" */
function describePlan(plan) {
  const sizes = plan.map(parties => seatsOf(...parties)).filter(Boolean);
  const tablesOf = size =>
    countOf(sizes.filter(other => other === size).length, 'table');
  return [...new Set(sizes)]
    .sort((a, b) => b - a)
    .map(size => `${tablesOf(size)} of ${size}`)
    .join(' and ');
}

function SeatingForm({event, onDone}) {
  const {attendees, tables} = event;
  const form = useEventForm(event, {
    schema: seatingSchema,
    initialValues: {tableSize: tables.length > 0 ? null : USUAL_TABLE_SIZE},
    send: seatEveryone,
    onSuccess() {
      onDone();
      showToast('Everyone has a table');
    },
  });
  const size = form.field('tableSize');
  const keepsTables = size.value === null;
  const plan = keepsTables
    ? seatEvenly(
        attendees,
        tables.map(table => table.seatLimit),
      )
    : seatAtTablesOf(attendees, size.value);

  return (
    <>
      <Text variant="small" tone="quiet">
        Everyone gets a new table at random. Guests stay with their player.
      </Text>
      {tables.length > 0 && (
        <ChoiceField
          label="Tables"
          options={LAYOUTS}
          value={keepsTables}
          onChange={keeps => size.onChange(keeps ? null : USUAL_TABLE_SIZE)}
        />
      )}
      {!keepsTables && (
        <StepperField label="Seats per table" {...TABLE_SIZE} {...size} />
      )}
      <Banner
        tone={plan ? 'neutral' : 'warning'}
        text={
          plan
            ? `That makes ${describePlan(plan)}.`
            : 'These tables do not have room for every party.'
        }
      />
      <Button
        needsServer
        title={`Seat ${countOf(event.goingCount, 'player')}`}
        disabled={!plan}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}

export default function SeatingSheet({event, visible, onClose}) {
  return (
    <Sheet title="Seat everyone evenly" {...{visible, onClose}}>
      <SeatingForm event={event} onDone={onClose} />
    </Sheet>
  );
}
