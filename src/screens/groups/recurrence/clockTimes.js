// The form asks for a start and an end, and the server keeps a start and a length.
const MINUTES_A_DAY = 24 * 60;

const toMinutes = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function endTimeOf({time, durationMinutes}) {
  const end = (toMinutes(time) + durationMinutes) % MINUTES_A_DAY;
  return [Math.floor(end / 60), end % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** An end at or before the start is on the next day. */
export function minutesBetween(start, end) {
  const minutes = toMinutes(end) - toMinutes(start);
  return minutes > 0 ? minutes : minutes + MINUTES_A_DAY;
}
