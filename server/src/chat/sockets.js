import {messageSchema, roomSchema} from '@tablemoot/rules/chat';
import {handleSocketEvent, userRoom} from '../platform/realtime.js';
import {parse} from '../platform/validation.js';
import {requireRoom} from './access.js';
import {addListener, refreshListener, removeListener} from './listeners.js';
import {markRoomRead} from './notices.js';
import {storeMessage} from './send.js';

function createQueue() {
  let last = Promise.resolve();
  return task => (last = last.then(task, task));
}

export function chatSockets(socket, {db, io, log}) {
  const {userId} = socket.data;
  const joined = new Set();
  // A socket's events take turns, or a leave could overtake its join and quick
  // messages could swap places.
  const inTurn = createQueue();

  const answer = (name, handler) =>
    handleSocketEvent(socket, log, name, (...args) =>
      inTurn(() => handler(...args)),
    );
  const ifListening = task => () =>
    inTurn(() => joined.size > 0 && task()).catch(error =>
      log.warn({err: error}, 'chat presence not saved'),
    );

  answer('join', async askedId => {
    const {roomId} = parse(roomSchema, {roomId: askedId});
    await requireRoom(db, roomId, userId);
    await addListener(db, socket, roomId);
    joined.add(roomId);
    socket.join(roomId);
    await markRoomRead(db, roomId, userId);
  });

  answer('leave', async askedId => {
    const {roomId} = parse(roomSchema, {roomId: askedId});
    socket.leave(roomId);
    await removeListener(db, socket, [roomId]);
    joined.delete(roomId);
  });

  answer('message', async (roomId, body, clientId) => {
    const fields = parse(messageSchema, {roomId, body, clientId});
    const {message, shutOut, isRepeat} = await storeMessage(db, userId, fields);
    if (!isRepeat) {
      io.to(message.roomId)
        .except(shutOut.map(userRoom))
        .emit('message:new', message);
    }
    return message;
  });

  socket.conn.on(
    'heartbeat',
    ifListening(() => refreshListener(db, socket)),
  );
  socket.on(
    'disconnect',
    ifListening(() => removeListener(db, socket, [...joined])),
  );
}
