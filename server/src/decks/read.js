import {checkDeck} from '@tablemoot/rules/deckCheck';
import {empty, raw, sql} from '../platform/database.js';
import {notFound} from '../platform/errors.js';
import {ROWS_A_PAGE, toPage} from '../platform/paging.js';
import {person} from '../users/people.js';

/** SQL for the `cards` of the deck `d`. */
export const DECK_CARDS = raw(`(
  SELECT coalesce(json_agg(json_build_object(
    'cardId', c.id, 'name', c.name, 'qty', dc.qty, 'board', dc.board,
    'legalities', c.legalities, 'copyLimit', c.copy_limit, 'manaCost', c.mana_cost,
    'typeLine', c.type_line, 'oracleText', c.oracle_text, 'imageUrl', c.image_url
  ) ORDER BY dc.board, c.name, c.id), '[]')
  FROM deck_cards dc JOIN cards c ON c.id = dc.card_id WHERE dc.deck_id = d.id) AS cards`);

export const SUMMARY_COLUMNS = raw(
  'd.id, d.name, d.format, d.main_count, d.side_count, d.problem_count',
);

export async function listDecks(db, userId, after) {
  const rows = await db.many(sql`
    SELECT ${SUMMARY_COLUMNS}, d.created_at FROM decks d
    WHERE d.user_id = ${userId}
      ${after ? sql`AND (d.created_at, d.id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY d.created_at DESC, d.id DESC LIMIT ${ROWS_A_PAGE}`);
  return toPage(rows, {
    cursorOf: deck => [deck.createdAt, deck.id],
    present: ({createdAt, ...deck}) => deck,
  });
}

/** 404 except for its owner, and for the host of an event that it is going to. */
export async function readDeck(db, deckId, userId) {
  const deck = await db.one(sql`
    SELECT d.id, d.name, d.format, ${DECK_CARDS},
      ${person('owner')} AS owner, d.user_id = ${userId} AS is_mine,
      (SELECT min(c.fetched_at) FROM deck_cards dc JOIN cards c ON c.id = dc.card_id
       WHERE dc.deck_id = d.id) AS legalities_as_of
    FROM decks d JOIN users owner ON owner.id = d.user_id
    WHERE d.id = ${deckId} AND (d.user_id = ${userId} OR EXISTS (
      SELECT FROM registrations r JOIN events e ON e.id = r.event_id
      WHERE r.deck_id = d.id AND r.status IN ('going', 'waitlist')
        AND e.host_id = ${userId} AND e.game_system = 'mtg'))`);
  if (!deck) throw notFound('deck');
  return {...deck, ...checkDeck(deck)};
}
