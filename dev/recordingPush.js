/** A PushService that records its calls. `tap` plays a user opening a notification. */
export function createRecordingPush() {
  const listeners = new Set();
  const shown = [];
  return {
    shown,
    tap: notification => listeners.forEach(listener => listener(notification)),
    register: async () => 'recording-push-token',
    show: async notification => void shown.push(notification),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
