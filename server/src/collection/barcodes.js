import {gameColumns} from '../games/present.js';
import {sql} from '../platform/database.js';

/**
 * The game that most people matched to a code, or null. A tie goes to the
 * viewer's own match and then to the latest, so one person can correct another.
 */
export async function findBarcodeGame(db, code, userId) {
  const game = await db.one(sql`
    SELECT ${gameColumns('g')} FROM barcodes b JOIN games g ON g.id = b.game_id
    WHERE b.code = ${code} GROUP BY g.id
    ORDER BY count(*) DESC, count(*) FILTER (WHERE b.user_id = ${userId}) DESC,
      max(b.confirmed_at) DESC
    LIMIT 1`);
  return game ?? null;
}

export const confirmBarcode = (tx, code, gameId, userId) =>
  tx.run(sql`
    INSERT INTO barcodes (code, game_id, user_id) VALUES (${code}, ${gameId}, ${userId})
    ON CONFLICT (code, user_id) DO UPDATE SET game_id = excluded.game_id, confirmed_at = now()`);
