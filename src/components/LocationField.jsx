import {useState} from 'react';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {PLACE_KIND_ICONS} from './location/placeKinds';
import PlaceSteps from './location/PlaceSteps';
import {useRecentPlaces} from './location/useRecentPlaces';
import PickerField from './PickerField';
import Sheet from './Sheet';

/** `value` is `{kind, label, address, lat, lon}`, or null. */
export default function LocationField({value, onChange, ...field}) {
  const [isChoosing, setChoosing] = useState(false);
  // Closing the sheet by mistake loses nothing: it reopens where it was left.
  const [unconfirmed, setUnconfirmed] = useState(null);
  const [openedOn, setOpenedOn] = useState(value);
  const {remember} = useRecentPlaces();

  function open() {
    if (openedOn !== value) setUnconfirmed(null);
    setOpenedOn(value);
    setChoosing(true);
  }

  function confirm(place) {
    setChoosing(false);
    remember(place);
    onChange({...place});
  }

  return (
    <>
      <PickerField
        icon={PLACE_KIND_ICONS[value?.kind] ?? MapPinIcon}
        placeholder="Choose a place"
        text={value && [value.label, value.address].filter(Boolean).join(', ')}
        onPress={open}
        {...field}
      />
      <Sheet
        tall
        ownGestures
        surface="navy"
        title={field.label}
        visible={isChoosing}
        onClose={() => setChoosing(false)}>
        <PlaceSteps
          place={unconfirmed ?? value}
          onProgress={setUnconfirmed}
          onConfirm={confirm}
        />
      </Sheet>
    </>
  );
}
