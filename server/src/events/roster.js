// What a host may do to the roster of a locked event.
import {sql} from '../platform/database.js';
import {conflict, notFound} from '../platform/errors.js';
import {findVisibleEvent, unlessHidden} from './access.js';
import {tellAddressShared, tellLetBack, tellRemoved} from './notices.js';
import {addParty, dropParty, hasRoomFor} from './seats.js';
import {moveToTable} from './tables.js';

export async function findParty(tx, event, partyId) {
  const party = await tx.one(sql`
    SELECT id, user_id, status, guests, address_shared FROM registrations
    WHERE id = ${partyId} AND event_id = ${event.id}`);
  if (!party) throw notFound('player');
  return party;
}

/** Seats someone who has no account. They cannot be told of a free seat, so they never wait. */
export async function addWalkIn(tx, event, {name}) {
  const party = {name, guests: 0};
  if (!hasRoomFor(event, party)) {
    throw conflict(
      'not_enough_seats',
      'Every seat is taken. Raise the player limit first.',
    );
  }
  await addParty(tx, event, party);
}

export async function removeParty(tx, event, party) {
  if (party.userId === event.hostId)
    throw conflict('is_host', 'You are the host. Give up your seat instead.');
  if (party.status === 'left' || party.status === 'removed') return;
  await dropParty(tx, event, party, party.userId ? 'removed' : 'left');
  await tellRemoved(tx, event, party);
}

/** Lets a removed player register again. It does not seat them. */
export async function letBack(tx, event, party) {
  if (party.status !== 'removed') return;
  await tx.run(
    sql`UPDATE registrations SET status = 'left' WHERE id = ${party.id}`,
  );
  if (
    await unlessHidden(findVisibleEvent(tx, event.id, {userId: party.userId}))
  )
    await tellLetBack(tx, event, party);
}

/** Sets what is given of a going party's table and marks. */
export async function updateParty(
  tx,
  event,
  party,
  {tableId, confirmed, checkedIn, addressShared},
) {
  if (party?.status !== 'going')
    throw conflict('not_going', 'That is only for players who are going.');
  if (addressShared && event.placeKind !== 'home')
    throw conflict('not_a_home', "Everyone can already see a venue's address.");
  if (tableId !== undefined) await moveToTable(tx, event, party, tableId);
  await tx.run(sql`
    UPDATE registrations SET confirmed = coalesce(${confirmed}, confirmed),
      checked_in = coalesce(${checkedIn}, checked_in),
      address_shared = coalesce(${addressShared}, address_shared)
    WHERE id = ${party.id}`);
  if (addressShared && !party.addressShared)
    await tellAddressShared(tx, event, party);
}
