import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import {useDispatch, useSelector} from 'react-redux';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import {showToast} from '../../../components/Toast';
import {
  selectPlaying,
  selectRoster,
  takingTurnsSet,
} from '../../../store/toolbox/roster';
import {TAKE_TURNS_RULE} from '../wording';

export default function RosterBar({disabled}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {takesTurns} = useSelector(selectRoster);
  const playing = useSelector(selectPlaying);

  function toggleTakingTurns() {
    dispatch(takingTurnsSet(!takesTurns));
    if (!takesTurns) showToast(TAKE_TURNS_RULE);
  }

  return (
    <Row>
      <Chip
        icon={UserGroupIcon}
        text={`Edit ${playing.length} players`}
        disabled={disabled}
        onPress={() => navigation.navigate('ToolboxRoster')}
        style={styles.chip}
      />
      <Chip
        role="switch"
        icon={ArrowPathIcon}
        text="Take turns"
        accessibilityHint={TAKE_TURNS_RULE}
        selected={takesTurns}
        disabled={disabled}
        onPress={toggleTakingTurns}
        style={styles.chip}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {flexGrow: 1, flexShrink: 1},
});
