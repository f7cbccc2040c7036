// Venue times as notices, mail and link pages write them.
const DAY = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export const dateOf = wallClock => wallClock.slice(0, 10);
export const clockOf = wallClock => wallClock.slice(11);
export const zoneOf = timezone =>
  `${timezone.split('/').pop().replace(/_/g, ' ')} time`;

/** "Sat 10 Jul at 18:00" */
export const momentOf = wallClock =>
  `${DAY.format(new Date(dateOf(wallClock))).replace(',', '')} at ${clockOf(wallClock)}`;

/** "Sat 10 Jul at 18:00 until 22:00, New York time" */
export function describeSpan({localStart, localEnd, timezone}) {
  const writeEnd = dateOf(localStart) === dateOf(localEnd) ? clockOf : momentOf;
  return `${momentOf(localStart)} until ${writeEnd(localEnd)}, ${zoneOf(timezone)}`;
}
