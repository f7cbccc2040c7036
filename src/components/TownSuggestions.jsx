import {keepPreviousData, useQuery} from '@tanstack/react-query';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {useDebounced} from '../hooks/useDebounced';
import {placeSearchQuery} from '../services/places';
import {placeLabel} from '../utils/places';
import Banner from './Banner';
import Column from './Column';
import ListRow from './ListRow';
import QueryFallback from './QueryFallback';
import Skeleton from './Skeleton';

/** The towns that match what is being typed. */
export default function TownSuggestions({typed, onChoose}) {
  const search = useDebounced(typed.trim(), 150);
  const query = useQuery({
    ...placeSearchQuery(search),
    enabled: Boolean(search),
    placeholderData: keepPreviousData,
  });

  if (!search) return null;
  if (!query.data || query.isPaused)
    return <QueryFallback query={query} skeleton={<Skeleton count={1} />} />;
  if (query.data.items.length === 0)
    return (
      <Banner text="Which town is that in? Add a town or city, or a US ZIP code." />
    );
  return (
    <Column gap="sm">
      {query.data.items.map(place => (
        <ListRow
          key={`${place.name},${place.lat},${place.lon}`}
          icon={MapPinIcon}
          title={place.name}
          subtitle={[place.region, place.countryCode]
            .filter(Boolean)
            .join(', ')}
          label={placeLabel(place)}
          onPress={() => onChoose(place)}
        />
      ))}
    </Column>
  );
}
