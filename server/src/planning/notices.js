import {notify} from '../notifications/notify.js';
import {sql} from '../platform/database.js';
import {nameOf} from '../users/people.js';

/** Tells of what `actor` did, as in "cancelled this plan". */
export const tell = (tx, userIds, {plan, actor, deed, target}) =>
  notify(
    tx,
    userIds.filter(userId => userId !== actor.id),
    {
      kind: 'planning',
      title: plan.title,
      body: `${nameOf(actor)} ${deed}`,
      target: target ?? {type: 'plan', id: plan.id},
      actorId: actor.id,
    },
  );

export async function tellMembers(tx, news) {
  const {ids} = await tx.one(sql`
    SELECT ARRAY(SELECT user_id FROM group_members
      WHERE group_id = ${news.plan.group.id} AND status = 'active') AS ids`);
  await tell(tx, ids, news);
}
