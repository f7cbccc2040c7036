import MapIcon from 'react-native-heroicons/outline/MapIcon';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import ScrollBody from '../../components/ScrollBody';
import TownSuggestions from '../../components/TownSuggestions';
import CreateEventButton from './CreateEventButton';
import DiscoverHeading from './DiscoverHeading';
import LocateButton from './LocateButton';

/** Discover before it knows where to look. `typed` is the header's city search. */
export default function FirstPlace({typed, device, onChoose}) {
  return (
    <ScrollBody>
      {typed.trim() ? (
        <TownSuggestions typed={typed} onChoose={onChoose} />
      ) : (
        <Column gap="md">
          <DiscoverHeading />
          <EmptyState
            icon={MapIcon}
            title="Where do you play?"
            message="Type your town or city above to see the game nights around it.">
            <LocateButton device={device} />
            <CreateEventButton
              variant={device.isDenied ? 'primary' : 'secondary'}
            />
          </EmptyState>
        </Column>
      )}
    </ScrollBody>
  );
}
