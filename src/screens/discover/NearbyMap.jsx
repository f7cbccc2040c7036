import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Column from '../../components/Column';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import {useTabBarClearance} from '../../components/TabBar';
import {useServices} from '../../context/ServicesContext';
import {useOnline} from '../../hooks/useOnline';
import {useRefreshOnFocus} from '../../hooks/useRefreshOnFocus';
import {colors, gameSystemColors, radii, spacing} from '../../theme';
import {describePlace} from '../../utils/events';
import SpotCard from './SpotCard';
import {toSpots} from './spots';
import {useFirstPages} from './useFirstPages';

const EVENTS_AT_A_TIME = 100;
const ROOM_AROUND_PINS = 1.15;

function markerOf({events, ...spot}) {
  const [{title, gameSystem, location}] = events;
  return events.length > 1
    ? {
        ...spot,
        label: `${events.length} events: ${describePlace({location})}`,
        color: colors.navy,
        count: events.length,
      }
    : {
        ...spot,
        label: title,
        color: gameSystemColors[gameSystem].color,
        icon: GAME_SYSTEM_ICONS[gameSystem],
      };
}

export default function NearbyMap({search: {place, radiusKm}, query}) {
  const {MapView} = useServices();
  const clearance = useTabBarClearance();
  const isOnline = useOnline();
  const [chosenId, setChosenId] = useState(null);
  const [wanted, setWanted] = useState(EVENTS_AT_A_TIME);
  const [overlayHeight, setOverlayHeight] = useState(0);
  useFirstPages(query, wanted);
  useRefreshOnFocus(query);

  const events = query.data;
  const spots = toSpots(events);
  const chosen = spots.find(spot => spot.id === chosenId);
  const farthestKm = Math.max(1, ...events.map(event => event.distanceKm));

  return (
    <Column fill>
      <MapView
        label="Map of nearby events"
        center={place}
        radiusKm={Math.ceil(farthestKm * ROOM_AROUND_PINS)}
        area={{lat: place.lat, lon: place.lon, radiusKm}}
        markers={spots.map(spot => ({
          ...markerOf(spot),
          selected: spot === chosen,
        }))}
        onMarkerPress={setChosenId}
        coveredBelow={clearance + overlayHeight}
        style={styles.map}
      />
      <Column
        gap="sm"
        onLayout={({nativeEvent}) =>
          setOverlayHeight(nativeEvent.layout.height)
        }
        style={[styles.overlay, {bottom: clearance + spacing.sm}]}>
        {isOnline && query.error && (
          <Banner tone="error" text={query.error.message}>
            <Button variant="quiet" title="Try again" onPress={query.refetch} />
          </Banner>
        )}
        {!chosen && query.hasNextPage && events.length >= wanted && (
          <Banner text={`These are the soonest ${events.length}.`}>
            <Button
              needsServer
              variant="quiet"
              title="Show more"
              onPress={() => setWanted(events.length + EVENTS_AT_A_TIME)}
            />
          </Banner>
        )}
        {chosen && (
          <SpotCard
            key={chosen.id}
            events={chosen.events}
            onClose={() => setChosenId(null)}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl},
  overlay: {position: 'absolute', left: spacing.sm, right: spacing.sm},
});
