import {createNameFilter} from '@tablemoot/rules/games';
import {useDeferredValue, useMemo} from 'react';

/** Those of `games` that match what is typed. Typing never waits for the list. */
export function useGamesNamed(games, typed) {
  const search = useDeferredValue(typed);
  const filter = useMemo(() => createNameFilter(games ?? []), [games]);
  return useMemo(() => filter(search), [filter, search]);
}
