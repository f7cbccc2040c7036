import {useMutation} from '@tanstack/react-query';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';
import {useServices} from '../../context/ServicesContext';
import Banner from '../Banner';
import Button from '../Button';
import Field from '../Field';
import ListRow from '../ListRow';
import TextField from '../TextField';
import TownSuggestions from '../TownSuggestions';
import {PLACE_KIND_ICONS} from './placeKinds';
import {useRecentPlaces} from './useRecentPlaces';

export default function FindPlace({
  address,
  onType,
  onTown,
  onLocated,
  onRecent,
}) {
  const {location} = useServices();
  const {places} = useRecentPlaces();
  const locating = useMutation({mutationFn: () => location.locate()});

  return (
    <>
      <TextField
        label="Address"
        placeholder="Street and town"
        hint="Choose its town below, then set the pin."
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={places.length === 0}
        value={address}
        onChange={onType}
      />
      <TownSuggestions typed={address} onChoose={onTown} />
      <Button
        variant="secondary"
        icon={ViewfinderCircleIcon}
        title="Use my location"
        busy={locating.isPending}
        onPress={() => locating.mutate(null, {onSuccess: onLocated})}
      />
      {locating.error && (
        <Banner
          tone="warning"
          text={`${locating.error.message} Type the address instead.`}
        />
      )}
      {places.length > 0 && (
        <Field label="Recent places">
          {places.map(place => (
            <ListRow
              key={place.address}
              icon={PLACE_KIND_ICONS[place.kind]}
              title={place.label || place.address}
              subtitle={place.label && place.address}
              onPress={() => onRecent(place)}
            />
          ))}
        </Field>
      )}
    </>
  );
}
