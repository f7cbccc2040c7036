import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import TownSearch from '../../components/TownSearch';
import {useAccount} from '../../hooks/useAccount';
import LocateButton from './LocateButton';

/** `onChoose` gets a town, or null for the home city. */
export default function PlaceSheet({visible, onClose, onChoose, device}) {
  const {homeCity} = useAccount();
  return (
    <Sheet tall title="Where to look" visible={visible} onClose={onClose}>
      <TownSearch onChoose={onChoose}>
        <LocateButton device={device} onFound={onClose} />
        {Boolean(homeCity) && (
          <ListRow
            needsServer
            icon={HomeIcon}
            title={homeCity}
            subtitle="Your home city"
            onPress={() => onChoose(null)}
          />
        )}
      </TownSearch>
    </Sheet>
  );
}
