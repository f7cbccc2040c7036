import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {placeLabel} from '../utils/places';
import TextField from './TextField';
import TownField from './TownField';

/** The name and home city, for a form over `profileSchema`. */
export default function ProfileFields({form}) {
  function setHome(place) {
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
      <TownField
        label="Home city"
        hint="Optional, and only you see it."
        icon={MapPinIcon}
        placeholder="Choose a city"
        prompt="Discover starts with the game nights around it."
        text={form.values.homeCity}
        error={form.field('homeCity').error}
        onChoose={setHome}
        onClear={() => setHome(null)}
      />
    </>
  );
}
