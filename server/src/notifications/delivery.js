import {eventMailExtras} from '../events/mailExtras.js';
import {sql} from '../platform/database.js';
import {userRoom} from '../platform/realtime.js';
import {IS_SHOWN, NOTICE} from './inbox.js';

export async function emitNotices({ids}, {db, io}) {
  const rows = await db.many(sql`
    SELECT ${NOTICE}, user_id FROM notifications WHERE id = ANY(${ids})`);
  for (const {userId, ...notice} of rows)
    io.to(userRoom(userId)).emit('notification', notice);
}

export async function mailNotice({id}, context) {
  const {db, mailer} = context;
  const notice = await db.one(sql`
    SELECT n.title, n.body, n.target, n.user_id, u.email
    FROM notifications n JOIN users u ON u.id = n.user_id
    WHERE n.id = ${id} AND n.mailed_at IS NULL AND n.kind <> ALL(u.muted_notices)
      AND ${IS_SHOWN}`);
  if (!notice) return;

  const {footer, attachments} = await eventMailExtras(
    context,
    notice.target.id,
    notice.userId,
  );
  await mailer.send({
    to: notice.email,
    subject: notice.title,
    text: `${notice.body}\n\n${footer}`,
    attachments,
  });
  await db.run(
    sql`UPDATE notifications SET mailed_at = now() WHERE id = ${id}`,
  );
}
