// An event as refusals, notices, mail and link pages word it.
import {formatZone} from '@tablemoot/rules/placeWording';

/** Replaces a title whose author deleted their account. */
export const PLAIN_TITLE = 'Game night';

/** By status. A scheduled event has none. */
export const ENDINGS = {
  cancelled: 'This event was cancelled.',
  completed: 'This event is over.',
};

const DAY = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export const dateOf = wallClock => wallClock.slice(0, 10);
export const clockOf = wallClock => wallClock.slice(11);
/** "Sat 10 Jul" */
export const dayOf = wallClock =>
  DAY.format(new Date(dateOf(wallClock))).replace(',', '');

/** "Sat 10 Jul at 18:00" */
export const momentOf = wallClock =>
  `${dayOf(wallClock)} at ${clockOf(wallClock)}`;

/** "Sat 10 Jul at 18:00 until 22:00, New York time" */
export function describeSpan({localStart, localEnd, timezone}) {
  const writeEnd = dateOf(localStart) === dateOf(localEnd) ? clockOf : momentOf;
  return `${momentOf(localStart)} until ${writeEnd(localEnd)}, ${formatZone(timezone)}`;
}
