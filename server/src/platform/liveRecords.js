import {inviteSchema} from '@tablemoot/rules/events';
import {choice, id} from '@tablemoot/rules/fields';
import {Refusal} from './errors.js';
import {handleSocketEvent} from './realtime.js';
import {parse} from './validation.js';

const roomOf = record => `watch:${record.type}:${record.id}`;

/** Tells open screens to fetch a record again, once `tx` commits. */
export const announceChange = (tx, type, recordId) =>
  tx.signal('changed', {type, id: recordId});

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
  const checkAccess = (socket, record, invite) =>
    guards[record.type](db, record.id, {userId: socket.data.userId, invite});

  async function tellWatcher(socket, record) {
    try {
      await checkAccess(socket, record, socket.data.invites[record.id]);
      socket.emit('changed', record);
    } catch (error) {
      if (!(error instanceof Refusal))
        return log.warn({err: error}, 'change not announced');
      socket.leave(roomOf(record));
      socket.emit('revoked', record);
    }
  }

  function tellLocalWatchers(record) {
    const {adapter, sockets} = io.of('/');
    adapter.rooms
      .get(roomOf(record))
      ?.forEach(socketId => tellWatcher(sockets.get(socketId), record));
  }

  io.on('changed', tellLocalWatchers);
  db.committed.on('changed', record => {
    tellLocalWatchers(record);
    io.serverSideEmit('changed', record);
  });

  io.on('connection', socket => {
    socket.data.invites = {};
    handleSocketEvent(socket, log, 'watch', async request => {
      const {invite, ...record} = parse(watchSchema, request);
      await checkAccess(socket, record, invite);
      socket.data.invites[record.id] = invite;
      socket.join(roomOf(record));
    });
    handleSocketEvent(socket, log, 'unwatch', request => {
      const record = parse(watchSchema, request);
      delete socket.data.invites[record.id];
      socket.leave(roomOf(record));
    });
  });
}
