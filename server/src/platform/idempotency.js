import {sql} from './database.js';
import {conflict, invalid} from './errors.js';
import {digest} from './secrets.js';

const LONGEST_KEY = 200;

/**
 * Runs `create` in a transaction and returns the id that it returns. A repeat
 * with the same Idempotency-Key gets the first id and creates nothing.
 */
export function createOnce(db, request, create) {
  const key = request.headers['idempotency-key'];
  if (!key) return db.transaction(create);
  if (key.length > LONGEST_KEY) {
    throw invalid({
      'Idempotency-Key': `Idempotency-Key can be at most ${LONGEST_KEY} characters.`,
    });
  }
  const requestHash = digest(JSON.stringify([request.url, request.body]));
  const thisKey = sql`user_id = ${request.user.id} AND key = ${key}`;

  return db.transaction(async tx => {
    // A twin request waits here until the first commits or rolls back.
    const isFirst = await tx.run(sql`
      INSERT INTO idempotency_keys (user_id, key, request_hash)
      VALUES (${request.user.id}, ${key}, ${requestHash})
      ON CONFLICT DO NOTHING`);
    if (isFirst) {
      const id = await create(tx);
      await tx.run(sql`
        UPDATE idempotency_keys SET created_id = ${JSON.stringify(id)}
        WHERE ${thisKey}`);
      return id;
    }
    const first = await tx.one(sql`
      SELECT request_hash, created_id FROM idempotency_keys WHERE ${thisKey}`);
    if (first.requestHash !== requestHash) {
      throw conflict(
        'already_saved',
        'An earlier try was already saved with different details.',
        {createdId: first.createdId},
      );
    }
    return first.createdId;
  });
}

export const forgetOldIdempotencyKeys = db =>
  db.run(sql`
    DELETE FROM idempotency_keys WHERE created_at < now() - interval '7 days'`);
