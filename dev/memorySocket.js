/** A socket that stays in memory. `deliver` plays an event from the server. */
export function createMemorySocket() {
  const listeners = new Map();
  const listenersOf = name => listeners.get(name) ?? [];

  const socket = {
    connected: false,
    deliver: (name, payload) =>
      listenersOf(name).forEach(listener => listener(payload)),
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
    emit: () => socket,
    connect() {
      socket.connected = true;
      socket.deliver('connect');
    },
    disconnect() {
      socket.connected = false;
    },
  };
  return socket;
}
