import {empty, raw, sql} from '../platform/database.js';
import {PAGE_SIZE, readCursor, toPage} from '../platform/paging.js';
import {isVisibleWithoutLink, selectEvents} from './access.js';
import {presentCard} from './present.js';

export const readEventCursor = query => readCursor(query, ['instant', 'id']);

const SOONEST_FIRST = {order: raw('e.starts_at, e.id'), beyond: raw('>')};
const LATEST_FIRST = {
  order: raw('e.starts_at DESC, e.id DESC'),
  beyond: raw('<'),
};

async function pageOfCards(db, selection, query, {order, beyond}) {
  const cursor = readEventCursor(query);
  const events = await db.many(sql`
    ${selection}
    ${cursor ? sql`AND (e.starts_at, e.id) ${beyond} (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY ${order} LIMIT ${PAGE_SIZE + 1}`);
  return toPage(events, {
    cursorOf: event => [event.startsAt, event.id],
    present: presentCard,
  });
}

/** A page of a group's unfinished events. `query` may hold a `cursor`. */
export function listGroupEvents(db, groupId, userId, query = {}) {
  const selection = sql`${selectEvents(userId)}
    WHERE e.group_id = ${groupId} AND e.status = 'scheduled' AND ${isVisibleWithoutLink(userId)}`;
  return pageOfCards(db, selection, query, SOONEST_FIRST);
}

/** SQL for the events in which a user has one role or, with none named, any. */
export function idsOfMyEvents(userId, role) {
  const hosted = sql`SELECT id FROM events WHERE host_id = ${userId}`;
  const joined = (...statuses) => sql`
    SELECT event_id FROM registrations WHERE user_id = ${userId} AND status = ANY(${statuses})`;
  const byRole = {
    hosting: hosted,
    going: joined('going'),
    waiting: joined('waitlist'),
  };
  return byRole[role] ?? sql`${hosted} UNION ${joined('going', 'waitlist')}`;
}

/** Unfinished events soonest first or, for `past`, completed and cancelled ones latest first. */
export function listMyEvents(db, userId, role, query) {
  const isPast = role === 'past';
  const selection = sql`${selectEvents(userId)}
    WHERE e.id IN (${idsOfMyEvents(userId, role)}) AND (e.status <> 'scheduled') = ${isPast}
      ${role === 'going' ? sql`AND e.host_id <> ${userId}` : empty}`;
  return pageOfCards(
    db,
    selection,
    query,
    isPast ? LATEST_FIRST : SOONEST_FIRST,
  );
}
