import {useSelector} from 'react-redux';
import {useAccount} from '../../hooks/useAccount';
import {selectDiscover} from '../../store/discover';
import {isChosenDay} from '../../utils/datePresets';
import {today} from '../../utils/wallClock';

/** The remembered search as it stands today. `place` is null until there is one. */
export function useSearch() {
  const {homeCity, homeLat, homeLon} = useAccount();
  const saved = useSelector(selectDiscover);
  const {when} = saved.filters;
  const dayHasPassed = isChosenDay(when) && when < today();
  const filters = {...saved.filters, when: dayHasPassed ? null : when};
  const home = homeCity ? {label: homeCity, lat: homeLat, lon: homeLon} : null;

  return {
    ...saved,
    place: saved.place ?? home,
    filters,
    filterCount: Object.values(filters).filter(Boolean).length,
  };
}
