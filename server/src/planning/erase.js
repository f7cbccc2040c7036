import {PLAIN_TITLE} from '../events/wording.js';
import {eraseNoticesAbout} from '../notifications/inbox.js';
import {sql} from '../platform/database.js';
import {announceChange} from '../platform/liveRecords.js';

/** A plan's title can name its creator, and nobody else could finalize an open one. */
export async function eraseUser(tx, user) {
  const plans = await tx.many(sql`
    UPDATE planning_sessions SET title = ${PLAIN_TITLE},
      status = CASE status WHEN 'open' THEN 'cancelled' ELSE status END
    WHERE creator_id = ${user.id} RETURNING id`);
  const ids = plans.map(plan => plan.id);
  await eraseNoticesAbout(tx, ids);
  for (const id of ids) announceChange(tx, 'plan', id);
}
