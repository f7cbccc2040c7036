import {Platform, StyleSheet} from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Text from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {useOpenLink} from '../../hooks/useOpenLink';
import {radii} from '../../theme';

// Reaches the corners of the grid cell that stands in for a home.
const HOME_AREA_KM = 0.8;

// A maps app finds a house number more surely than a host places a pin.
function directionsUrl({address, lat, lon}) {
  const destination = encodeURIComponent(
    /\d/.test(address) ? address : `${lat},${lon}`,
  );
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

function explainHiddenAddress({status, visibility, myRegistration}) {
  if (status !== 'scheduled') return 'The address is private.';
  if (visibility === 'private')
    return 'You will see the address once you have a seat.';
  return myRegistration?.status === 'going'
    ? 'The host has not shared the address with you yet. Say hello in the chat.'
    : 'The host shares the address with players who are going.';
}

export default function PlaceCard({event}) {
  const {MapView} = useServices();
  const openLink = useOpenLink();
  const {exact, label, address, town, lat, lon} = event.location;
  const name = exact ? label : `A home in ${town}`;
  const openDirections = () =>
    openLink(directionsUrl(event.location), 'No maps app could open that.');

  return (
    <Card title="Getting there">
      <MapView
        interactive={false}
        label={exact ? 'Map of the place' : 'Map of the rough area'}
        center={{lat, lon}}
        radiusKm={exact ? 0.4 : 1.1}
        pin={exact ? {lat, lon} : undefined}
        area={exact ? undefined : {lat, lon, radiusKm: HOME_AREA_KM}}
        style={styles.map}
      />
      <Column>
        {name && <Text variant="bodyStrong">{name}</Text>}
        <Text selectable={exact} variant="small" tone="quiet">
          {exact ? address : explainHiddenAddress(event)}
        </Text>
      </Column>
      {exact && (
        <Button
          variant="secondary"
          icon={MapIcon}
          title="Directions"
          onPress={openDirections}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {height: 160, borderRadius: radii.lg},
});
