import {formatZone} from '@tablemoot/rules/placeWording';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import TownField from './TownField';

export default function TimezoneField({value, onChange, error}) {
  return (
    <TownField
      label="Time zone"
      hint="The start and end are in this zone."
      icon={GlobeAltIcon}
      placeholder="That of the place"
      prompt="Choose any town that keeps the same time as the place."
      text={value && formatZone(value)}
      error={error}
      onChoose={town => onChange(town.timezone)}
    />
  );
}
