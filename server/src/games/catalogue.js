import {foldText} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {notFound} from '../platform/errors.js';
import {gameColumns} from './present.js';

const REFRESHED_EACH_HOUR = 200;

const isFresh = sql`g.fetched_at > now() - interval '30 days'`;

// In id order, so that two writers cannot deadlock.
const insertGames = (games, fetchedAt) => sql`
  INSERT INTO games (id, name, sort_name, year, min_players, max_players, play_time,
    rating, rating_count, thumb_url, fetched_at)
  SELECT DISTINCT ON (id) *, ${fetchedAt}::timestamptz FROM json_to_recordset(${JSON.stringify(
    games.map(game => ({...game, sortName: foldText(game.name)})),
  )}) AS game (id int, name text, "sortName" text, year int, "minPlayers" int,
    "maxPlayers" int, "playTime" int, rating float8, "ratingCount" int, "thumbUrl" text)
  ORDER BY id`;

/**
 * For a collection's rows. Their year and picture are one edition's, so they
 * replace nothing, and count as stale until a search or refresh replaces them.
 */
export const saveUnknownGames = (db, games) =>
  db.run(sql`${insertGames(games, new Date(0))} ON CONFLICT DO NOTHING`);

async function fetchGames({db, bgg}, ids, deadline) {
  for await (const games of bgg.things(ids, deadline)) {
    await db.run(sql`
      ${insertGames(games, new Date())}
      ON CONFLICT (id) DO UPDATE SET name = excluded.name, sort_name = excluded.sort_name,
        year = excluded.year, min_players = excluded.min_players,
        max_players = excluded.max_players, play_time = excluded.play_time,
        rating = excluded.rating, rating_count = excluded.rating_count,
        thumb_url = excluded.thumb_url, fetched_at = excluded.fetched_at`);
  }
}

/** Fetches those of `ids` that `games` lacks or has held for a month. */
export async function ensureGames(sources, ids, deadline) {
  const wanted = await sources.db.many(sql`
    SELECT id FROM unnest(${ids}::int[]) wanted (id)
    WHERE NOT EXISTS (SELECT FROM games g WHERE g.id = wanted.id AND ${isFresh})`);
  await fetchGames(
    sources,
    wanted.map(game => game.id),
    deadline,
  );
}

/** A game from `games`, or from BoardGameGeek the first time that it is asked for. */
export async function findGame(sources, id) {
  const read = () =>
    sources.db.one(
      sql`SELECT ${gameColumns('g')} FROM games g WHERE id = ${id}`,
    );
  const game = (await read()) ?? (await fetchGames(sources, [id]).then(read));
  if (!game) throw notFound('game');
  return game;
}

/** Ratings drift, so owned games are fetched again, the oldest first. */
export async function refreshOwnedGames(sources) {
  const {db} = sources;
  const stale = await db.many(sql`
    SELECT id FROM games g
    WHERE NOT ${isFresh} AND EXISTS (SELECT FROM collection_items WHERE game_id = g.id)
    ORDER BY fetched_at, id LIMIT ${REFRESHED_EACH_HOUR}`);
  const ids = stale.map(game => game.id);
  await fetchGames(sources, ids);
  // Games that BoardGameGeek has dropped would otherwise head the queue for ever.
  await db.run(sql`
    UPDATE games g SET fetched_at = now() WHERE id = ANY(${ids}) AND NOT ${isFresh}`);
}
