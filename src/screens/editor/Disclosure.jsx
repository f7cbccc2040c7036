import {useState} from 'react';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import ChevronUpIcon from 'react-native-heroicons/outline/ChevronUpIcon';
import ListRow from '../../components/ListRow';
import {useSurface} from '../../context/SurfaceContext';
import {joinFacts} from '../../utils/wording';

/** Settings that few hosts change, folded under a `summary` of them. An error unfolds them. */
export default function Disclosure({title, summary, hasError, children}) {
  const [isOpen, setOpen] = useState(false);
  if (hasError && !isOpen) setOpen(true);
  const Chevron = isOpen ? ChevronUpIcon : ChevronDownIcon;
  return (
    <>
      <ListRow
        bare
        title={title}
        subtitle={joinFacts(...summary)}
        aria-expanded={isOpen}
        trailing={<Chevron size={20} color={useSurface().quiet} />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
}
