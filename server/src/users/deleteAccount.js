import {sql} from '../platform/database.js';
import {disconnectRoom, userRoom} from '../platform/realtime.js';
import {lockAccount} from './accounts.js';

/** Each feature winds up its part, then the foreign keys remove the rest. */
export async function deleteAccount(tx, userId, features) {
  const account = await lockAccount(tx, userId);
  for (const feature of features) await feature.eraseUser?.(tx, account);
  await tx.run(sql`DELETE FROM users WHERE id = ${userId}`);
  disconnectRoom(tx, userRoom(userId));
}
