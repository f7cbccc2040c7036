import {LONGEST_EVENT_DAYS} from '@tablemoot/rules/events';
import {formatZone} from '@tablemoot/rules/placeWording';
import {Temporal} from 'temporal-polyfill';
import {invalid} from '../platform/errors.js';
import {clockOf, dayOf} from './wording.js';

const {PlainDateTime} = Temporal;
export const toWallClock = dateTime =>
  dateTime.toString({smallestUnit: 'minute'});

/** A time that happens twice means the first; one that is skipped is refused. */
function toInstant(wallClock, timezone, field) {
  const asked = PlainDateTime.from(wallClock);
  const zoned = asked.toZonedDateTime(timezone, {disambiguation: 'earlier'});
  if (!zoned.toPlainDateTime().equals(asked)) {
    throw invalid({
      [field]: `${clockOf(wallClock)} does not exist on ${dayOf(wallClock)}, ${formatZone(timezone)}: the clocks go forward and skip it. Choose another time.`,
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
export function resolveSchedule({localStart, localEnd: askedEnd, timezone}) {
  const localEnd = resolveEnd(localStart, askedEnd);
  return {
    timezone,
    localStart,
    localEnd,
    startsAt: toInstant(localStart, timezone, 'localStart'),
    endsAt: toInstant(localEnd, timezone, 'localEnd'),
  };
}
