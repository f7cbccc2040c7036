import {raw, sql} from '../platform/database.js';
import {notFound} from '../platform/errors.js';
import {readCursor, toPage} from '../platform/paging.js';
import {person} from '../users/people.js';
import {AUDIENCE, requireRoom} from './access.js';

const PAGE_SIZE = 50;

/** SQL for a message as users get it, from the aliases `message` and `sender`. */
export const MESSAGE = sql`message.id, message.room_id, message.position, message.client_id,
  message.body, message.created_at, ${person('sender')} AS sender`;

/**
 * Newest first. The list is complete as far as the position `upTo`, so a client
 * keeps only the later messages that it heard on its socket.
 */
export async function listMessages(db, roomId, userId, query) {
  const {lastPosition: upTo} = await requireRoom(db, roomId, userId);
  const [before] = readCursor(query, ['integer']) ?? [upTo + 1];
  const rows = await db.many(sql`
    SELECT ${MESSAGE} FROM chat_messages message JOIN users sender ON sender.id = sender_id
    WHERE room_id = ${roomId} AND position < ${before}::bigint
      AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${userId} AND blocked_id = sender_id)
    ORDER BY position DESC LIMIT ${raw(String(PAGE_SIZE + 1))}`);
  const page = toPage(rows, {cursorOf: row => [row.position], size: PAGE_SIZE});
  return {...page, upTo};
}

/** `{senderId, body}`. 404 unless the user may use the message's room. */
export async function findVisibleMessage(db, messageId, userId) {
  const message = await db.one(sql`
    SELECT sender_id, body FROM chat_messages message JOIN chat_rooms room ON room.id = room_id
    WHERE message.id = ${messageId} AND ${userId} IN (${AUDIENCE})`);
  if (!message) throw notFound('message');
  return message;
}
