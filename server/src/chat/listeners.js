// A socket's row is written before it joins a room and deleted after it leaves,
// so a sender always knows everyone who could hear it.
import {raw, sql} from '../platform/database.js';

/**
 * SQL for who has the room aliased `room` open. Sockets beat every 25 seconds,
 * so those of a process that died soon stop counting.
 */
export const PRESENT = raw(`
  SELECT user_id FROM chat_listeners
  WHERE room_id = room.id AND seen_at > now() - interval '1 minute'`);

export const addListener = (db, socket, roomId) =>
  db.run(sql`
    INSERT INTO chat_listeners (room_id, socket_id, user_id)
    VALUES (${roomId}, ${socket.id}, ${socket.data.userId})
    ON CONFLICT (room_id, socket_id) DO UPDATE SET seen_at = now()`);

export const refreshListener = (db, socket) =>
  db.run(sql`
    UPDATE chat_listeners SET seen_at = now() WHERE socket_id = ${socket.id}`);

export const removeListener = (db, socket, roomIds) =>
  db.run(sql`
    DELETE FROM chat_listeners WHERE socket_id = ${socket.id} AND room_id = ANY(${roomIds})`);

export const forgetDeadListeners = (_, {db}) =>
  db.run(sql`
    DELETE FROM chat_listeners WHERE seen_at < now() - interval '1 day'`);
