import {MAX_PLAYERS, MIN_PLAYERS} from '@tablemoot/rules/lineup';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Chip from '../../../components/Chip';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import {findPlayer} from '../../../store/toolbox/player';
import {
  canLeave,
  playerEdited,
  playersArranged,
  seatAdded,
  selectRoster,
} from '../../../store/toolbox/roster';
import CountStepper from '../CountStepper';
import {offerUndo} from '../offerUndo';
import PlayerToken from '../PlayerToken';
import SortablePlayers from '../SortablePlayers';
import {nameOf} from '../wording';
import NameEntry from './NameEntry';
import PlayerSheet from './PlayerSheet';
import RosterOptions from './RosterOptions';

export default function Roster() {
  const dispatch = useDispatch();
  const {players} = useSelector(selectRoster);
  const [sheet, setSheet] = useState({visible: false});
  const closeSheet = () => setSheet({...sheet, visible: false});

  const arrange = next => dispatch(playersArranged(next));
  const without = player => players.filter(({id}) => id !== player.id);
  function arrangeWithUndo(next, message) {
    arrange(next);
    offerUndo(message, () => arrange(players));
  }

  function remove(player) {
    closeSheet();
    if (player.name)
      arrangeWithUndo(without(player), `Removed ${player.name}.`);
    else arrange(without(player));
  }

  const toggleSittingOut = ({id}) =>
    arrange(
      players.map(player =>
        player.id === id ? {...player, sitsOut: !player.sitsOut} : player,
      ),
    );

  const clearNames = () =>
    arrangeWithUndo(
      players.map((player, color) => ({...player, color, name: ''})),
      'Names cleared.',
    );

  // Fewer players takes a numbered seat before it takes a name.
  const leavers = players.filter(player => canLeave(players, player)).reverse();
  const nextToGo = leavers.find(player => !player.name) ?? leavers[0];

  return (
    <Screen surface="navy" worksOffline title="Players">
      <SortablePlayers
        players={players}
        onReorder={arrange}
        header={
          <>
            <NameEntry players={players} />
            <CountStepper
              noun="players"
              value={players.length}
              min={MIN_PLAYERS}
              max={MAX_PLAYERS}
              onChange={count =>
                count > players.length
                  ? dispatch(seatAdded())
                  : remove(nextToGo)
              }
            />
          </>
        }
        renderRow={player => (
          <>
            <ListRow
              bare
              label={`Edit ${nameOf(player)}`}
              leading={<PlayerToken player={player} />}
              title={nameOf(player)}
              tone={player.sitsOut ? 'quiet' : 'text'}
              trailing={null}
              onPress={() => setSheet({visible: true, player})}
              style={styles.name}
            />
            <Chip
              role="checkbox"
              text="Sit out"
              label={`Sit out ${nameOf(player)}`}
              selected={player.sitsOut}
              disabled={!canLeave(players, player)}
              onPress={() => toggleSittingOut(player)}
            />
          </>
        )}
        footer={<RosterOptions onClearNames={clearNames} />}
      />
      <PlayerSheet
        visible={sheet.visible}
        // A removed player stays on the sheet while it slides away.
        player={findPlayer(players, sheet.player?.id) ?? sheet.player}
        players={players}
        onClose={closeSheet}
        onReorder={arrange}
        onRemove={remove}
        onEdit={edited => dispatch(playerEdited(edited))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
});
