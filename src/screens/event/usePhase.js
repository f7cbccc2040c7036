import {reminderTime} from '@tablemoot/rules/events';
import {useSyncExternalStore} from 'react';

const CLOCK_CHECK_MS = 5000;

function watchClock(onTick) {
  const timer = setInterval(onTick, CLOCK_CHECK_MS);
  return () => clearInterval(timer);
}

const useHasPassed = instant =>
  useSyncExternalStore(watchClock, () => new Date(instant) <= new Date());

/** Where an event stands in time. It moves on while the screen is open. */
export function usePhase({status, startsAt}) {
  const isScheduled = status === 'scheduled';
  const hasStarted = useHasPassed(startsAt);
  const isPastReminder = useHasPassed(reminderTime(startsAt));
  return {
    isScheduled,
    isOpen: isScheduled && !hasStarted,
    isLastDay: isScheduled && isPastReminder,
  };
}
