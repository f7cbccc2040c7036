import {sql} from '../../src/platform/database.js';
import {eventually} from './eventually.js';

/** Resolves once a request has finished, or is waiting on a lock. */
export function finishesOrWaits(db, request) {
  let isFinished = false;
  const finish = () => (isFinished = true);
  request.then(finish, finish);
  return eventually(
    () =>
      isFinished ||
      db.one(sql`
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`),
  );
}

/** Sends `second` while the transaction of `first` has yet to commit. */
export async function overlap(db, first, second) {
  let request;
  await db.transaction(async tx => {
    await first(tx);
    request = second();
    await finishesOrWaits(db, request);
  });
  return request;
}
