import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/EventCard';
import {DieIcon} from '../../components/Glyphs';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Skeleton from '../../components/Skeleton';
import TabScreen from '../../components/TabScreen';
import {useAccount} from '../../hooks/useAccount';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {nearbyEventsQuery} from '../../services/discover';

export default function DiscoverTab({navigation}) {
  const {homeLat: lat, homeLon: lon} = useAccount();
  const events = usePagedQuery({
    ...nearbyEventsQuery({lat, lon}),
    enabled: lat !== null,
  });
  return (
    <TabScreen
      left={
        <IconButton
          icon={PlusIcon}
          label="Create event"
          onPress={() => navigation.navigate('EventEditor')}
        />
      }>
      <QueryList
        query={events}
        renderItem={event => <EventCard event={event} />}
        skeleton={<Skeleton lines={2} />}
        empty={<EmptyState icon={DieIcon} title="No game nights nearby yet" />}
      />
    </TabScreen>
  );
}
