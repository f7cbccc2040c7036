import {useSyncExternalStore} from 'react';

function everySecond(onTick) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** What `read(now)` says as time passes. It redraws only when the answer changes. */
export const useClock = read =>
  useSyncExternalStore(everySecond, () => read(Date.now()));
