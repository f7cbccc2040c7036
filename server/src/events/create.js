import {TIERS} from '@tablemoot/rules/tiers';
import {nearestPlace} from '../places/nearest.js';
import {sql} from '../platform/database.js';
import {invalid, requirePerk, tooMany} from '../platform/errors.js';
import {newInviteCode} from '../platform/secrets.js';
import {lockAccount} from '../users/accounts.js';
import {publicPoint} from './access.js';
import {resolveSchedule} from './schedule.js';
import {lockEvent, takeSeat} from './seats.js';

const EVENTS_A_DAY = 200;

async function checkHostMay(tx, host, {playerLimit, groupId = null}) {
  requirePerk(host.tier, {
    perk: 'playerLimit',
    amount: playerLimit,
    subject: `A limit above ${TIERS[host.tier].playerLimit} players`,
  });
  const {createdToday, isMember} = await tx.one(sql`
    SELECT (SELECT count(*) FROM events
        WHERE host_id = ${host.id} AND created_at > now() - interval '1 day') AS created_today,
      EXISTS (SELECT FROM group_members
        WHERE group_id = ${groupId} AND user_id = ${host.id} AND status = 'active') AS is_member`);
  if (createdToday >= EVENTS_A_DAY)
    throw tooMany(`You can create ${EVENTS_A_DAY} events a day.`);
  if (groupId && !isMember)
    throw invalid({groupId: 'Choose a group that you belong to.'});
}

/** Creates an event from what `eventSchema` returns, and gives its id. */
export async function createEvent(
  tx,
  hostId,
  fields,
  {recurrenceId, planningSessionId} = {},
) {
  const host = await lockAccount(tx, hostId);
  await checkHostMay(tx, host, fields);

  const {location} = fields;
  const timezone =
    fields.timezone ?? (await nearestPlace(tx, location)).timezone;
  const schedule = resolveSchedule({...fields, timezone});
  if (schedule.startsAt <= new Date())
    throw invalid({localStart: 'That start time has already passed.'});
  // The town follows the public point, so it says nothing more about a home.
  const point = publicPoint(location);
  const town = await nearestPlace(tx, point);

  const {id} = await tx.one(sql`
    WITH place AS (
      INSERT INTO locations (kind, label, address, lat, lon)
      VALUES (${location.kind}, ${location.label}, ${location.address}, ${location.lat}, ${location.lon})
      RETURNING id
    )
    INSERT INTO events (host_id, group_id, recurrence_id, planning_session_id, title,
      game_system, visibility, starts_at, ends_at, timezone, local_start, local_end,
      location_id, town, lat, lon, player_limit, max_guests, difficulty, notes, format,
      rules_text, structure, invite_code)
    VALUES (${hostId}, ${fields.groupId}, ${recurrenceId}, ${planningSessionId}, ${fields.title},
      ${fields.gameSystem}, ${fields.visibility}, ${schedule.startsAt}, ${schedule.endsAt},
      ${schedule.timezone}, ${schedule.localStart}, ${schedule.localEnd},
      (SELECT id FROM place), ${town.name}, ${point.lat}, ${point.lon},
      ${fields.playerLimit}, ${fields.maxGuests}, ${fields.difficulty}, ${fields.notes},
      ${fields.format}, ${fields.rulesText}, ${fields.structure}, ${newInviteCode()})
    RETURNING id`);

  if (fields.hostPlays)
    await takeSeat(tx, await lockEvent(tx, id, {userId: hostId}), host);
  return id;
}
