import {empty, raw, sql} from '../platform/database.js';
import {PAGE_SIZE, toPage} from '../platform/paging.js';
import {selectEvents} from './access.js';
import {presentCard} from './present.js';

const GROUP_EVENTS_SHOWN = 50;

/** A group's next events. Someone outside the group gets only the public ones. */
export async function listGroupEvents(db, groupId, userId) {
  const events = await db.many(sql`
    ${selectEvents(userId)}
    WHERE e.group_id = ${groupId} AND e.status = 'scheduled'
      AND (e.visibility = 'public' OR member.status = 'active')
    ORDER BY e.starts_at, e.id LIMIT ${GROUP_EVENTS_SHOWN}`);
  return events.map(presentCard);
}

function idsFor(userId, role) {
  const hosted = sql`SELECT id FROM events WHERE host_id = ${userId}`;
  const joined = (...statuses) => sql`
    SELECT event_id AS id FROM registrations WHERE user_id = ${userId} AND status = ANY(${statuses})`;
  const byRole = {
    hosting: hosted,
    going: joined('going'),
    waiting: joined('waitlist'),
  };
  return byRole[role] ?? sql`${hosted} UNION ${joined('going', 'waitlist')}`;
}

/** Unfinished events soonest first, or for `past`, completed and cancelled ones latest first. */
export async function listMyEvents(db, userId, {role}, cursor) {
  const isPast = role === 'past';
  const order = raw(
    isPast ? 'e.starts_at DESC, e.id DESC' : 'e.starts_at, e.id',
  );
  const source = sql`(
    SELECT e.* FROM (${idsFor(userId, role)}) own JOIN events e USING (id)
    WHERE (e.status <> 'scheduled') = ${isPast}
      ${role === 'going' ? sql`AND e.host_id <> ${userId}` : empty}
      ${cursor ? sql`AND (e.starts_at, e.id) ${raw(isPast ? '<' : '>')} (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY ${order} LIMIT ${PAGE_SIZE + 1})`;
  const events = await db.many(
    sql`${selectEvents(userId, {source})} ORDER BY ${order}`,
  );
  return toPage(events, {
    cursorOf: event => [event.startsAt, event.id],
    present: presentCard,
  });
}
