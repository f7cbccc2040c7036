import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import {useServices} from '../../../context/ServicesContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {
  isUnderWay,
  selectTurns,
  turnOrderChanged,
  turnPassed,
  turnsReset,
  turnsRestored,
} from '../../../store/toolbox/turnTracker';
import NamePlate from '../NamePlate';
import {offerUndo} from '../offerUndo';
import PlayerToken from '../PlayerToken';
import SortablePlayers, {MoveButtons} from '../SortablePlayers';
import {nameOf} from '../wording';
import GameScreen from './GameScreen';
import RosterChange from './RosterChange';
import RosterLink from './RosterLink';
import {useGamePlayers} from './useGamePlayers';
import {useSitting} from './useSitting';

export default function TurnTracker() {
  const {haptics} = useServices();
  const game = useSelector(selectTurns);
  const players = useGamePlayers(game);
  const dispatch = useDispatch();
  const play = useSitting();
  const current = players[game.seat];
  useAnnouncement(`${nameOf(current)} to play`);
  const onReorder = order => dispatch(turnOrderChanged(order));

  function pass(by) {
    play(turnPassed({players, by}));
    haptics.tap();
  }

  function reset() {
    dispatch(turnsReset());
    offerUndo('Back to the first turn.', () => dispatch(turnsRestored(game)));
  }

  return (
    <GameScreen
      title="Turn tracker"
      canReset={Boolean(game.players)}
      onReset={reset}
      headerContent={
        <NamePlate
          accessible
          testID="current-turn"

          player={current}
          caption={`to play · round ${game.round}`}
        />
      }
      previous={{disabled: !isUnderWay(game), onPress: () => pass(-1)}}
      next={{title: 'Next', onPress: () => pass(1)}}>
      <SortablePlayers
        players={players}
        markedId={current.id}
        onReorder={onReorder}
        header={<RosterChange players={players} onAdopt={onReorder} />}
        renderRow={player => (
          <>
            <ListRow
              bare
              leading={<PlayerToken player={player} />}
              title={nameOf(player)}
              style={styles.name}
            />
            <MoveButtons {...{players, player, onReorder}} />
          </>
        )}
        footer={<RosterLink players={players} />}
      />
    </GameScreen>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
});
