import {formatZone} from '@tablemoot/rules/placeWording';
import {useServices} from '../context/ServicesContext';
import {formatClock, formatDay} from '../utils/wallClock';

/** Writes a venue's wall-clock times in this phone's 12 or 24 hour habit. */
export function useVenueTime() {
  const {locale} = useServices();
  const clock = wallClock => formatClock(wallClock, locale.uses24HourClock());
  /** "London time", or null when the phone is in that zone. */
  const zone = timezone =>
    timezone === locale.timezone() ? null : formatZone(timezone);

  return {
    day: formatDay,
    clock,
    zone,
    start: ({localStart, timezone}) =>
      [`${formatDay(localStart)},`, clock(localStart), zone(timezone)]
        .filter(Boolean)
        .join(' '),
  };
}
