import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import {toRefusal} from './errors.js';

export const userRoom = userId => `user:${userId}`;
export const sessionRoom = tokenHash => `session:${tokenHash}`;

/** Closes every socket in a room, on all processes, once `tx` commits. */
export const disconnectRoom = (tx, room) => tx.signal('disconnect', room);

/**
 * Answers a socket event as a route would. The acknowledgement gets the result
 * or `{error}`, and a refusal is also emitted as `error`.
 */
export function handleSocketEvent(socket, log, name, handler) {
  socket.on(name, async (...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
    try {
      const result = await handler(...args);
      acknowledge?.(result ?? {});
    } catch (failure) {
      const error = toRefusal(failure, log).toJSON();
      socket.emit('error', error);
      acknowledge?.({error});
    }
  });
}

// The adapter never gives back a listener that lost its connection, so a few
// outages would use the pool up.
const releasingLostClients = pool => ({
  query: (...query) => pool.query(...query),
  async connect() {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  },
});

export function createRealtime(httpServer, pool, {db, log, authenticate}) {
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 100_000,
    adapter: createAdapter(releasingLostClients(pool), {
      errorHandler: error => log.warn({err: error}, 'socket fan-out failed'),
    }),
  });

  io.use(async (socket, next) => {
    const {auth, headers} = socket.handshake;
    try {
      const bearer =
        typeof auth.token === 'string'
          ? `Bearer ${auth.token}`
          : headers.authorization;
      const {id, tokenHash} = await authenticate(bearer);
      // Only the id: a name or tier kept here would go stale.
      socket.data.userId = id;
      socket.data.tokenHash = tokenHash;
      next();
    } catch (failure) {
      const refusal = toRefusal(failure, log);
      next(Object.assign(new Error(refusal.message), {data: refusal.toJSON()}));
    }
  });
  io.on('connection', socket =>
    socket.join([
      userRoom(socket.data.userId),
      sessionRoom(socket.data.tokenHash),
    ]),
  );
  db.committed.on('disconnect', room => {
    io.local.in(room).disconnectSockets(true);
    io.in(room).disconnectSockets(true);
  });
  return io;
}
