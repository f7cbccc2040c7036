import {inviteSchema} from '@tablemoot/rules/events';
import {choice, id} from '@tablemoot/rules/fields';
import {Refusal} from './errors.js';
import {handleSocketEvent, userRoom} from './realtime.js';
import {parse} from './validation.js';

const roomOf = record => `watch:${record.type}:${record.id}`;

/** Tells open screens to fetch a record again, once `tx` commits. */
export const announceChange = (tx, type, recordId) =>
  tx.signal('changed', {type, id: recordId});

/** Checks every record that these users watch, once `tx` commits. */
export const recheckAccess = (tx, userIds) =>
  userIds.forEach(userId => tx.signal('recheck', userId));

/**
 * Lets sockets watch records. The signal carries no content, and each one
 * checks access anew, so a watcher who lost it is told once and dropped.
 */
export function serveLiveRecords({db, io, log, features}) {
  const guards = Object.assign(
    {},
    ...features.map(feature => feature.watchable),
  );
  const watchSchema = inviteSchema.shape({
    type: choice('Type', Object.keys(guards)),
    id: id('Id'),
  });
  const checkAccess = (socket, {record, invite}) =>
    guards[record.type](db, record.id, {userId: socket.data.userId, invite});

  function unwatch(socket, record) {
    socket.data.watches.delete(roomOf(record));
    socket.leave(roomOf(record));
  }

  async function tellWatcher(socket, watch) {
    try {
      await checkAccess(socket, watch);
      socket.emit('changed', watch.record);
    } catch (error) {
      if (!(error instanceof Refusal))
        return log.warn({err: error}, 'change not announced');
      unwatch(socket, watch.record);
      socket.emit('revoked', watch.record);
    }
  }

  function localSocketsIn(room) {
    const {adapter, sockets} = io.of('/');
    return Array.from(adapter.rooms.get(room) ?? [], socketId =>
      sockets.get(socketId),
    );
  }

  function onEveryProcess(signal, handle) {
    io.on(signal, handle);
    db.committed.on(signal, subject => {
      handle(subject);
      io.serverSideEmit(signal, subject);
    });
  }

  onEveryProcess('changed', record => {
    for (const socket of localSocketsIn(roomOf(record)))
      tellWatcher(socket, socket.data.watches.get(roomOf(record)));
  });
  onEveryProcess('recheck', userId => {
    for (const socket of localSocketsIn(userRoom(userId)))
      socket.data.watches.forEach(watch => tellWatcher(socket, watch));
  });

  io.on('connection', socket => {
    socket.data.watches = new Map();
    handleSocketEvent(socket, log, 'watch', async request => {
      const {invite, ...record} = parse(watchSchema, request);
      await checkAccess(socket, {record, invite});
      socket.data.watches.set(roomOf(record), {record, invite});
      socket.join(roomOf(record));
    });
    handleSocketEvent(socket, log, 'unwatch', request =>
      unwatch(socket, parse(watchSchema, request)),
    );
  });
}
