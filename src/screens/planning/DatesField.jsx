import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import AddDate from './AddDate';
import {useDateName} from './useDateName';

export default function DatesField({value: dates, onChange, error}) {
  const nameDate = useDateName();
  return (
    <Field
      label="Dates to vote on"
      hint="You can add more later, along with games."
      error={error}>
      {dates.map(date => (
        <ListRow
          key={date}
          title={nameDate(date)}
          trailing={
            <IconButton
              plain
              icon={XMarkIcon}
              label={`Remove ${nameDate(date)}`}
              onPress={() => onChange(dates.filter(other => other !== date))}
            />
          }
        />
      ))}
      <AddDate
        dates={dates}
        onAdd={date => onChange([...dates, date].sort())}
      />
    </Field>
  );
}
