import {gameColumns} from '../games/present.js';
import {sql} from '../platform/database.js';

/** Every game that a user owns, by name. The caller decides who may see them. */
export const listCollection = (db, userId) =>
  db.manyAsJson(sql`
    SELECT ${gameColumns('g')} FROM collection_items c JOIN games g ON g.id = c.game_id
    WHERE c.user_id = ${userId} ORDER BY g.sort_name, g.id`);
