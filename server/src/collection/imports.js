import {sql} from '../platform/database.js';
import {notFound} from '../platform/errors.js';
import {lockAccount} from '../users/accounts.js';
import {queueAttempt} from './importJob.js';

/** Returns the new import's id, or that of one already running for this username. */
export async function startImport(tx, userId, username) {
  await lockAccount(tx, userId);
  await tx.run(sql`
    DELETE FROM collection_imports
    WHERE user_id = ${userId} AND created_at < now() - interval '7 days'`);
  const running = await tx.one(sql`
    SELECT id FROM collection_imports
    WHERE user_id = ${userId} AND status = 'running' AND lower(username) = lower(${username})`);
  if (running) return running.id;

  const {id} = await tx.one(sql`
    INSERT INTO collection_imports (user_id, username, message)
    VALUES (${userId}, ${username}, ${`Asking BoardGameGeek for ${username}'s games.`})
    RETURNING id`);
  await queueAttempt(tx, {id, retries: 0});
  return id;
}

export async function readImport(db, id, userId) {
  const found = await db.one(sql`
    SELECT id, username, status, retries, added, skipped, message
    FROM collection_imports WHERE id = ${id} AND user_id = ${userId}`);
  if (!found) throw notFound('import');
  return found;
}
