import {useState} from 'react';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import Button from '../../components/Button';
import {optionsOf} from '../../components/ChoiceField';
import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/EventCard';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import Skeleton from '../../components/Skeleton';
import {useOnline} from '../../hooks/useOnline';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {myEventsQuery} from '../../services/discover';
import CreateEventButton from './CreateEventButton';
import {useUpcomingEvents} from './useUpcomingEvents';

const isGuestWith = status => event =>
  !event.isHost && event.myRegistration?.status === status;

// `includes` picks a role's events out of the upcoming ones.
const ROLES = {
  going: {
    label: 'Going',
    includes: isGuestWith('going'),
    title: 'No seat booked',
    message: 'Game nights that you register for are listed here.',
  },
  hosting: {
    label: 'Hosting',
    includes: event => event.isHost,
    title: "You're not hosting anything",
    message: 'A title, a place and a date are all it takes.',
  },
  waiting: {
    label: 'Waiting',
    includes: isGuestWith('waitlist'),
    title: "You're on no waitlist",
    message: 'Join a full game night, and you get the next seat that opens.',
  },
  past: {
    label: 'Past',
    title: 'No game nights behind you yet',
    message: 'Those that you hosted or played in stay here.',
  },
};

function RoleList({role, upcoming, onBrowse}) {
  const {includes, title, message} = ROLES[role];
  const isOnline = useOnline();
  const query = usePagedQuery({
    ...myEventsQuery(role),
    meta: {transient: Boolean(includes)},
  });
  // The upcoming list is always kept, so it serves offline and while this one loads.
  const kept = includes && upcoming?.filter(includes);
  const data = isOnline ? (query.data ?? kept) : (kept ?? query.data);

  return (
    <QueryList
      query={{...query, data}}
      renderItem={event => <EventCard event={event} />}
      skeleton={<Skeleton lines={2} />}
      empty={
        <EmptyState icon={CalendarIcon} title={title} message={message}>
          {role === 'hosting' ? (
            <CreateEventButton />
          ) : (
            <Button title="Find a game night" onPress={onBrowse} />
          )}
        </EmptyState>
      }
    />
  );
}

export default function MyEvents({navigation}) {
  const upcoming = useUpcomingEvents();
  const soonest = upcoming?.[0];
  const [role, setRole] = useState(
    Object.keys(ROLES).find(
      name => soonest && ROLES[name].includes?.(soonest),
    ) ?? 'going',
  );

  return (
    <Screen
      title="My events"
      headerContent={
        <SegmentedTabs
          options={optionsOf(ROLES)}
          value={role}
          onChange={setRole}
        />
      }>
      <RoleList
        key={role}
        role={role}
        upcoming={upcoming}
        onBrowse={() => navigation.popTo('Home', {screen: 'Discover'})}
      />
    </Screen>
  );
}
