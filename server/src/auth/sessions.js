import DataLoader from 'dataloader';
import {sql} from '../platform/database.js';
import {unauthorized} from '../platform/errors.js';
import {disconnectRoom, sessionRoom} from '../platform/realtime.js';
import {digest, newSessionToken} from '../platform/secrets.js';

export async function openSession(tx, userId) {
  const token = newSessionToken();
  await tx.run(sql`
    INSERT INTO sessions (token_hash, user_id) VALUES (${digest(token)}, ${userId})`);
  return token;
}

export async function closeSession(tx, tokenHash) {
  await tx.run(sql`
    WITH closed AS (DELETE FROM sessions WHERE token_hash = ${tokenHash} RETURNING user_id)
    UPDATE users SET push_token = NULL FROM closed WHERE id = closed.user_id`);
  disconnectRoom(tx, sessionRoom(tokenHash));
}

/** Returns a function from an Authorization header to the user who sent it. */
export function createAuthenticator(db) {
  // Requests that arrive together share one query. Nothing is cached, so a
  // revoked token fails at once on every process.
  let lastBatchSize = 0;
  // Waiting a moment gathers more, which pays only when the server is busy.
  const batchScheduleFn = send =>
    lastBatchSize > 1 ? setTimeout(send, 2) : setImmediate(send);
  const usersByToken = new DataLoader(
    async hashes => {
      lastBatchSize = hashes.length;
      const rows = await db.many(sql`
        SELECT s.token_hash, u.id, u.display_name, u.tier
        FROM sessions s JOIN users u ON u.id = s.user_id
        WHERE s.token_hash = ANY(${hashes})`);
      return hashes.map(hash => rows.find(row => row.tokenHash === hash));
    },
    {cache: false, maxBatchSize: 100, batchScheduleFn},
  );

  return async header => {
    const token = header?.match(/^Bearer +(\S+)$/i)?.[1];
    const user = token && (await usersByToken.load(digest(token)));
    if (!user) throw unauthorized();
    return user;
  };
}
