import {useState} from 'react';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {useDispatch} from 'react-redux';
import IconButton from '../../components/IconButton';
import SearchPill from '../../components/SearchPill';
import TabScreen from '../../components/TabScreen';
import {placeChosen} from '../../store/discover';
import {placeLabel} from '../../utils/places';
import FirstPlace from './FirstPlace';
import NearbyEvents from './NearbyEvents';
import PlaceBar from './PlaceBar';
import PlaceSheet from './PlaceSheet';
import {useDeviceLocation} from './useDeviceLocation';
import {useSearch} from './useSearch';

export default function DiscoverTab({navigation}) {
  const dispatch = useDispatch();
  const search = useSearch();
  const device = useDeviceLocation();
  const [typed, setTyped] = useState('');
  const [isChangingPlace, setChangingPlace] = useState(false);

  function chooseTown(town) {
    device.cancel();
    dispatch(
      placeChosen(
        town && {label: placeLabel(town), lat: town.lat, lon: town.lon},
      ),
    );
    setTyped('');
    setChangingPlace(false);
  }

  return (
    <TabScreen
      left={
        <IconButton
          icon={PlusIcon}
          label="Create event"
          onPress={() => navigation.navigate('EventEditor')}
        />
      }
      headerContent={
        search.place ? (
          <PlaceBar
            place={search.place}
            showsMap={search.showsMap}
            onChangePlace={() => setChangingPlace(true)}
          />
        ) : (
          <SearchPill
            label="Search for a city"
            value={typed}
            onChange={setTyped}
          />
        )
      }>
      {search.place ? (
        <NearbyEvents search={search} />
      ) : (
        <FirstPlace typed={typed} device={device} onChoose={chooseTown} />
      )}
      <PlaceSheet
        visible={isChangingPlace}
        onClose={() => setChangingPlace(false)}
        onChoose={chooseTown}
        device={device}
      />
    </TabScreen>
  );
}
