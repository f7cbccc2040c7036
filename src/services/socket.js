import {io} from 'socket.io-client';

export const createSocket = (serverUrl, token) =>
  io(serverUrl, {
    auth: {token},
    autoConnect: false,
    forceNew: true,
    // No polling, so several server processes need no sticky sessions.
    transports: ['websocket'],
    reconnectionDelay: 500,
    reconnectionDelayMax: 10_000,
  });
