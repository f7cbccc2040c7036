// The one module that changes seats. Every change runs under a lock on the
// event's row, keeps the locked `event` up to date, and ends by promoting
// whoever now fits.
import {reminderTime, seatsOf} from '@tablemoot/rules/events';
import {countOf} from '@tablemoot/rules/text';
import {empty, sql} from '../platform/database.js';
import {conflict} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {isOpen} from './lock.js';
import {tellPromoted} from './notices.js';

const freeSeats = event => event.playerLimit - event.goingCount;

export const hasRoomFor = (event, party) => seatsOf(party) <= freeSeats(event);

function count(event, status, seats) {
  event[status === 'going' ? 'goingCount' : 'waitlistCount'] += seats;
}

/** Saves the event's counts in the same statement as the `WITH` that changed them. */
async function save(tx, event, change = empty) {
  await tx.run(sql`${change}
    UPDATE events SET player_limit = ${event.playerLimit},
      going_count = ${event.goingCount}, waitlist_count = ${event.waitlistCount}
    WHERE id = ${event.id}`);
  announceChange(tx, 'event', event.id);
}

/** Promotes the earliest waiting parties that fit, and returns them. */
async function promoteWaiting(tx, event) {
  if (!isOpen(event) || event.waitlistCount === 0 || freeSeats(event) === 0)
    return [];
  const candidates = await tx.many(sql`
    SELECT id, user_id, guests, EXISTS (
      SELECT FROM group_members
      WHERE group_id = ${event.groupId} AND user_id = r.user_id AND status = 'active') AS is_member
    FROM registrations r
    WHERE event_id = ${event.id} AND status = 'waitlist' AND guests < ${freeSeats(event)}
    ORDER BY queue_number`);
  const promoted = [];
  for (const party of candidates) {
    if (!hasRoomFor(event, party)) continue;
    count(event, 'waitlist', -seatsOf(party));
    count(event, 'going', seatsOf(party));
    promoted.push(party);
  }
  if (promoted.length === 0) return [];
  await save(
    tx,
    event,
    sql`WITH promotion AS (
      UPDATE registrations SET status = 'going'
      WHERE id = ANY(${promoted.map(party => party.id)}))`,
  );
  await tellPromoted(tx, event, promoted);
  return promoted;
}

/** Seats a party, or puts it at the back of the queue. Returns its status. */
export async function addParty(
  tx,
  event,
  {userId, name, guests, viaGroup = false},
) {
  const status = hasRoomFor(event, {guests}) ? 'going' : 'waitlist';
  // Someone who takes a seat on the last day need not be asked if they meant it.
  const confirmed =
    status === 'going' && reminderTime(event.startsAt) <= new Date();
  count(event, status, seatsOf({guests}));
  await save(
    tx,
    event,
    sql`WITH arrival AS (
      INSERT INTO registrations (event_id, user_id, name, status, guests, via_group, confirmed)
      VALUES (${event.id}, ${userId}, ${name}, ${status}, ${guests}, ${viaGroup}, ${confirmed})
      ON CONFLICT (event_id, user_id) DO UPDATE
      SET status = excluded.status, guests = excluded.guests, via_group = excluded.via_group,
        confirmed = excluded.confirmed, queue_number = excluded.queue_number, created_at = now())`,
  );
  return status;
}

function vacate(tx, event, party, status) {
  count(event, party.status, -seatsOf(party));
  return save(
    tx,
    event,
    sql`WITH departure AS (
      UPDATE registrations SET status = ${status}, name = NULL, address_shared = false,
        confirmed = false, checked_in = false, table_id = NULL, deck_id = NULL
      WHERE id = ${party.id}
    ), claims AS (
      UPDATE bring_items SET claimed_by = NULL
      WHERE event_id = ${event.id} AND claimed_by = ${party.userId})`,
  );
}

/** Takes a party off the roster or the queue, as `left` or `removed`. */
export async function dropParty(tx, event, party, status = 'left') {
  await vacate(tx, event, party, status);
  await promoteWaiting(tx, event);
}

/** Changes a party's guests without costing it its place. Returns its status. */
export async function resizeParty(tx, event, party, guests) {
  const added = guests - party.guests;
  if (party.status === 'going' && added > freeSeats(event)) {
    throw conflict(
      'not_enough_seats',
      `Those guests do not fit: ${countOf(freeSeats(event), 'seat')} left.`,
    );
  }
  count(event, party.status, added);
  // A party that outgrows its table gets up from it.
  await save(
    tx,
    event,
    sql`WITH resized AS (
      UPDATE registrations r SET guests = ${guests}, table_id = (
        SELECT t.id FROM event_tables t WHERE t.id = r.table_id AND t.seat_limit >=
          ${added} + (SELECT sum(1 + guests) FROM registrations WHERE table_id = t.id))
      WHERE r.id = ${party.id})`,
  );
  const promoted = await promoteWaiting(tx, event);
  return promoted.some(({id}) => id === party.id) ? 'going' : party.status;
}

/** Applies an edit's limit and "host plays" to an event locked as its host. */
export async function resizeEvent(tx, event, {playerLimit, hostPlays}) {
  const leaving = hostPlays ? null : event.myParty;
  const isJoining = hostPlays && !event.myParty;
  if (leaving) await vacate(tx, event, leaving, 'left');

  const seatsNeeded = event.goingCount + Number(isJoining);
  if (playerLimit < seatsNeeded) {
    const message = isJoining
      ? `With you playing, the limit must be at least ${seatsNeeded}.`
      : `${seatsNeeded} are already going. Remove players before lowering the limit.`;
    throw conflict('not_enough_seats', message, {
      fields: {playerLimit: message},
    });
  }
  event.playerLimit = playerLimit;
  if (isJoining) await addParty(tx, event, {userId: event.hostId, guests: 0});
  else await save(tx, event);
  await promoteWaiting(tx, event);
}
