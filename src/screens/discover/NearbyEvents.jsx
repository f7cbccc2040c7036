import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Column from '../../components/Column';
import EventCard from '../../components/EventCard';
import QueryList from '../../components/QueryList';
import Skeleton from '../../components/Skeleton';
import DiscoverHeading from './DiscoverHeading';
import FilterPills from './FilterPills';
import NearbyMap from './NearbyMap';
import NoEvents from './NoEvents';
import {useNearbyEvents} from './useNearbyEvents';

export default function NearbyEvents({search}) {
  const query = useNearbyEvents(search);
  const list = useRef(null);
  const terms = JSON.stringify([search.place, search.radiusKm, search.filters]);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [terms]);

  return (
    <>
      <FilterPills search={search} />
      <Column
        fill
        aria-busy={query.isPlaceholderData}
        style={query.isPlaceholderData && styles.outdated}>
        {/* A map with no pins says nothing, so the list's states serve both views. */}
        {search.showsMap && query.data?.length > 0 ? (
          <NearbyMap search={search} query={query} />
        ) : (
          <QueryList
            ref={list}
            query={query}
            header={<DiscoverHeading />}
            renderItem={event => <EventCard event={event} />}
            skeleton={<Skeleton lines={2} />}
            empty={<NoEvents search={search} />}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  outdated: {opacity: 0.5},
});
