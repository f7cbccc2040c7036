import {NOTICE_KINDS} from '@tablemoot/rules/notices';
import {sql} from '../platform/database.js';
import {addJob} from '../platform/jobs.js';

/**
 * Puts a notice in each user's inbox and queues its delivery, unless they muted
 * its kind or blocked its actor.
 *
 * - `target` is `{type, id?}`: what a tap opens.
 * - `actorId` is required when the text names a person.
 * - `foldKey` merges it into an unread notice with the same key.
 * - `mail: false` keeps a minor notice of a mailed kind out of the mail.
 */
export async function notify(
  tx,
  userIds,
  {
    kind,
    title,
    body,
    target,
    actorId = null,
    foldKey = null,
    mail = NOTICE_KINDS[kind].mail,
  },
) {
  if (userIds.length === 0) return;
  // The lock waits out an account that is being deleted, and then skips it.
  const notices = await tx.many(sql`
    INSERT INTO notifications (user_id, actor_id, kind, title, body, target, fold_key)
    SELECT u.id, ${actorId}, ${kind}, ${title}, ${body}, ${target}, ${foldKey}
    FROM users u
    WHERE u.id = ANY(${userIds}) AND ${kind} <> ALL(u.muted_notices)
      AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = u.id AND blocked_id = ${actorId})
    ORDER BY u.id FOR KEY SHARE OF u
    ON CONFLICT (user_id, fold_key) WHERE read_at IS NULL DO UPDATE
    SET title = excluded.title, body = excluded.body, actor_id = excluded.actor_id,
      target = excluded.target, count = notifications.count + 1,
      position = excluded.position, created_at = now(), mailed_at = NULL
    RETURNING id`);
  if (notices.length === 0) return;

  await addJob(tx, 'emitNotices', {ids: notices.map(notice => notice.id)});
  if (mail) for (const {id} of notices) await addJob(tx, 'mailNotice', {id});
}
