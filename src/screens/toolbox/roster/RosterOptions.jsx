import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useDispatch, useSelector} from 'react-redux';
import Column from '../../../components/Column';
import ListRow from '../../../components/ListRow';
import SwitchRow from '../../../components/SwitchRow';
import {
  namesOf,
  rosterBroughtBack,
  selectRoster,
  selectStarters,
  takingTurnsSet,
} from '../../../store/toolbox/roster';
import {listNames, TAKE_TURNS_RULE} from '../wording';

export default function RosterOptions({onClearNames}) {
  const dispatch = useDispatch();
  const {players, setAside, takesTurns} = useSelector(selectRoster);
  const starters = useSelector(selectStarters);
  return (
    <Column gap="sm">
      <SwitchRow
        title="Take turns"
        subtitle={
          takesTurns ? `Yet to start: ${listNames(starters)}` : TAKE_TURNS_RULE
        }
        value={takesTurns}
        onChange={value => dispatch(takingTurnsSet(value))}
      />
      {setAside.map((earlier, index) => (
        <ListRow
          key={index}
          icon={ArrowUturnLeftIcon}
          title="Bring back an earlier roster"
          subtitle={listNames(earlier)}
          trailing={null}
          onPress={() => dispatch(rosterBroughtBack(index))}
        />
      ))}
      {namesOf(players).length > 0 && (
        <ListRow
          icon={XMarkIcon}
          title="Clear the names"
          subtitle="Play by number and colour."
          trailing={null}
          onPress={onClearNames}
        />
      )}
    </Column>
  );
}
