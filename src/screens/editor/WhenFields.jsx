import {formatZone} from '@tablemoot/rules/placeWording';
import {useQuery} from '@tanstack/react-query';
import DateField from '../../components/DateField';
import Field from '../../components/Field';
import Row from '../../components/Row';
import TimeField from '../../components/TimeField';
import TimezoneField from '../../components/TimezoneField';
import {useVenueTime} from '../../hooks/useVenueTime';
import {nearestPlaceQuery} from '../../services/places';
import {daysAfter, daysBetween, formatDay, today} from '../../utils/wallClock';
import Disclosure from './Disclosure';
import {daysUntilEnd, startingAt} from './eventValues';

function describeEnd(values) {
  const days = daysUntilEnd(values);
  if (days === 0) return 'Ends the same day';
  if (days === 1) return 'Ends the next day';
  return `Ends on ${formatDay(daysAfter(values.date, days))}`;
}

export default function WhenFields({form, event}) {
  const {values} = form;
  const {date, extraDays, location} = values;
  const nearest = useQuery({
    ...nearestPlaceQuery(location ?? {}),
    enabled: Boolean(location) && !values.timezone,
  });
  const timezone = values.timezone ?? nearest.data?.timezone;
  const venueTime = useVenueTime();
  // At a venue in another zone it may still be yesterday.
  const firstDay = daysAfter(
    today(),
    timezone && venueTime.zone(timezone) ? -1 : 0,
  );
  const [start, end] = [form.field('startTime'), form.field('endTime')];
  const zone = form.field('timezone');

  return (
    <>
      <DateField
        label="Date"
        min={event ? undefined : firstDay}
        {...form.field('date')}
      />
      <Field error={start.error ?? end.error}>
        <Row>
          <TimeField
            fill
            label="Starts"
            value={start.value}
            onChange={time => form.change(startingAt(values, time))}
          />
          <TimeField
            fill
            label="Ends"
            value={end.value}
            onChange={end.onChange}
          />
        </Row>
      </Field>
      <Disclosure
        title="Last day and time zone"
        summary={[describeEnd(values), timezone && formatZone(timezone)]}
        hasError={zone.error}>
        <DateField
          label="Last day"
          hint="For a weekend or a convention."
          placeholder={date ? 'Choose a later day' : 'Choose the date first'}
          disabled={!date}
          min={date}
          value={extraDays && daysAfter(date, extraDays)}
          onChange={day =>
            form.change({extraDays: daysBetween(date, day) || null})
          }
          onClear={() => form.change({extraDays: null})}
        />
        <TimezoneField {...zone} value={timezone} />
      </Disclosure>
    </>
  );
}
