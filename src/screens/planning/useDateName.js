import {useVenueTime} from '../../hooks/useVenueTime';

/** Names a candidate date. It has no zone, so it reads the same on every phone. */
export function useDateName() {
  const {day, clock} = useVenueTime();
  return localStart => `${day(localStart)}, ${clock(localStart)}`;
}
