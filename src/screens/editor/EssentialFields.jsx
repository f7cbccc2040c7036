import {distanceKm} from '@tablemoot/rules/geo';
import LocationField from '../../components/LocationField';
import TextField from '../../components/TextField';

const SAME_PLACE_KM = 1;

export default function EssentialFields({form}) {
  const {location, timezone} = form.values;

  // A zone that the host corrected outlasts a nudge of the pin, but not a move.
  function moveTo(place) {
    const isNudge = location && distanceKm(location, place) < SAME_PLACE_KM;
    form.change({location: place, timezone: isNudge ? timezone : null});
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder="Name your game night"
        enterKeyHint="done"
        {...form.field('title')}
      />
      <LocationField
        label="Place"
        {...form.field('location')}
        onChange={moveTo}
      />
    </>
  );
}
