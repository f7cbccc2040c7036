import {isDeepStrictEqual} from 'node:util';
import {editedEventSchema} from '@tablemoot/rules/events';
import {findFormat, pointsRule} from '@tablemoot/rules/gameSystems';
import {nearestPlace} from '../places/nearest.js';
import {sql} from '../platform/database.js';
import {conflict} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {parse} from '../platform/validation.js';
import {publicPoint, requireHost, visibleLocation} from './access.js';
import {describeChanges} from './changes.js';
import {
  requireFutureStart,
  requireKnownGames,
  requireLimitInTier,
  requireOwnGroup,
} from './checks.js';
import {lockEvent, requireScheduled} from './lock.js';
import {tellOfChanges} from './notices.js';
import {SETUP_COLUMNS} from './present.js';
import {resolveSchedule} from './schedule.js';
import {resizeEvent} from './seats.js';
import {setCompletion, setReminder} from './timers.js';
import {reviseTimezone} from './timezone.js';

const EDITABLE = Object.keys(editedEventSchema.omit(['version']).fields);
const systemSchema = editedEventSchema.pick(['gameSystem']).partial();

/** The editable fields, in one shape for stored and sent, so that they compare. */
const editableOf = ({
  location: {kind, label = null, address, lat, lon, town},
  ...event
}) => ({
  ...Object.fromEntries(EDITABLE.map(field => [field, event[field] ?? null])),
  location: {kind, label, address, lat, lon, town},
});

function applyChanges(before, changes) {
  const {gameSystem = before.gameSystem} = parse(systemSchema, changes);
  if (gameSystem === before.gameSystem)
    return parse(editedEventSchema, {...before, ...changes});
  // One system's format and points seldom mean anything in another.
  const format = before.format && findFormat(gameSystem, before.format);
  const points = pointsRule(gameSystem, format) ? before.points : null;
  return parse(editedEventSchema, {...before, format, points, ...changes});
}

/** A time that the host left alone keeps its stored instant. */
function reschedule(event, asked) {
  const schedule = resolveSchedule(asked);
  const keeps = field =>
    schedule.timezone === event.timezone && schedule[field] === event[field];
  return {
    ...schedule,
    startsAt: (keeps('localStart') ? event : schedule).startsAt,
    endsAt: (keeps('localEnd') ? event : schedule).endsAt,
  };
}

async function checkEdit(tx, event, after) {
  // A host who has since downgraded may keep or lower a high limit.
  if (after.playerLimit > event.playerLimit)
    requireLimitInTier(event.hostTier, after.playerLimit);
  if (after.groupId !== event.groupId)
    await requireOwnGroup(tx, event.hostId, after.groupId);
  await requireKnownGames(tx, 'gameIds', after.gameIds);
}

function saveFields(tx, event, after, {startsAt, endsAt}) {
  const {location} = after;
  const point = publicPoint(location);
  // A yes was for the old time, and a shared address for the old home.
  const keepsStart = startsAt.getTime() === event.startsAt.getTime();
  const keepsPlace = point.lat === event.lat && point.lon === event.lon;
  return tx.run(sql`
    WITH place AS (
      UPDATE locations SET kind = ${location.kind}, label = ${location.label},
        address = ${location.address}, lat = ${location.lat}, lon = ${location.lon}
      WHERE id = ${event.locationId}
    ), marks AS (
      UPDATE registrations SET confirmed = confirmed AND ${keepsStart},
        address_shared = address_shared AND ${keepsPlace}
      WHERE event_id = ${event.id} AND (confirmed OR address_shared)
    )
    UPDATE events SET version = version + 1, title = ${after.title}, group_id = ${after.groupId},
      game_system = ${after.gameSystem}, visibility = ${after.visibility},
      starts_at = ${startsAt}, ends_at = ${endsAt}, timezone = ${after.timezone},
      local_start = ${after.localStart}, local_end = ${after.localEnd},
      town = ${location.town}, lat = ${point.lat}, lon = ${point.lon},
      max_guests = ${after.maxGuests}, difficulty = ${after.difficulty}, notes = ${after.notes},
      format = ${after.format}, rules_text = ${after.rulesText}, structure = ${after.structure},
      points = ${after.points}, rounds = ${after.rounds}, game_ids = ${after.gameIds}
    WHERE id = ${event.id}`);
}

/**
 * Applies the fields that a host sent, or that `doerId` sent on their behalf.
 * A save that changes nothing does nothing.
 */
export async function editEvent(
  tx,
  eventId,
  userId,
  changes = {},
  {doerId = userId} = {},
) {
  const event = await lockEvent(
    tx,
    eventId,
    {userId},
    sql`${SETUP_COLUMNS}, e.location_id, host.tier AS host_tier`,
  );
  requireHost(event);
  requireScheduled(event);
  const before = editableOf({
    ...event,
    location: visibleLocation(event),
    hostPlays: Boolean(event.myParty),
  });
  const {version, ...asked} = applyChanges(before, changes);
  const timezone = await reviseTimezone(tx, before, asked, changes);
  const schedule = reschedule(event, {...asked, timezone});
  const town = await nearestPlace(tx, publicPoint(asked.location));
  const after = editableOf({
    ...asked,
    ...schedule,
    gameIds: [...new Set(asked.gameIds)],
    location: {...asked.location, town: town.name},
  });

  // This comes first so that the retry of a save that did arrive succeeds.
  if (isDeepStrictEqual(before, after)) return;
  if ((version ?? event.version) !== event.version) {
    throw conflict(
      'stale_version',
      'This event was changed after you opened it. Reload it and try again.',
    );
  }
  const isStartMoved = schedule.startsAt.getTime() !== event.startsAt.getTime();
  if (isStartMoved) requireFutureStart(schedule);
  await checkEdit(tx, event, after);
  await saveFields(tx, event, after, schedule);

  const edited = {
    ...event,
    ...schedule,
    title: after.title,
    visibility: after.visibility,
    placeKind: after.location.kind,
    hasStarted: event.hasStarted && !isStartMoved,
  };
  if (isStartMoved) await setReminder(tx, edited);
  await setCompletion(tx, edited);
  await tellOfChanges(tx, edited, doerId, describeChanges(before, after));
  await resizeEvent(tx, edited, after);
  for (const groupId of new Set([before.groupId, after.groupId]))
    if (groupId) announceChange(tx, 'group', groupId);
}
