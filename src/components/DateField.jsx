import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import {formatDay, today} from '../utils/wallClock';
import WallClockField from './WallClockField';

/** `value`, and the earliest day on offer, `min`, are text like 2027-03-10. */
export default function DateField({value, min, ...field}) {
  const day = value || today();
  return (
    <WallClockField
      mode="date"
      icon={CalendarDaysIcon}
      placeholder="Choose a day"
      text={value && formatDay(value)}
      opensAt={min && day < min ? min : day}
      min={min}
      {...field}
    />
  );
}
