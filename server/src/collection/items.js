import {MAX_COLLECTION_SIZE} from '@tablemoot/rules/collection';
import {recordActions} from '../badges/recordActions.js';
import {sql} from '../platform/database.js';
import {conflict} from '../platform/errors.js';
import {lockAccount} from '../users/accounts.js';

/** Adds the games that the user lacks, all or none, and returns how many. */
export async function addToCollection(tx, userId, gameIds, source) {
  await lockAccount(tx, userId);
  const added = await tx.many(sql`
    INSERT INTO collection_items (user_id, game_id, source)
    SELECT ${userId}, unnest(${gameIds}::int[]), ${source}
    ON CONFLICT DO NOTHING RETURNING game_id`);
  const {size} = await tx.one(sql`
    SELECT count(*) AS size FROM collection_items WHERE user_id = ${userId}`);
  if (size > MAX_COLLECTION_SIZE) {
    throw conflict(
      'limit_reached',
      `A collection can hold ${MAX_COLLECTION_SIZE.toLocaleString('en')} games.`,
    );
  }
  await recordActions(
    tx,
    'collecting',
    added.map(({gameId}) => ({userId, ref: gameId})),
  );
  return added.length;
}

export const removeFromCollection = (db, userId, gameId) =>
  db.run(sql`
    DELETE FROM collection_items WHERE user_id = ${userId} AND game_id = ${gameId}`);
