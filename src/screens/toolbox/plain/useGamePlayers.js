import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {findPlayer} from '../../../store/toolbox/player';
import {selectPlaying, selectRoster} from '../../../store/toolbox/roster';

// A roster that was cleared or reset must not take a game's names with it.
function latestOf(player, roster) {
  const seat = findPlayer(roster, player.id);
  return seat && (seat.name || !player.name) ? seat : player;
}

/**
 * A game keeps the people it began with, whatever becomes of the roster, but
 * shows their latest names and colours. Before it begins, it is the roster.
 */
export function useGamePlayers({players}) {
  const roster = useSelector(selectRoster).players;
  const playing = useSelector(selectPlaying);
  return useMemo(
    () => players?.map(player => latestOf(player, roster)) ?? playing,
    [players, roster, playing],
  );
}
