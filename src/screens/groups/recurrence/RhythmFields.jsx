import {
  RECURRENCE_RULES,
  WEEKDAYS,
  WEEKS_OF_MONTH,
} from '@tablemoot/rules/recurrence';
import {StyleSheet} from 'react-native';
import ChoiceField, {optionsOf} from '../../../components/ChoiceField';
import Row from '../../../components/Row';
import TimeField from '../../../components/TimeField';
import TimezoneField from '../../../components/TimezoneField';
import {minutesAfter, minutesBetween} from '../../../utils/wallClock';

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0].map(value => ({
  value,
  label: WEEKDAYS[value].slice(0, 3),
}));
const WEEKS = optionsOf(WEEKS_OF_MONTH).map(week => ({
  ...week,
  value: Number(week.value),
}));

export default function RhythmFields({form}) {
  const {rule, time} = form.values;
  const duration = form.field('durationMinutes');
  const endTime = minutesAfter(time, duration.value);
  return (
    <>
      <ChoiceField
        label="Repeats"
        options={optionsOf(RECURRENCE_RULES)}
        {...form.field('rule')}
      />
      {rule === 'monthly_weekday' && (
        <ChoiceField
          label="Week of the month"
          options={WEEKS}
          {...form.field('weekOfMonth')}
        />
      )}
      <ChoiceField
        label="Weekday"
        options={DAYS_FROM_MONDAY}
        {...form.field('weekday')}
      />
      <Row style={styles.times}>
        <TimeField fill label="Starts" {...form.field('time')} />
        <TimeField
          fill
          label="Ends"
          value={endTime}
          onChange={end => duration.onChange(minutesBetween(time, end))}
          hint={endTime <= time ? 'The next day' : undefined}
          error={duration.error}
        />
      </Row>
      <TimezoneField {...form.field('timezone')} />
    </>
  );
}

const styles = StyleSheet.create({times: {alignItems: 'flex-start'}});
