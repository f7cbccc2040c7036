// Magic's own table, as [most players, rounds].
const MAGIC_SWISS = [
  [8, 3],
  [32, 5],
  [64, 6],
  [128, 7],
  [Infinity, 8],
];

const untilOneIsUnbeaten = players => Math.ceil(Math.log2(players));
// With an odd number, each player also sits one round out.
const untilAllHaveMet = players => players - 1 + (players % 2);

/** How many rounds a full event needs, or null where it has no rounds. */
export function suggestedRounds({gameSystem, structure, playerLimit: players}) {
  if (structure === 'casual' || !(players >= 2)) return null;
  if (structure === 'round_robin') return untilAllHaveMet(players);
  if (structure === 'swiss' && gameSystem === 'mtg') {
    const [, rounds] = MAGIC_SWISS.find(([most]) => players <= most);
    return Math.min(rounds, untilAllHaveMet(players));
  }
  return untilOneIsUnbeaten(players);
}
