import {useState} from 'react';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import PickerField from '../../components/PickerField';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import TownSearch from '../../components/TownSearch';
import {formatZone} from '../../utils/wallClock';

export default function TimezoneField({value, onChange, error}) {
  const [isSearching, setSearching] = useState(false);

  function choose(town) {
    setSearching(false);
    onChange(town.timezone);
  }

  return (
    <>
      <PickerField
        label="Time zone"
        hint="The start and end are in this zone."
        icon={GlobeAltIcon}
        placeholder="That of the place"
        text={value && formatZone(value)}
        error={error}
        onPress={() => setSearching(true)}
      />
      <Sheet
        tall
        surface="navy"
        title="Time zone"
        visible={isSearching}
        onClose={() => setSearching(false)}>
        <TownSearch autoFocus onChoose={choose}>
          <Text tone="quiet">
            Choose any town that keeps the same time as the place.
          </Text>
        </TownSearch>
      </Sheet>
    </>
  );
}
