import {foldText} from './text.js';

export const MIN_PLAYERS = 2;
export const MAX_PLAYERS = 20;
export const MAX_NAME_LENGTH = 30;

export const tidyName = name =>
  Array.from(name.normalize('NFC').replace(/\s+/g, ' ').trim())
    .slice(0, MAX_NAME_LENGTH)
    .join('');

export const nameKey = name => foldText(name) || name;

/** The names in "Ada, Bo; Cy", or in a pasted list. */
export const splitNames = typed =>
  typed
    .split(/[,;\n，、]/)
    .map(tidyName)
    .filter(Boolean);

/** Tells namesakes apart: the second Sam becomes "Sam 2". */
export function distinctNames(names, taken = []) {
  const used = new Set(taken.map(nameKey));
  return names.map(name => {
    let distinct = name;
    for (let copy = 2; used.has(nameKey(distinct)); copy++)
      distinct = `${name} ${copy}`;
    used.add(nameKey(distinct));
    return distinct;
  });
}

/** The same seating, counted from `first`. */
export function startingFrom(players, first) {
  const seat = players.indexOf(first);
  return [...players.slice(seat), ...players.slice(0, seat)];
}

/** Points on a screen, in the order of the people who sit around it. */
export function clockwise(points) {
  const mean = axis =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const centre = {x: mean('x'), y: mean('y')};
  const bearing = ({x, y}) => Math.atan2(y - centre.y, x - centre.x);
  return [...points].sort((a, b) => bearing(a) - bearing(b));
}

/** Who may start when taking turns: everyone again, once all have started. */
export function yetToStart(players, startedIds) {
  const waiting = players.filter(({id}) => !startedIds.includes(id));
  return waiting.length > 0 ? waiting : players;
}

/** `startedIds` once `starterId` has started a game among `players`. */
export function afterStart(startedIds, players, starterId) {
  const isNewCycle = startedIds.includes(starterId);
  const isAway = id => !players.some(player => player.id === id);
  return [...(isNewCycle ? startedIds.filter(isAway) : startedIds), starterId];
}
