import {useEffect} from 'react';

/** Loads a paged query until it has `count` items or no more pages. */
export function useFirstPages(query, count) {
  const {data, hasNextPage, fetchStatus, isError, fetchNextPage} = query;
  const loaded = data?.length;
  const canLoad = hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (canLoad && loaded < count) fetchNextPage();
  }, [canLoad, count, fetchNextPage, loaded]);
}
