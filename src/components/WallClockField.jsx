import {useState} from 'react';
import {useServices} from '../context/ServicesContext';
import PickerField from './PickerField';

/** A field that opens the phone's own date or time picker at `opensAt`. */
export default function WallClockField({
  mode,
  opensAt,
  min,
  onChange,
  ...field
}) {
  const {DateTimePicker} = useServices();
  const [isPicking, setPicking] = useState(false);

  function choose(wallClock) {
    setPicking(false);
    onChange(wallClock);
  }

  return (
    <>
      <PickerField {...field} onPress={() => setPicking(true)} />
      <DateTimePicker
        visible={isPicking}
        title={field.label}
        mode={mode}
        value={opensAt}
        min={min}
        onChoose={choose}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
