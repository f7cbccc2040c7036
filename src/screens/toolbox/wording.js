import {dealTeams} from '@tablemoot/rules/draw';
import {playerColors} from '../../themeToolbox';

export const TAKE_TURNS_RULE =
  'Nobody starts twice until everyone has started once.';

export const numberOf = player => player.color + 1;
export const paintOf = player => playerColors[player.color];
export const nameOf = player => player.name || `Player ${numberOf(player)}`;

export function listNames(players) {
  const names = players.map(nameOf);
  const last = names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

/** "1st" for place 0. A table has 20 places at most, so there is no "21st". */
export const ordinal = place =>
  `${place + 1}${['st', 'nd', 'rd'][place] ?? 'th'}`;

export const teamLetter = team => String.fromCharCode(65 + team);

/** A draw in two parts, for a large line and a small one. */
export function headlineOf({kind, count, players}) {
  const field = `from ${players.length} players`;
  if (kind === 'teams') return [`${count} teams`, field];
  if (kind === 'several') return [`${count} chosen`, field];
  return [nameOf(players[0]), 'goes first'];
}

/** The whole of a draw in words, for the history and for screen readers. */
export function describeDraw({kind, count, players}) {
  if (kind === 'teams')
    return dealTeams(players, count)
      .map((team, index) => `Team ${teamLetter(index)}: ${listNames(team)}`)
      .join('\n');
  if (kind === 'several')
    return `${listNames(players.slice(0, count))} are chosen`;
  const first = `${nameOf(players[0])} goes first`;
  return kind === 'order'
    ? `${first}, then ${listNames(players.slice(1))}`
    : first;
}
