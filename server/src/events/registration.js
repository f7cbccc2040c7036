// What a player may do about their own seat.
import {countOf} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {conflict, forbidden, invalid, notFound} from '../platform/errors.js';
import {unlessHidden} from './access.js';
import {lockEvent, requireNotOver, requireScheduled} from './lock.js';
import {
  tellHostOfDeparture,
  tellHostOfGuests,
  tellHostOfRegistration,
} from './notices.js';
import {addParty, dropParty, resizeParty} from './seats.js';

const joiningColumns = userId => sql`,
  EXISTS (SELECT FROM blocks WHERE blocker_id = e.host_id AND blocked_id = ${userId}) AS is_blocked,
  CASE WHEN e.waitlist_count = 0 THEN 0 ELSE (
    SELECT count(*) FROM registrations WHERE event_id = e.id AND status = 'waitlist'
      AND (mine.status IS DISTINCT FROM 'waitlist' OR queue_number < mine.queue_number)
  ) END AS parties_ahead`;

function requireOpen(event) {
  requireScheduled(event);
  if (event.hasStarted)
    throw conflict(
      'registration_closed',
      'Registration closed when the event started.',
    );
}

function requireWelcome(event) {
  if (event.myStatus === 'removed')
    throw forbidden('The host removed you from this event.', 'removed');
  if (event.isBlocked) throw forbidden('You cannot join this event.');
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

async function join(tx, event, user, guests) {
  requireWelcome(event);
  checkPartySize(event, guests);
  const status = await addParty(tx, event, {
    userId: user.id,
    guests,
    viaGroup: event.isMember,
  });
  await tellHostOfRegistration(tx, event, user, {status, guests});
  return status;
}

async function changeGuests(tx, event, user, guests) {
  const party = event.myParty;
  if (guests === party.guests) return party.status;
  // Guests who came under an earlier, higher allowance may stay.
  if (guests > party.guests) checkPartySize(event, guests);
  const status = await resizeParty(tx, event, party, guests);
  await tellHostOfGuests(tx, event, user, guests);
  return status;
}

/** Seats or waitlists a user's party, or changes its guests. A repeat changes nothing. */
export async function register(tx, eventId, user, {invite, guests: asked}) {
  const event = await lockEvent(
    tx,
    eventId,
    {userId: user.id, invite},
    joiningColumns(user.id),
  );
  requireOpen(event);
  const guests = asked ?? event.myParty?.guests ?? 0;
  const status = event.myParty
    ? await changeGuests(tx, event, user, guests)
    : await join(tx, event, user, guests);
  return {
    status,
    position: status === 'waitlist' ? event.partiesAhead + 1 : null,
    guests,
  };
}

const wasEverRegistered = (tx, eventId, userId) =>
  tx.run(
    sql`SELECT FROM registrations WHERE event_id = ${eventId} AND user_id = ${userId}`,
  );

/** Gives up a user's seat, or their place in the queue. */
export async function leave(tx, eventId, user, {invite}) {
  const event = await unlessHidden(
    lockEvent(tx, eventId, {userId: user.id, invite}),
  );
  // Leaving a private event can end access to it, and a retry must still succeed.
  if (!event && !(await wasEverRegistered(tx, eventId, user.id)))
    throw notFound('event');
  if (event?.myParty) {
    requireNotOver(event);
    await dropParty(tx, event, event.myParty);
    await tellHostOfDeparture(tx, event, user);
  }
  return {status: 'left', position: null};
}
