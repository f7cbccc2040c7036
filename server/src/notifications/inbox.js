import {raw, sql} from '../platform/database.js';
import {PAGE_SIZE, readCursor, toPage} from '../platform/paging.js';

export const NOTICE = raw(
  'id, kind, title, body, target, count, read_at, created_at',
);

export async function listNotices(db, userId, query) {
  const [before] = readCursor(query, ['integer']) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db.many(sql`
    SELECT ${NOTICE}, position FROM notifications
    WHERE user_id = ${userId} AND position < ${before}
    ORDER BY position DESC LIMIT ${PAGE_SIZE + 1}`);
  return toPage(rows, {
    cursorOf: row => [row.position],
    present: ({position, ...notice}) => notice,
  });
}
