import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useStore} from 'react-redux';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import {useConfirm} from '../../../context/ConfirmContext';
import {
  hasScores,
  scoringBegun,
  selectScores,
} from '../../../store/toolbox/scoreKeeper';
import {
  isUnderWay,
  selectTurns,
  turnsBegun,
  turnsRestored,
} from '../../../store/toolbox/turnTracker';
import {spacing} from '../../../theme';
import {offerUndo} from '../offerUndo';

/** What follows a draw: hand it to another tool, or draw again. */
export default function ResultActions({result, onAgain}) {
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();

  function trackTurns() {
    const before = selectTurns(store.getState());
    store.dispatch(turnsBegun(result.players));
    if (isUnderWay(before))
      offerUndo('Turns restarted for the new game.', () =>
        store.dispatch(turnsRestored(before)),
      );
    navigation.navigate('TurnTracker');
  }

  async function keepScore() {
    const mayBegin =
      !hasScores(selectScores(store.getState())) ||
      (await confirm({
        title: 'Start a new score sheet?',
        message: 'The scores from the last game will be cleared.',
        confirmLabel: 'New sheet',
        destructive: true,
      }));
    if (!mayBegin) return;
    store.dispatch(scoringBegun(result.players));
    navigation.navigate('ScoreKeeper');
  }

  return (
    <Row>
      <Button
        variant="secondary"
        title="Again"
        onPress={onAgain}
        style={styles.action}
      />
      <Button title="Track turns" onPress={trackTurns} style={styles.action} />
      <Button title="Keep score" onPress={keepScore} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
});
