import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import {useVenueTime} from '../hooks/useVenueTime';
import WallClockField from './WallClockField';

const USUAL_START = '19:00';

/** `value` is text like 19:00, shown in the phone's 12 or 24 hour habit. */
export default function TimeField({value, ...field}) {
  const {clock} = useVenueTime();
  return (
    <WallClockField
      mode="time"
      icon={ClockIcon}
      placeholder="Choose"
      text={value && clock(value)}
      opensAt={value || USUAL_START}
      {...field}
    />
  );
}
