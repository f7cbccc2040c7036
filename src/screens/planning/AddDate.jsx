import {MOST_DATES} from '@tablemoot/rules/planning';
import {useState} from 'react';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Sheet from '../../components/Sheet';
import TimeField from '../../components/TimeField';
import {daysAfter, today} from '../../utils/wallClock';

const USUAL_START = '19:00';

function DateForm({dates, onAdd}) {
  const firstDay = today();
  const latest =
    dates
      .filter(date => date > firstDay)
      .sort()
      .at(-1) ?? `${firstDay}T${USUAL_START}`;
  const [day, setDay] = useState(daysAfter(latest, 1));
  const [time, setTime] = useState(latest.slice(-5));
  const [refused, setRefused] = useState(null);
  const localStart = `${day}T${time}`;
  const add = () =>
    dates.includes(localStart) ? setRefused(localStart) : onAdd(localStart);

  return (
    <>
      <DateField
        label="Day"
        min={firstDay}
        value={day}
        onChange={setDay}
        error={refused === localStart && 'The plan already has that date.'}
      />
      <TimeField label="Starts" value={time} onChange={setTime} />
      <Button title="Add this date" onPress={add} />
    </>
  );
}

/** A button that asks for one more candidate date beside `dates`. */
export default function AddDate({dates, onAdd, ...button}) {
  const [isAsking, setAsking] = useState(false);
  const isFull = dates.length >= MOST_DATES;

  function add(localStart) {
    setAsking(false);
    onAdd(localStart);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isFull ? null : PlusIcon}
        title={isFull ? `${MOST_DATES} dates is the limit` : 'Add a date'}
        disabled={isFull}
        onPress={() => setAsking(true)}
        {...button}
      />
      <Sheet
        title="Add a date"
        surface="navy"
        visible={isAsking}
        onClose={() => setAsking(false)}>
        <DateForm dates={dates} onAdd={add} />
      </Sheet>
    </>
  );
}
