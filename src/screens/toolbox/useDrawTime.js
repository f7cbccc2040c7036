import {format} from 'date-fns/format';
import {useVenueTime} from '../../hooks/useVenueTime';

/** Returns a function that writes when a draw was made, by this phone's clock. */
export function useDrawTime() {
  const {clock} = useVenueTime();
  return draw => clock(format(draw.at, 'HH:mm'));
}
