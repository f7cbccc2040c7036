import {LONGEST_EVENT_DAYS} from '@tablemoot/rules/events';
import {Temporal} from 'temporal-polyfill';
import {invalid} from '../platform/errors.js';

const {PlainDateTime} = Temporal;
const toWallClock = dateTime => dateTime.toString({smallestUnit: 'minute'});

/** The zone's proper name. A bare offset is refused: it knows no clock changes. */
export function checkTimezone(timezone) {
  try {
    const {timeZoneId} = Temporal.Now.zonedDateTimeISO(timezone);
    if (/^[A-Z]/.test(timeZoneId)) return timeZoneId;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  throw invalid({timezone: 'Time zone must be a name like Europe/London.'});
}

/** A time that happens twice means the first; one that is skipped is refused. */
export function toInstant(wallClock, timezone, field) {
  const asked = PlainDateTime.from(wallClock);
  const zoned = asked.toZonedDateTime(timezone, {disambiguation: 'earlier'});
  if (!zoned.toPlainDateTime().equals(asked)) {
    const [date, time] = wallClock.split('T');
    throw invalid({
      [field]: `${time} does not exist on ${date} in ${timezone}: the clocks go forward and skip it. Choose another time.`,
    });
  }
  return new Date(zoned.epochMilliseconds);
}

function resolveEnd(localStart, localEnd) {
  const start = PlainDateTime.from(localStart);
  const asked = PlainDateTime.from(localEnd);
  const runsPastMidnight =
    localEnd < localStart && asked.toPlainDate().equals(start.toPlainDate());
  const end = runsPastMidnight ? asked.add({days: 1}) : asked;
  if (PlainDateTime.compare(end, start) <= 0)
    throw invalid({localEnd: 'The end must be after the start.'});
  if (PlainDateTime.compare(end, start.add({days: LONGEST_EVENT_DAYS})) > 0) {
    throw invalid({
      localEnd: `An event can be at most ${LONGEST_EVENT_DAYS} days long.`,
    });
  }
  return toWallClock(end);
}

/** Turns the venue's wall-clock times into instants. */
export function resolveSchedule({
  localStart,
  localEnd: askedEnd,
  timezone: askedZone,
}) {
  const timezone = checkTimezone(askedZone);
  const localEnd = resolveEnd(localStart, askedEnd);
  return {
    timezone,
    localStart,
    localEnd,
    startsAt: toInstant(localStart, timezone, 'localStart'),
    endsAt: toInstant(localEnd, timezone, 'localEnd'),
  };
}
