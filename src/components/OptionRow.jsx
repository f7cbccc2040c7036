import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ListRow from './ListRow';
import {useSurface} from '../context/SurfaceContext';

/** A row that is one choice among several. */
export default function OptionRow({selected, ...row}) {
  const {accent} = useSurface();
  return (
    <ListRow
      role="radio"
      label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={selected}
      trailing={
        selected && <CheckIcon size={22} color={accent} strokeWidth={2.5} />
      }
      {...row}
    />
  );
}
