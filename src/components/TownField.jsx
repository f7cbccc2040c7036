import {useState} from 'react';
import PickerField from './PickerField';
import Sheet from './Sheet';
import Text from './Text';
import TownSearch from './TownSearch';

/** A field that opens a town search, which shows `prompt` until something is typed. */
export default function TownField({prompt, onChoose, ...field}) {
  const [isSearching, setSearching] = useState(false);

  function choose(town) {
    setSearching(false);
    onChoose(town);
  }

  return (
    <>
      <PickerField {...field} onPress={() => setSearching(true)} />
      <Sheet
        tall
        surface="navy"
        title={field.label}
        visible={isSearching}
        onClose={() => setSearching(false)}>
        <TownSearch onChoose={choose}>
          <Text tone="quiet">{prompt}</Text>
        </TownSearch>
      </Sheet>
    </>
  );
}
