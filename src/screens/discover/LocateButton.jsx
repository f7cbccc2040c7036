import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import Banner from '../../components/Banner';
import Button from '../../components/Button';

/** Offers the phone's location, or says why it cannot. `device` is from `useDeviceLocation`. */
export default function LocateButton({device, onFound}) {
  if (device.isDenied)
    return (
      <Banner text="Location is off for Tablemoot. You can allow it in your phone's settings." />
    );
  return (
    <>
      {device.error?.code === 'unavailable' && (
        <Banner
          tone="warning"
          text={`${device.error.message} Try again, or type a city.`}
        />
      )}
      <Button
        needsServer
        icon={MapPinIcon}
        title="Use my location"
        busy={device.isPending}
        onPress={() => device.locate(onFound)}
      />
    </>
  );
}
