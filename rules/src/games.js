import {object} from 'yup';
import {integer, text} from './fields.js';
import {foldText} from './text.js';

export const MAX_GAME_ID = 999_999_999;
export const LONGEST_GAME_SEARCH = 100;

export const gameId = integer('Game', {min: 1, max: MAX_GAME_ID});

export const gameSearchSchema = object({
  q: text('Search', {max: LONGEST_GAME_SEARCH}),
});

/**
 * Returns a function from typed text to the games whose names hold each of its
 * words. The names are folded once, not on every keystroke.
 */
export function createNameFilter(games) {
  let names;
  return typed => {
    const words = foldText(typed).split(' ').filter(Boolean);
    if (words.length === 0) return games;
    names ??= games.map(game => foldText(game.name));
    return games.filter((_, i) => words.every(word => names[i].includes(word)));
  };
}
