import {randomInt} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from '../platform/database.js';
import {unavailable} from '../platform/errors.js';
import {disconnectRoom, userRoom} from '../platform/realtime.js';
import {lockAccount} from './accounts.js';

const LOCK_TIMED_OUT = '55P03';
const TRIES = 20;

async function erase(tx, userId, features) {
  // This locks a user and then their events, where everyone else goes the other
  // way. So it gives way well before PostgreSQL would fail them as a deadlock.
  await tx.run(sql`SET LOCAL lock_timeout = '150ms'`);
  // The full lock keeps anything new, such as a seat, from referring to the user.
  await tx.run(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
  const account = await lockAccount(tx, userId);
  for (const feature of features) await feature.eraseUser?.(tx, account);
  await tx.run(sql`DELETE FROM users WHERE id = ${userId}`);
  disconnectRoom(tx, userRoom(userId));
}

/** Each feature winds up its part, then the foreign keys remove the rest. */
export async function deleteAccount(db, userId, features) {
  for (let tries = 0; tries < TRIES; tries++) {
    try {
      return await db.transaction(tx => erase(tx, userId, features));
    } catch (error) {
      if (error.code !== LOCK_TIMED_OUT) throw error;
      await sleep(randomInt(100, 400));
    }
  }
  throw unavailable(
    'busy',
    'The server is busy, so nothing was deleted. Try again.',
  );
}
