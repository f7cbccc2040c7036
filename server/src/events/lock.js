// Every change to an event starts here, so changes to one event take turns.
import {sql} from '../platform/database.js';
import {conflict} from '../platform/errors.js';
import {findVisibleEvent, IS_REGISTERED, selectEvents} from './access.js';
import {ENDINGS} from './wording.js';

const LOCKED_COLUMNS = sql`, e.starts_at <= now() AS has_started,
  CASE WHEN ${IS_REGISTERED} THEN json_build_object(
    'id', mine.id, 'userId', mine.user_id, 'status', mine.status, 'guests', mine.guests)
  END AS my_party`;

/** Locks an event, then reads it as the viewer. 404 unless they may see it. */
export async function lockEvent(tx, eventId, viewer, extraColumns = sql``) {
  // Two statements: a join made before the wait would show stale registrations.
  await tx.run(sql`SELECT FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`);
  return findVisibleEvent(
    tx,
    eventId,
    viewer,
    sql`${LOCKED_COLUMNS} ${extraColumns}`,
  );
}

/** Locks and reads the events that a user is going to or waiting for, where `condition` holds. */
export async function lockEventsOfPlayer(tx, userId, condition) {
  const locked = await tx.many(sql`
    SELECT e.id FROM registrations mine JOIN events e ON e.id = mine.event_id
    WHERE mine.user_id = ${userId} AND ${IS_REGISTERED} AND ${condition}
    ORDER BY e.id FOR NO KEY UPDATE OF e`);
  return tx.many(sql`
    ${selectEvents(userId, {extraColumns: LOCKED_COLUMNS})}
    WHERE e.id = ANY(${locked.map(event => event.id)}) AND ${IS_REGISTERED}`);
}

export const isOpen = event =>
  event.status === 'scheduled' && !event.hasStarted;

export function requireNotOver(event) {
  if (event.status === 'completed')
    throw conflict('registration_closed', ENDINGS.completed);
}

export function requireScheduled(event) {
  requireNotOver(event);
  if (event.status === 'cancelled')
    throw conflict('event_cancelled', ENDINGS.cancelled);
}
