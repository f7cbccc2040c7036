import {keepPreviousData, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useOnline} from '../../hooks/useOnline';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {NEARBY_KEY, nearbyEventsQuery} from '../../services/discover';

// A refresh fetches every cached page in turn, so a launch starts from one.
const firstPageOnly = data =>
  data?.pages.length > 1
    ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)}
    : undefined;

/** The search's events. The last search stays on screen while a new one loads. */
export function useNearbyEvents({place: {lat, lon}, radiusKm, filters}) {
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.setQueriesData({queryKey: NEARBY_KEY}, firstPageOnly);
  }, [queryClient]);

  const query = usePagedQuery({
    ...nearbyEventsQuery({lat, lon, radiusKm, ...filters}),
    placeholderData: useOnline() ? keepPreviousData : undefined,
    refetchOnMount: 'always',
  });

  // Only the search in use is worth its room on the phone.
  const {dataUpdatedAt} = query;
  useEffect(() => {
    if (dataUpdatedAt)
      queryClient.removeQueries({queryKey: NEARBY_KEY, type: 'inactive'});
  }, [dataUpdatedAt, queryClient]);

  // An old cache holds events that have begun since.
  const events = query.data?.filter(
    event => Date.parse(event.startsAt) > Date.now(),
  );
  const isEmptyOnlyForNow =
    events?.length === 0 &&
    (query.isPlaceholderData ||
      (query.data.length > 0 && query.fetchStatus !== 'idle'));
  return {...query, data: isEmptyOnlyForNow ? undefined : events};
}
