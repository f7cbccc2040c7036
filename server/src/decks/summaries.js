// Lists show a stored summary, because checking 20 decks reads 1,500 cards.
import {checkDeck} from '@tablemoot/rules/deckCheck';
import {sql} from '../platform/database.js';
import {DECK_CARDS} from './read.js';

export async function saveSummary(tx, deckId) {
  await tx.run(sql`SELECT FROM decks WHERE id = ${deckId} FOR NO KEY UPDATE`);
  const deck = await tx.one(
    sql`SELECT d.format, ${DECK_CARDS} FROM decks d WHERE d.id = ${deckId}`,
  );
  if (!deck) return;
  const {mainCount, sideCount, problemCount} = checkDeck(deck);
  await tx.run(sql`
    UPDATE decks SET main_count = ${mainCount}, side_count = ${sideCount}, problem_count = ${problemCount}
    WHERE id = ${deckId}`);
}

export async function recheckDecks({cardIds}, {db}) {
  const decks = await db.many(
    sql`SELECT DISTINCT deck_id FROM deck_cards WHERE card_id = ANY(${cardIds})`,
  );
  for (const {deckId} of decks)
    await db.transaction(tx => saveSummary(tx, deckId));
}
