import {io} from 'socket.io-client';
import {eventually} from './eventually.js';

/** A connected socket that records what it hears. */
export async function connectSocket(url, token) {
  const socket = io(url, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
  });
  const log = [];
  socket.onAny((name, payload) => log.push({name, payload}));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  const heard = name =>
    log
      .filter(entry => !name || entry.name === name)
      .map(entry => entry.payload);
  const hears = (name, matches = () => true) =>
    eventually(() => heard(name).find(matches));
  return Object.assign(socket, {heard, hears});
}
