import {foldText} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {addJob} from '../platform/jobs.js';
import {toCursor} from '../platform/paging.js';
import {IDS_PER_CALL} from './scryfall.js';

// In id order, so that two searches that share cards cannot deadlock.
const upsertCards = cards => sql`
    INSERT INTO cards (id, name, mana_cost, type_line, oracle_text, image_url,
      copy_limit, legalities, fetched_at, asked_at)
    SELECT DISTINCT ON (id) *, now(), now()
    FROM jsonb_to_recordset(${JSON.stringify(cards)}) AS sent(id text, name text, "manaCost" text,
      "typeLine" text, "oracleText" text, "imageUrl" text, "copyLimit" integer, legalities jsonb)
    ORDER BY id
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, mana_cost = excluded.mana_cost,
      type_line = excluded.type_line, oracle_text = excluded.oracle_text,
      image_url = excluded.image_url, copy_limit = excluded.copy_limit,
      legalities = excluded.legalities, fetched_at = now(), asked_at = now()`;

const storeCards = (db, cards) =>
  db.transaction(async tx => {
    // The join sees the cards as they were before this statement.
    const changed = await tx.many(sql`
      WITH stored AS (${upsertCards(cards)} RETURNING *)
      SELECT id FROM stored JOIN cards was USING (id)
      WHERE (stored.legalities, stored.copy_limit) IS DISTINCT FROM (was.legalities, was.copy_limit)`);
    if (changed.length > 0)
      await addJob(tx, 'recheckDecks', {cardIds: changed.map(card => card.id)});
  });

/** Scryfall lists by name, which puts "Shock" below "Aftershock". */
function bestFirst(cards, search) {
  const typed = foldText(search);
  const distance = card => {
    const name = foldText(card.name);
    return Number(name !== typed) + Number(!name.startsWith(typed));
  };
  return cards.toSorted((a, b) => distance(a) - distance(b));
}

export async function searchCards(db, scryfall, search, page) {
  // Only ids are cached, so a repeated search still shows the newest legalities.
  const {ids, hasMore} = await scryfall.cached(
    `search:${page}:${search.toLowerCase()}`,
    async () => {
      const found = await scryfall.search(search, page);
      await storeCards(db, found.cards);
      return {
        ids: [...new Set(bestFirst(found.cards, search).map(card => card.id))],
        hasMore: found.hasMore,
      };
    },
  );
  const items = await db.many(sql`
    SELECT id, name, mana_cost, type_line, oracle_text, image_url, copy_limit, legalities
    FROM unnest(${ids}::text[]) WITH ORDINALITY AS hit(id, rank) JOIN cards USING (id)
    ORDER BY rank`);
  return {items, nextCursor: hasMore ? toCursor([page + 1]) : null};
}

/** Bans change, so a card that is in any deck is fetched again once it is a day old. */
export async function refreshDeckCards(db, scryfall) {
  const due = await db.many(sql`
    SELECT id FROM cards c
    WHERE asked_at < now() - interval '24 hours'
      AND EXISTS (SELECT FROM deck_cards WHERE card_id = c.id)
    ORDER BY asked_at LIMIT ${IDS_PER_CALL}`);
  if (due.length === 0) return;
  const ids = due.map(card => card.id);
  await storeCards(db, (await scryfall.fetchByIds(ids)).cards);
  await db.transaction(async tx => {
    await tx.run(sql`
      UPDATE cards SET asked_at = now()
      WHERE id = ANY(${ids}) AND asked_at < now() - interval '24 hours'`);
    // One call a job leaves turns at Scryfall for people who are searching.
    await addJob(
      tx,
      'refreshDeckCards',
      {},
      {key: 'refreshDeckCards', maxAttempts: 3},
    );
  });
}
