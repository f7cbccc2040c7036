import {gameColumns} from '../games/present.js';
import {sql} from '../platform/database.js';

/** Replies with every game that a user owns, by name. The caller decides who may see them. */
export async function sendCollection(reply, db, userId) {
  // Thousands of games pass through as text, without being parsed and written again.
  const {items} = await db.one(sql`
    SELECT coalesce(json_agg(game), '[]')::text AS items FROM (
      SELECT ${gameColumns('g')} FROM collection_items c JOIN games g ON g.id = c.game_id
      WHERE c.user_id = ${userId} ORDER BY g.sort_name, g.id
    ) game`);
  return reply
    .type('application/json')
    .send(`{"items":${items},"nextCursor":null}`);
}
