import {nearestPlace} from '../places/nearest.js';
import {sql} from '../platform/database.js';
import {tooMany} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {newInviteCode} from '../platform/secrets.js';
import {lockAccount} from '../users/accounts.js';
import {publicPoint} from './access.js';
import {
  requireFutureStart,
  requireKnownGames,
  requireLimitInTier,
  requireOwnGroup,
} from './checks.js';
import {resolveSchedule} from './schedule.js';
import {addParty} from './seats.js';
import {addTables} from './tables.js';
import {setCompletion, setReminder} from './timers.js';
import {chooseTimezone} from './timezone.js';

const EVENTS_A_DAY = 200;

async function requireWithinDailyLimit(tx, hostId) {
  const {count} = await tx.one(sql`
    SELECT count(*) FROM events
    WHERE host_id = ${hostId} AND created_at > now() - interval '1 day'`);
  if (count >= EVENTS_A_DAY)
    throw tooMany(`You can create ${EVENTS_A_DAY} events a day.`);
}

/** Creates an event from what `eventSchema` returns, and gives its id. */
export async function createEvent(
  tx,
  hostId,
  fields,
  {recurrenceId, planningSessionId} = {},
) {
  const {location, tables = []} = fields;
  const gameIds = [...new Set(fields.gameIds)];
  const host = await lockAccount(tx, hostId);
  requireLimitInTier(host.tier, fields.playerLimit);
  await requireWithinDailyLimit(tx, hostId);
  await requireOwnGroup(tx, hostId, fields.groupId);
  await requireKnownGames(tx, 'gameIds', gameIds);

  const timezone = await chooseTimezone(tx, fields);
  const schedule = resolveSchedule({...fields, timezone});
  requireFutureStart(schedule);
  // The town follows the public point, so it says nothing more about a home.
  const point = publicPoint(location);
  const town = await nearestPlace(tx, point);

  // No lock is needed: nobody else sees the row until this transaction commits.
  const event = await tx.one(sql`
    WITH place AS (
      INSERT INTO locations (kind, label, address, lat, lon)
      VALUES (${location.kind}, ${location.label}, ${location.address}, ${location.lat}, ${location.lon})
      RETURNING id
    )
    INSERT INTO events (host_id, group_id, recurrence_id, planning_session_id, title,
      game_system, visibility, starts_at, ends_at, timezone, local_start, local_end,
      location_id, town, lat, lon, player_limit, max_guests, difficulty, notes, format,
      rules_text, structure, points, rounds, game_ids, invite_code)
    VALUES (${hostId}, ${fields.groupId}, ${recurrenceId}, ${planningSessionId}, ${fields.title},
      ${fields.gameSystem}, ${fields.visibility}, ${schedule.startsAt}, ${schedule.endsAt},
      ${schedule.timezone}, ${schedule.localStart}, ${schedule.localEnd},
      (SELECT id FROM place), ${town.name}, ${point.lat}, ${point.lon},
      ${fields.playerLimit}, ${fields.maxGuests}, ${fields.difficulty}, ${fields.notes},
      ${fields.format}, ${fields.rulesText}, ${fields.structure}, ${fields.points},
      ${fields.rounds}, ${gameIds}, ${newInviteCode()})
    RETURNING id, starts_at, ends_at, player_limit, going_count, waitlist_count`);

  if (fields.hostPlays) await addParty(tx, event, {userId: hostId, guests: 0});
  await addTables(tx, event, tables);
  await setReminder(tx, event);
  await setCompletion(tx, event);
  if (fields.groupId) announceChange(tx, 'group', fields.groupId);
  return event.id;
}
