// The date arithmetic of a recurrence: no clock and no database.
import {LAST_WEEK, WEEKS_AHEAD} from '@tablemoot/rules/recurrence';
import {Temporal} from 'temporal-polyfill';
import {toWallClock} from '../events/schedule.js';

const {Instant, PlainDate} = Temporal;
const DAYS_AHEAD = WEEKS_AHEAD * 7;

const wallClockOf = zoned => toWallClock(zoned.toPlainDateTime());

/** Whether the recurrence has a night on a date such as 2027-03-10. */
export function fallsOn({rule, weekday, weekOfMonth}, localDate) {
  const {dayOfWeek, day, daysInMonth} = PlainDate.from(localDate);
  if (dayOfWeek % 7 !== weekday) return false;
  if (rule === 'weekly') return true;
  return weekOfMonth === LAST_WEEK
    ? day + 7 > daysInMonth
    : Math.ceil(day / 7) === weekOfMonth;
}

/**
 * The night on one date. A time that the clocks skip moves forward with them
 * (02:30 becomes 03:30), since nobody is there to choose another.
 */
export function nightOn({time, durationMinutes, timezone}, localDate) {
  const start = PlainDate.from(localDate)
    .toPlainDateTime(time)
    .toZonedDateTime(timezone);
  const end = start
    .toPlainDateTime()
    .add({minutes: durationMinutes})
    .toZonedDateTime(timezone);
  return {
    localDate,
    localStart: wallClockOf(start),
    localEnd: wallClockOf(end),
    startsAt: new Date(start.epochMilliseconds),
  };
}

/** The nights that start after `now` and within four weeks of it, in order. */
export function nightsAhead(recurrence, now) {
  const from = Instant.fromEpochMilliseconds(now.getTime()).toZonedDateTimeISO(
    recurrence.timezone,
  );
  const horizon = from.add({days: DAYS_AHEAD}).epochMilliseconds;
  const today = from.toPlainDate();
  return Array.from({length: DAYS_AHEAD + 1}, (_, days) =>
    today.add({days}).toString(),
  )
    .filter(localDate => fallsOn(recurrence, localDate))
    .map(localDate => nightOn(recurrence, localDate))
    .filter(({startsAt}) => startsAt > now && startsAt <= horizon);
}
