import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useRefreshOnFocus} from '../../hooks/useRefreshOnFocus';
import {myEventsQuery} from '../../services/discover';

/** What I host, go to or wait for, without those that ended since they were cached. */
export function useUpcomingEvents() {
  const query = usePagedQuery(myEventsQuery('upcoming'));
  useRefreshOnFocus(query);
  return query.data?.filter(event => Date.parse(event.endsAt) > Date.now());
}
