import {nanoid} from '@reduxjs/toolkit';
import {messageSchema} from '@tablemoot/rules/chat';

const STRANGER = {id: 'stranger', displayName: 'Someone', photoId: null};

// Answers the chat events as the server does, for one person.
function createMemoryChat(deliver, {sender = STRANGER, lastPosition = 0}) {
  const rooms = new Set();
  const messages = [];

  function message(roomId, body, clientId) {
    const earlier = messages.find(old => clientId && old.clientId === clientId);
    if (earlier) return earlier;
    const stored = {
      ...messageSchema.validateSync({roomId, body, clientId}),
      id: nanoid(),
      position: lastPosition + messages.length + 1,
      sender,
      createdAt: new Date().toISOString(),
    };
    messages.push(stored);
    if (rooms.has(roomId)) deliver('message:new', stored);
    return stored;
  }

  const handlers = {
    join: roomId => void rooms.add(roomId),
    leave: roomId => void rooms.delete(roomId),
    message,
  };
  return {rooms, messages, handlers};
}

/**
 * A socket that stays in memory, with the server's chat events. Messages come
 * from `sender` and are numbered after `lastPosition`. `deliver` plays an event
 * from the server, and `refuseNext` has the next chat event refused.
 */
export function createMemorySocket(options = {}) {
  const listeners = new Map();
  const listenersOf = name => listeners.get(name) ?? [];
  const deliver = (name, payload) =>
    listenersOf(name).forEach(listener => listener(payload));
  const {rooms, messages, handlers} = createMemoryChat(deliver, options);
  const refusals = [];

  function answer(name, args) {
    try {
      if (refusals.length > 0) throw refusals.shift();
      return handlers[name](...args) ?? {};
    } catch ({code = 'invalid_input', message}) {
      deliver('error', {code, message});
      return {error: {code, message}};
    }
  }

  const socket = {
    connected: false,
    rooms,
    messages,
    deliver,
    refuseNext: error => refusals.push(error),
    on(name, listener) {
      listeners.set(name, [...listenersOf(name), listener]);
      return socket;
    },
    off(name, listener) {
      listeners.set(
        name,
        listenersOf(name).filter(other => other !== listener),
      );
      return socket;
    },
    emit(name, ...args) {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
      if (handlers[name]) Promise.resolve(answer(name, args)).then(acknowledge);
      return socket;
    },
    timeout: () => socket,
    async emitWithAck(name, ...args) {
      if (!socket.connected) throw new Error('socket has been disconnected');
      return answer(name, args);
    },
    connect() {
      socket.connected = true;
      deliver('connect');
    },
    disconnect() {
      socket.connected = false;
      rooms.clear();
    },
  };
  return socket;
}
