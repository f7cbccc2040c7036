import {empty, raw, sql} from '../platform/database.js';
import {readCursor, ROWS_A_PAGE, toPage} from '../platform/paging.js';
import {isVisibleWithoutLink, selectEvents} from './access.js';
import {presentCard} from './present.js';

export const readEventCursor = query => readCursor(query, ['instant', 'id']);

const SOONEST_FIRST = {order: raw('e.starts_at, e.id'), beyond: raw('>')};
const LATEST_FIRST = {
  order: raw('e.starts_at DESC, e.id DESC'),
  beyond: raw('<'),
};

const asIsoText = column =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const TIMES_AS_TEXT = raw(
  `${asIsoText('e.starts_at')} AS "startsAt", ${asIsoText('e.ends_at')} AS "endsAt"`,
);

/** A page of cards for the events whose ids a query chooses. */
export async function pageOfCards(
  db,
  userId,
  ids,
  {order = SOONEST_FIRST.order, present = presentCard},
) {
  const events = await db.manyAsJson(sql`
    ${selectEvents(userId, {times: TIMES_AS_TEXT})}
    WHERE e.id = ANY(ARRAY(${ids})) AND ${isVisibleWithoutLink(userId)} ORDER BY ${order}`);
  return toPage(events, {
    cursorOf: event => [event.startsAt, event.id],
    present,
  });
}

function pageWhere(db, userId, condition, query, {order, beyond}) {
  const cursor = readEventCursor(query);
  const ids = sql`
    SELECT e.id FROM events e WHERE ${condition}
    ${cursor ? sql`AND (e.starts_at, e.id) ${beyond} (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY ${order} LIMIT ${ROWS_A_PAGE}`;
  return pageOfCards(db, userId, ids, {order});
}

/** A page of a group's unfinished events, for a member. `query` may hold a `cursor`. */
export const listGroupEvents = (db, groupId, userId, query = {}) =>
  pageWhere(
    db,
    userId,
    sql`e.group_id = ${groupId} AND e.status = 'scheduled'`,
    query,
    SOONEST_FIRST,
  );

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
  const condition = sql`
    e.id = ANY(ARRAY(${idsOfMyEvents(userId, role)})) AND (e.status <> 'scheduled') = ${isPast}
      ${role === 'going' ? sql`AND e.host_id <> ${userId}` : empty}`;
  return pageWhere(
    db,
    userId,
    condition,
    query,
    isPast ? LATEST_FIRST : SOONEST_FIRST,
  );
}
