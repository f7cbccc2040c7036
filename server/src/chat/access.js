// The one module that decides who may be in a chat room.
import {tierAllows, TIERS} from '@tablemoot/rules/tiers';
import {findVisibleEvent} from '../events/access.js';
import {raw, sql} from '../platform/database.js';
import {forbidden, notFound, requirePerk} from '../platform/errors.js';

const GROUP_CHAT_TIERS = Object.keys(TIERS).filter(tier =>
  tierAllows(tier, 'groupChat'),
);

const PARTICIPANTS = raw(`(
  SELECT user_id FROM group_members WHERE group_id = room.group_id AND status = 'active'
  UNION ALL
  SELECT member.user_id FROM planning_sessions plan JOIN group_members member USING (group_id)
  WHERE plan.id = room.plan_id AND member.status = 'active'
  UNION ALL
  SELECT host_id FROM events WHERE id = room.event_id
  UNION ALL
  SELECT user_id FROM registrations
  WHERE event_id = room.event_id AND status IN ('going', 'waitlist')
) participant`);

/** SQL for the `user_id` of everyone who may use the room aliased `room`. */
export const AUDIENCE = sql`
  SELECT user_id FROM ${PARTICIPANTS}
  WHERE user_id IS NOT NULL AND (room.kind <> 'group'
    OR (SELECT tier FROM users WHERE id = user_id) = ANY(${GROUP_CHAT_TIERS}))`;

export const ROOM_TITLE = raw(`coalesce(
  (SELECT name FROM groups WHERE id = room.group_id),
  (SELECT title FROM events WHERE id = room.event_id),
  (SELECT title FROM planning_sessions WHERE id = room.plan_id))`);

async function refuse(db, room, userId) {
  if (room?.isParticipant)
    requirePerk(room.tier, {perk: 'groupChat', subject: 'Group chat'});
  if (room?.kind !== 'event') throw notFound('chat');
  await findVisibleEvent(db, room.refId, {userId});
  throw forbidden(
    'This chat is for the host and registered players.',
    'not_registered',
  );
}

async function findRoomWhere(db, condition, userId) {
  const room = await db.one(sql`
    SELECT id, kind, ref_id, last_position, ${ROOM_TITLE} AS title,
      (SELECT tier FROM users WHERE id = ${userId}) AS tier,
      EXISTS (SELECT FROM ${PARTICIPANTS} WHERE user_id = ${userId}) AS is_participant,
      EXISTS (${AUDIENCE} AND user_id = ${userId}) AS is_admitted
    FROM chat_rooms room WHERE ${condition}`);
  if (!room?.isAdmitted) await refuse(db, room, userId);
  const {tier, isParticipant, isAdmitted, ...visible} = room;
  return visible;
}

/** The room, or a refusal that says why this user may not use it. */
export const requireRoom = (db, roomId, userId) =>
  findRoomWhere(db, sql`id = ${roomId}`, userId);

/** The room of a group, event or plan. It is made on first use. */
export async function openRoom(tx, {kind, refId}, userId) {
  await tx.run(sql`
    INSERT INTO chat_rooms (kind, ref_id)
    SELECT kind, id FROM (
      SELECT 'group' AS kind, id FROM groups
      UNION ALL SELECT 'event', id FROM events
      UNION ALL SELECT 'planning', id FROM planning_sessions
    ) subject WHERE kind = ${kind} AND id = ${refId}
    ON CONFLICT DO NOTHING`);
  return findRoomWhere(tx, sql`kind = ${kind} AND ref_id = ${refId}`, userId);
}
