import {tierAllows} from '@tablemoot/rules/tiers';
import {raw, sql} from '../platform/database.js';
import {person} from '../users/people.js';

/** SQL: the event `e` is a night of the recurrence `r` that has yet to start. */
export const IS_UPCOMING_NIGHT =
  raw(`e.recurrence_id = r.id AND e.group_id = r.group_id
  AND e.status = 'scheduled' AND e.starts_at > now()`);

const SELECT_RECURRENCES = sql`
  SELECT r.id, r.group_id, r.rule, r.weekday, r.week_of_month, r.time, r.duration_minutes,
    r.timezone, r.title, r.game_system, r.visibility, r.player_limit, r.difficulty, r.active,
    ${person('host')} AS host, host.tier AS host_tier,
    json_build_object('kind', l.kind, 'label', l.label, 'address', l.address,
      'lat', l.lat, 'lon', l.lon) AS location,
    (SELECT count(*) FROM events e WHERE ${IS_UPCOMING_NIGHT}) AS upcoming_count,
    (SELECT count(DISTINCT seat.user_id)
     FROM events e JOIN registrations seat ON seat.event_id = e.id
     WHERE ${IS_UPCOMING_NIGHT} AND seat.status IN ('going', 'waitlist')
       AND seat.user_id <> r.host_id) AS player_count
  FROM recurrences r
  JOIN users host ON host.id = r.host_id
  JOIN locations l ON l.id = r.location_id`;

// Pausing is not stored: it follows the host's tier, down and up again.
const present = ({hostTier, ...recurrence}) => ({
  ...recurrence,
  paused:
    !tierAllows(hostTier, 'recurrence') ||
    !tierAllows(hostTier, 'playerLimit', recurrence.playerLimit),
});

export async function findRecurrence(db, id) {
  const row = await db.one(sql`${SELECT_RECURRENCES} WHERE r.id = ${id}`);
  return row && present(row);
}

export async function listRecurrences(db, groupId) {
  const rows = await db.many(sql`
    ${SELECT_RECURRENCES} WHERE r.group_id = ${groupId} AND r.active ORDER BY r.created_at`);
  return rows.map(present);
}

/** Locks its host and then its group, the order that every group change keeps, and reads it. */
export async function lockRecurrence(tx, id) {
  await tx.run(sql`
    SELECT FROM users WHERE id = (SELECT host_id FROM recurrences WHERE id = ${id})
    FOR NO KEY UPDATE`);
  await tx.run(sql`
    SELECT FROM groups WHERE id = (SELECT group_id FROM recurrences WHERE id = ${id})
    FOR NO KEY UPDATE`);
  return findRecurrence(tx, id);
}

/** Deletes the recurrences, as `r`, where `condition` holds, by way of their addresses. */
export const deleteRecurrences = (tx, condition) =>
  tx.run(sql`
    DELETE FROM locations l USING recurrences r WHERE l.id = r.location_id AND ${condition}`);
