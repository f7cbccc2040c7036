import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardFallback from '../../components/CardFallback';
import EventCard from '../../components/EventCard';
import ListHeading from '../../components/ListHeading';
import Text from '../../components/Text';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useRefreshOnFocus} from '../../hooks/useRefreshOnFocus';
import {groupEventsQuery} from '../../services/groups';

const EVENTS_SHOWN = 2;

export default function UpcomingEvents({groupId}) {
  const navigation = useNavigation();
  const query = usePagedQuery(groupEventsQuery(groupId));
  useRefreshOnFocus(query);
  const events = query.data;
  const hostButton = (
    <Button
      variant="secondary"
      icon={PlusIcon}
      title="Host an event"
      onPress={() => navigation.navigate('EventEditor', {groupId})}
    />
  );

  if (!events?.length) {
    return (
      <Card title="Upcoming events">
        {events ? (
          <Text variant="small" tone="quiet">
            Nothing on the calendar yet. Any member can host.
          </Text>
        ) : (
          <CardFallback query={query} />
        )}
        {hostButton}
      </Card>
    );
  }

  return (
    <>
      <ListHeading
        title="Upcoming events"
        action={
          events.length > EVENTS_SHOWN && {
            label: 'All events',
            onPress: () => navigation.navigate('GroupEvents', {id: groupId}),
          }
        }
      />
      {events.slice(0, EVENTS_SHOWN).map(event => (
        <EventCard key={event.id} event={event} />
      ))}
      {hostButton}
    </>
  );
}
