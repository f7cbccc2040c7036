import {findVisibleEvent, isRegistered, requireHost} from '../events/access.js';
import {lockEvent, requireScheduled} from '../events/lock.js';
import {sql} from '../platform/database.js';
import {conflict, notFound} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {ROWS_A_PAGE, toPage} from '../platform/paging.js';
import {person} from '../users/people.js';
import {SUMMARY_COLUMNS} from './read.js';

const attachedTo = eventId => sql`
  FROM registrations r
  JOIN decks d ON d.id = r.deck_id
  JOIN users owner ON owner.id = r.user_id
  WHERE r.event_id = ${eventId} AND r.status IN ('going', 'waitlist')`;

export async function readMyAttachment(db, eventId, userId) {
  await findVisibleEvent(db, eventId, {userId});
  const deck = await db.one(
    sql`SELECT ${SUMMARY_COLUMNS} ${attachedTo(eventId)} AND r.user_id = ${userId}`,
  );
  return {deck: deck ?? null};
}

/** For the host: the decks that the other players attached. */
export async function listPlayersDecks(db, eventId, hostId, after) {
  requireHost(await findVisibleEvent(db, eventId, {userId: hostId}));
  const rows = await db.many(sql`
    SELECT ${SUMMARY_COLUMNS}, ${person('owner')} AS owner, r.queue_number
    ${attachedTo(eventId)} AND r.user_id <> ${hostId} AND r.queue_number > ${after?.[0] ?? 0}
    ORDER BY r.queue_number LIMIT ${ROWS_A_PAGE}`);
  return toPage(rows, {
    cursorOf: deck => [deck.queueNumber],
    present: ({queueNumber, ...deck}) => deck,
  });
}

async function checkMayAttach(tx, event, userId, deckId) {
  if (event.gameSystem !== 'mtg')
    throw conflict('not_magic', 'Decks are for Magic events.');
  requireScheduled(event);
  const isMine = await tx.run(sql`
    SELECT FROM decks WHERE id = ${deckId} AND user_id = ${userId} FOR KEY SHARE`);
  if (!isMine) throw notFound('deck');
}

/** A null `deckId` takes the deck back, which its owner may do at any time. */
export async function attachDeck(tx, eventId, userId, deckId) {
  const event = await lockEvent(tx, eventId, {userId});
  if (!isRegistered(event))
    throw conflict('not_registered', 'Register for the event first.');
  if (deckId) await checkMayAttach(tx, event, userId, deckId);
  await tx.run(sql`
    UPDATE registrations SET deck_id = ${deckId}
    WHERE event_id = ${eventId} AND user_id = ${userId}`);
  announceChange(tx, 'event', event.id);
  return readMyAttachment(tx, eventId, userId);
}
