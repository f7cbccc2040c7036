// The one module that changes seats. Every change runs under a lock on the
// event's row and ends by promoting whoever now fits.
import {countOf} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {conflict, forbidden, invalid} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {findVisibleEvent, isRegistered} from './access.js';
import {
  tellHostOfDeparture,
  tellHostOfRegistration,
  tellPromoted,
} from './notices.js';

/** Locks an event, then reads it as the viewer. 404 unless they may see it. */
export async function lockEvent(tx, eventId, viewer) {
  // Two statements: a join made before the wait would show stale registrations.
  await tx.run(sql`SELECT FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`);
  return findVisibleEvent(tx, eventId, viewer);
}

const seatsOf = parties =>
  parties.reduce((seats, party) => seats + 1 + party.guests, 0);

/** Promotes the earliest waiting parties that fit, and returns all parties. */
async function settleSeats(tx, event) {
  const parties = await tx.many(sql`
    SELECT id, user_id, status, guests FROM registrations
    WHERE event_id = ${event.id} AND status IN ('going', 'waitlist')
    ORDER BY queue_number`);
  const withStatus = status => parties.filter(party => party.status === status);

  const promoted = [];
  let going = seatsOf(withStatus('going'));
  if (event.status === 'scheduled' && !event.hasStarted) {
    for (const party of withStatus('waitlist')) {
      if (going + seatsOf([party]) > event.playerLimit) continue;
      going += seatsOf([party]);
      party.status = 'going';
      promoted.push(party);
    }
  }
  await tx.run(sql`
    WITH promotion AS (
      UPDATE registrations SET status = 'going' WHERE id = ANY(${promoted.map(party => party.id)})
    )
    UPDATE events SET going_count = ${going}, waitlist_count = ${seatsOf(withStatus('waitlist'))}
    WHERE id = ${event.id}`);
  await tellPromoted(tx, event, promoted);
  announceChange(tx, 'event', event.id);
  return parties;
}

function standingOf(parties, userId) {
  const {status, guests} = parties.find(party => party.userId === userId);
  const waiting = parties.filter(party => party.status === 'waitlist');
  const position = waiting.findIndex(party => party.userId === userId) + 1;
  return {status, position: position || null, guests};
}

function requireOpen(event) {
  if (event.status === 'cancelled')
    throw conflict('event_cancelled', 'This event was cancelled.');
  if (event.hasStarted)
    throw conflict(
      'registration_closed',
      'Registration closed when the event started.',
    );
}

async function requireWelcome(tx, event, userId) {
  if (event.myStatus === 'removed')
    throw forbidden('The host removed you from this event.', 'removed');
  const isBlocked = await tx.one(sql`
    SELECT true FROM blocks WHERE blocker_id = ${event.hostId} AND blocked_id = ${userId}`);
  if (isBlocked) throw forbidden('You cannot join this event.');
}

async function changeGuests(tx, event, userId, guests) {
  const mine = sql`event_id = ${event.id} AND user_id = ${userId}`;
  const party = await tx.one(
    sql`SELECT guests FROM registrations WHERE ${mine}`,
  );
  const freeSeats = event.playerLimit - event.goingCount;
  if (event.myStatus === 'going' && guests - party.guests > freeSeats) {
    throw conflict(
      'not_enough_seats',
      `Those guests do not fit: ${countOf(freeSeats, 'seat')} left.`,
    );
  }
  await tx.run(sql`UPDATE registrations SET guests = ${guests} WHERE ${mine}`);
}

function checkPartySize(event, guests) {
  if (guests > event.maxGuests) {
    throw invalid({
      guests: `The host allows ${countOf(event.maxGuests, 'guest')} a player.`,
    });
  }
  if (guests >= event.playerLimit) {
    throw invalid({
      guests: `This event has only ${countOf(event.playerLimit, 'seat')}.`,
    });
  }
}

/** Seats or waitlists a user's party on a locked event. A repeat changes nothing. */
export async function takeSeat(tx, event, user, guests = null) {
  requireOpen(event);
  checkPartySize(event, guests ?? 0);
  if (isRegistered(event)) {
    if (guests !== null) await changeGuests(tx, event, user.id, guests);
    return standingOf(await settleSeats(tx, event), user.id);
  }

  await requireWelcome(tx, event, user.id);
  const party = {guests: guests ?? 0};
  const status =
    event.goingCount + seatsOf([party]) <= event.playerLimit
      ? 'going'
      : 'waitlist';
  await tx.run(sql`
    INSERT INTO registrations (event_id, user_id, status, guests)
    VALUES (${event.id}, ${user.id}, ${status}, ${party.guests})
    ON CONFLICT (event_id, user_id) DO UPDATE
    SET status = excluded.status, guests = excluded.guests,
      queue_number = excluded.queue_number, created_at = now()`);
  const standing = standingOf(await settleSeats(tx, event), user.id);
  if (!event.isHost) await tellHostOfRegistration(tx, event, user, standing);
  return standing;
}

/** Gives up a user's seat, or their place in the queue, on a locked event. */
export async function giveUpSeat(tx, event, user) {
  if (!isRegistered(event)) return;
  if (event.status === 'completed')
    throw conflict('registration_closed', 'This event is over.');
  await tx.run(sql`
    UPDATE registrations SET status = 'left', address_shared = false, deck_id = NULL
    WHERE event_id = ${event.id} AND user_id = ${user.id}`);
  await settleSeats(tx, event);
  if (!event.isHost && event.status === 'scheduled')
    await tellHostOfDeparture(tx, event, user);
}
