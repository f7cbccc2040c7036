import {sql} from '../platform/database.js';
import {announceChange} from '../platform/liveRecords.js';
import {tellOfCancellation} from './notices.js';

/**
 * Cancels an event and tells its players, once. A finished event is left as it is.
 * The host is told too when `doerId` is someone else.
 */
export async function cancelEvent(tx, eventId, {reason = null, doerId} = {}) {
  const event = await tx.one(sql`
    UPDATE events SET status = 'cancelled', cancel_reason = ${reason}, version = version + 1
    WHERE id = ${eventId} AND status = 'scheduled'
    RETURNING id, host_id, group_id, title, local_start`);
  if (!event) return;
  await tellOfCancellation(tx, event, doerId ?? event.hostId, reason);
  announceChange(tx, 'event', eventId);
  if (event.groupId) announceChange(tx, 'group', event.groupId);
}
