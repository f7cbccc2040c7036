import {MESSAGES_A_MINUTE} from '@tablemoot/rules/chat';
import {sql} from '../platform/database.js';
import {tooMany} from '../platform/errors.js';
import {jobCall} from '../platform/jobs.js';
import {AUDIENCE, requireRoom} from './access.js';
import {MESSAGE} from './history.js';

// One statement, because everyone in the room waits for it. It checks access and
// the rate, stores the message, queues its notices and says who must not hear it.
const insertMessage = (db, senderId, {roomId, body, clientId}) =>
  db.one(sql`
    WITH audience AS MATERIALIZED (
      SELECT user_id FROM chat_rooms room, LATERAL (${AUDIENCE}) admitted
      WHERE room.id = ${roomId}
    ), turn AS (
      UPDATE chat_rooms SET last_position = last_position + 1
      WHERE id = ${roomId} AND ${senderId} IN (SELECT user_id FROM audience)
        AND ${MESSAGES_A_MINUTE} > (
          SELECT count(*) FROM chat_messages
          WHERE sender_id = ${senderId} AND created_at > now() - interval '1 minute')
      RETURNING id, last_position
    ), message AS (
      INSERT INTO chat_messages (room_id, position, sender_id, client_id, body)
      SELECT id, last_position, ${senderId}, ${clientId}, ${body} FROM turn
      ON CONFLICT (room_id, sender_id, client_id) DO NOTHING
      RETURNING *
    )
    SELECT ${MESSAGE}, ARRAY(
      (SELECT user_id FROM chat_listeners WHERE room_id = ${roomId}
        EXCEPT SELECT user_id FROM audience)
      UNION ALL
      (SELECT blocker_id FROM blocks WHERE blocked_id = ${senderId}
        INTERSECT SELECT user_id FROM audience)) AS shut_out
    FROM message JOIN users sender ON sender.id = message.sender_id,
      ${jobCall('announceMessages', {roomId})}`);

/**
 * Gives `{message, shutOut}`, the second being the users who lost access or
 * blocked the sender. A repeated `clientId` gives `{message, isRepeat}`.
 */
export async function storeMessage(db, senderId, fields) {
  const inserted = await insertMessage(db, senderId, fields);
  if (inserted) {
    const {shutOut, ...message} = inserted;
    return {message, shutOut};
  }

  await requireRoom(db, fields.roomId, senderId);
  const message = await db.one(sql`
    SELECT ${MESSAGE} FROM chat_messages message JOIN users sender ON sender.id = sender_id
    WHERE room_id = ${fields.roomId} AND sender_id = ${senderId} AND client_id = ${fields.clientId}`);
  if (message) return {message, isRepeat: true};
  throw tooMany(`You can send ${MESSAGES_A_MINUTE} messages a minute.`);
}
