// A wall-clock time is text like 2027-03-10T19:00. It is never read as an
// instant here, so the phone's own zone and clock changes cannot move it.
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

/** Noon on that day, which exists in every zone. */
export function calendarDay(wallClock) {
  const [year, month, day] = wallClock.slice(0, 10).split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export const toDateText = date => format(date, 'yyyy-MM-dd');

export const today = () => toDateText(new Date());

export const daysAfter = (day, count) =>
  toDateText(addDays(calendarDay(day), count));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(calendarDay(to), calendarDay(from));

const MINUTES_A_DAY = 24 * 60;
const toMinutes = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** `minutesAfter('23:00', 90)` is 00:30. */
export function minutesAfter(time, count) {
  const minutes = (toMinutes(time) + count) % MINUTES_A_DAY;
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** An end at or before the start is on the next day. */
export function minutesBetween(start, end) {
  const minutes = toMinutes(end) - toMinutes(start);
  return minutes > 0 ? minutes : minutes + MINUTES_A_DAY;
}

export function formatDay(wallClock) {
  const day = calendarDay(wallClock);
  return format(
    day,
    day.getFullYear() === new Date().getFullYear()
      ? 'EEE d MMM'
      : 'EEE d MMM yyyy',
  );
}

/** Also takes a bare time such as 19:00. */
export function formatClock(wallClock, uses24HourClock) {
  const time = wallClock.slice(-5);
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
