import {useState} from 'react';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {placeLabel} from '../utils/places';
import PickerField from './PickerField';
import Sheet from './Sheet';
import TextField from './TextField';
import TownSearch from './TownSearch';

/** The name and home city, for a form over `profileSchema`. */
export default function ProfileFields({form}) {
  const [isSearching, setSearching] = useState(false);

  function setHome(place) {
    setSearching(false);
    form.setValues(values => ({
      ...values,
      homeCity: place && placeLabel(place),
      homeLat: place && place.lat,
      homeLon: place && place.lon,
    }));
  }

  return (
    <>
      <TextField
        label="Display name"
        hint="Other players see this."
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <PickerField
        label="Home city"
        hint="Optional, and only you see it."
        icon={MapPinIcon}
        placeholder="Choose a city"
        text={form.values.homeCity}
        error={form.field('homeCity').error}
        onPress={() => setSearching(true)}
        onClear={() => setHome(null)}
      />
      <Sheet
        tall
        title="Home city"
        visible={isSearching}
        onClose={() => setSearching(false)}>
        <TownSearch autoFocus onChoose={setHome} />
      </Sheet>
    </>
  );
}
