import {
  DECKS_PER_USER,
  ENTRIES_PER_DECK,
  TOO_MANY_ENTRIES,
} from '@tablemoot/rules/decks';
import {sql} from '../platform/database.js';
import {conflict, invalid, notFound} from '../platform/errors.js';
import {lockAccount} from '../users/accounts.js';
import {saveSummary} from './summaries.js';

/** Sets how many of each listed card a board holds. Other cards stay as they are. */
async function setQuantities(tx, deckId, entries = []) {
  if (entries.length === 0) return;
  const sent = sql`jsonb_to_recordset(${JSON.stringify(entries)})
    AS sent("cardId" text, board text, qty integer)`;
  const {hasUnknown, hasRepeat} = await tx.one(sql`
    SELECT count(c.id) < count(*) AS has_unknown,
      count(DISTINCT ("cardId", board)) < count(*) AS has_repeat
    FROM ${sent} LEFT JOIN cards c ON c.id = "cardId"`);
  if (hasUnknown) throw invalid({cards: 'Choose cards from the card search.'});
  if (hasRepeat) throw invalid({cards: 'List a card once for each board.'});

  await tx.run(sql`
    WITH removal AS (
      DELETE FROM deck_cards WHERE deck_id = ${deckId}
        AND (card_id, board) IN (SELECT "cardId", board FROM ${sent} WHERE qty = 0)
    )
    INSERT INTO deck_cards (deck_id, card_id, board, qty)
    SELECT ${deckId}, "cardId", board, qty FROM ${sent} WHERE qty > 0
    ON CONFLICT (deck_id, card_id, board) DO UPDATE SET qty = excluded.qty`);
  const {count} = await tx.one(
    sql`SELECT count(*) FROM deck_cards WHERE deck_id = ${deckId}`,
  );
  if (count > ENTRIES_PER_DECK)
    throw conflict('limit_reached', TOO_MANY_ENTRIES);
}

export async function createDeck(tx, userId, {name, format, cards}) {
  await lockAccount(tx, userId);
  const deck = await tx.one(sql`
    INSERT INTO decks (user_id, name, format) SELECT ${userId}, ${name}, ${format}
    WHERE (SELECT count(*) FROM decks WHERE user_id = ${userId}) < ${DECKS_PER_USER}
    RETURNING id`);
  if (!deck)
    throw conflict(
      'limit_reached',
      `You can keep ${DECKS_PER_USER} decks. Delete one to make room.`,
    );
  await setQuantities(tx, deck.id, cards);
  await saveSummary(tx, deck.id);
  return deck.id;
}

export async function updateDeck(tx, deckId, userId, {name, format, cards}) {
  // This also locks the deck, so two edits of its cards take turns.
  const isMine = await tx.run(sql`
    UPDATE decks SET name = coalesce(${name}, name), format = coalesce(${format}, format)
    WHERE id = ${deckId} AND user_id = ${userId}`);
  if (!isMine) throw notFound('deck');
  await setQuantities(tx, deckId, cards);
  await saveSummary(tx, deckId);
}

export async function deleteDeck(db, deckId, userId) {
  const wasMine = await db.run(
    sql`DELETE FROM decks WHERE id = ${deckId} AND user_id = ${userId}`,
  );
  if (!wasMine) throw notFound('deck');
}
