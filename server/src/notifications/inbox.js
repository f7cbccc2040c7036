import {raw, sql} from '../platform/database.js';
import {notFound} from '../platform/errors.js';
import {ROWS_A_PAGE, readCursor, toPage} from '../platform/paging.js';

const DAYS_KEPT = 90;

export const NOTICE = raw(
  'id, kind, title, body, target, count, read_at, created_at',
);

// Blocking hides the notices that a player has already caused, until unblocked.
export const IS_SHOWN = raw(`NOT EXISTS (
  SELECT FROM blocks WHERE blocker_id = n.user_id AND blocked_id = n.actor_id)`);

export async function listNotices(db, userId, query) {
  const [before] = readCursor(query, ['integer']) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db.many(sql`
    SELECT ${NOTICE}, position FROM notifications n
    WHERE user_id = ${userId} AND position < ${before} AND ${IS_SHOWN}
    ORDER BY position DESC LIMIT ${ROWS_A_PAGE}`);
  return toPage(rows, {
    cursorOf: row => [row.position],
    present: ({position, ...notice}) => notice,
  });
}

export const countUnread = (db, userId) =>
  db.one(sql`
    SELECT count(*) FROM notifications n
    WHERE user_id = ${userId} AND read_at IS NULL AND ${IS_SHOWN}`);

export async function markRead(db, userId, noticeId) {
  const notice = await db.one(sql`
    UPDATE notifications SET read_at = coalesce(read_at, now())
    WHERE id = ${noticeId} AND user_id = ${userId} RETURNING id`);
  if (!notice) throw notFound('notice');
}

export const markAllRead = (db, userId) =>
  db.run(sql`
    UPDATE notifications SET read_at = now()
    WHERE user_id = ${userId} AND read_at IS NULL`);

/** Erases everyone's notices about these records and their chats, other than one kind. */
export const eraseNoticesAbout = (tx, recordIds, {sparing = null} = {}) =>
  tx.run(sql`
    DELETE FROM notifications
    WHERE target ->> 'id' = ANY(${recordIds}) AND kind IS DISTINCT FROM ${sparing}`);

export const forgetOldNotices = (_payload, {db}) =>
  db.run(sql`
    DELETE FROM notifications
    WHERE created_at < now() - make_interval(days => ${DAYS_KEPT})`);
