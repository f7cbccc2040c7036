import {recordActions} from '../badges/recordActions.js';
import {notify} from '../notifications/notify.js';
import {sql} from '../platform/database.js';
import {AUDIENCE, ROOM_TITLE} from './access.js';
import {MESSAGE} from './history.js';
import {PRESENT} from './listeners.js';

const PREVIEW_LENGTH = 120;

const foldKeyOf = roomId => `chat:${roomId}`;

function preview(body) {
  const characters = Array.from(body.replace(/\s+/g, ' '));
  const ending = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + ending;
}

async function claimUnannounced(tx, roomId) {
  // A room's jobs take turns, so a folded notice ends on the latest message.
  // Locking the room's row instead would hold up its senders.
  await tx.run(sql`
    SELECT pg_advisory_xact_lock(hashtextextended(${foldKeyOf(roomId)}, 0))`);
  return tx.many(sql`
    WITH message AS (
      UPDATE chat_messages SET is_announced = true
      WHERE room_id = ${roomId} AND NOT is_announced RETURNING *
    )
    SELECT ${MESSAGE} FROM message JOIN users sender ON sender.id = sender_id
    ORDER BY position`);
}

/** Tells those who are not in the room of its new messages, and counts them for badges. */
export const announceMessages = ({roomId}, {db}) =>
  db.transaction(async tx => {
    const messages = await claimUnannounced(tx, roomId);
    if (messages.length === 0) return;
    const room = await tx.one(sql`
      SELECT kind, ref_id, ${ROOM_TITLE} AS title, ARRAY(${AUDIENCE} EXCEPT ${PRESENT}) AS absent
      FROM chat_rooms room WHERE id = ${roomId}`);

    for (const {sender, body} of messages) {
      const others = room.absent.filter(userId => userId !== sender.id);
      await notify(tx, others, {
        kind: 'message',
        title: room.title,
        body: `${sender.displayName}: ${preview(body)}`,
        target: {type: 'chat', kind: room.kind, id: room.refId},
        actorId: sender.id,
        foldKey: foldKeyOf(roomId),
      });
    }
    await recordActions(
      tx,
      'chatting',
      messages.map(({id, sender}) => ({userId: sender.id, ref: id})),
    );
  });

export const markRoomRead = (db, roomId, userId) =>
  db.run(sql`
    UPDATE notifications SET read_at = now()
    WHERE user_id = ${userId} AND fold_key = ${foldKeyOf(roomId)} AND read_at IS NULL`);
