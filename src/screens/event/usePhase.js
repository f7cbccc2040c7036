import {reminderTime} from '@tablemoot/rules/events';
import {useClock} from '../../hooks/useClock';

const useHasPassed = instant => useClock(now => new Date(instant) <= now);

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
