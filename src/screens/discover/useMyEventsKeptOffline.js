import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useRefreshOnFocus} from '../../hooks/useRefreshOnFocus';
import {myEventsQuery} from '../../services/discover';
import {eventQuery} from '../../services/events';
import {useFirstPages} from './useFirstPages';

const EVENTS_KEPT = 60;
const DETAILS_FRESH_FOR_MS = 3_600_000;

// What must be right at the door. A card and a full event both have all of it.
const essentialsOf = event =>
  JSON.stringify([
    event.title,
    event.status,
    event.startsAt,
    event.endsAt,
    event.location,
    event.myRegistration?.status,
  ]);

function keepDetails(queryClient, card) {
  const query = eventQuery(card.id);
  const kept = queryClient.getQueryData(query.queryKey);
  const agrees = kept && essentialsOf(kept) === essentialsOf(card);
  // A past event is fetched only to correct its copy, as after a cancellation.
  if (card.status !== 'scheduled' && (!kept || agrees)) return;
  return queryClient.prefetchQuery({
    ...query,
    staleTime: agrees ? DETAILS_FRESH_FOR_MS : 0,
  });
}

/** Fetches my upcoming events in full, so that each opens offline even if it was never opened. */
export function useMyEventsKeptOffline() {
  const queryClient = useQueryClient();
  const upcoming = usePagedQuery(myEventsQuery('upcoming'));
  const past = usePagedQuery(myEventsQuery('past'));
  useFirstPages(upcoming, EVENTS_KEPT);
  useRefreshOnFocus(upcoming);

  useEffect(() => {
    let isWanted = true;
    // One at a time, so that what is on screen does not wait behind them.
    async function keepAll() {
      for (const card of [...(upcoming.data ?? []), ...(past.data ?? [])])
        if (isWanted) await keepDetails(queryClient, card);
    }
    keepAll();
    return () => {
      isWanted = false;
    };
  }, [past.data, queryClient, upcoming.data, upcoming.dataUpdatedAt]);
}
