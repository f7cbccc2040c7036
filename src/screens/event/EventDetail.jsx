import {useQuery} from '@tanstack/react-query';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import {useLiveRecord} from '../../hooks/useLiveRecord';
import {eventQuery} from '../../services/events';
import EventPage from './EventPage';

export default function EventDetail({route}) {
  const {id, invite} = route.params;
  const query = useQuery(eventQuery(id, invite));
  useLiveRecord('event', id, invite);

  if (query.data)
    return <EventPage key={id} event={query.data} invite={invite} />;
  return (
    <Screen title="Event">
      <ScrollBody>
        {query.error?.status === 404 ? (
          <EmptyState
            icon={LockClosedIcon}
            title="This event is private or gone"
            message="If you were invited, ask the host for a new link."
          />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton count={2} lines={3} />}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
