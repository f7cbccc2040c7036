import {usePagedQuery} from '../../hooks/usePagedQuery';
import {myEventsQuery} from '../../services/discover';

/** What I host, go to or wait for, without those that ended since they were cached. */
export const useUpcomingEvents = () =>
  usePagedQuery(myEventsQuery('upcoming')).data?.filter(
    event => Date.parse(event.endsAt) > Date.now(),
  );
