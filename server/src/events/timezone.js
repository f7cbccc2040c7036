import {Temporal} from 'temporal-polyfill';
import {nearestPlace} from '../places/nearest.js';
import {invalid} from '../platform/errors.js';

/** The zone's proper name. A bare offset is refused: it knows no clock changes. */
function checkTimezone(timezone) {
  try {
    const {timeZoneId} = Temporal.Now.zonedDateTimeISO(timezone);
    if (/^[A-Z]/.test(timeZoneId)) return timeZoneId;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  throw invalid({timezone: 'Time zone must be a name like Europe/London.'});
}

const zoneAt = async (db, pin) =>
  checkTimezone((await nearestPlace(db, pin)).timezone);

/** The zone that the host sent, or else that of the pin. */
export const chooseTimezone = async (db, {location, timezone}) =>
  timezone ? checkTimezone(timezone) : zoneAt(db, location);

/**
 * The zone after an edit. Unless one is among the `changes` sent, a pin moved
 * into another zone takes the event along, and otherwise the host's choice stands.
 */
export async function reviseTimezone(db, before, after, changes) {
  if ('timezone' in changes) return chooseTimezone(db, after);
  const pinZone = await zoneAt(db, after.location);
  return pinZone === (await zoneAt(db, before.location))
    ? before.timezone
    : pinZone;
}
