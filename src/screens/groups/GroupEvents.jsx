import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/EventCard';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {useLiveRecord} from '../../hooks/useLiveRecord';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {groupEventsQuery} from '../../services/groups';

export default function GroupEvents({route}) {
  const {id} = route.params;
  const query = usePagedQuery(groupEventsQuery(id));
  useLiveRecord('group', id);
  return (
    <Screen title="Upcoming events">
      <QueryList
        query={query}
        renderItem={event => <EventCard event={event} />}
        empty={
          <EmptyState
            icon={CalendarIcon}
            title="Nothing on the calendar"
            message="Go back to the group to host the next one."
          />
        }
      />
    </Screen>
  );
}
