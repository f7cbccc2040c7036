import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pointsRule} from '../src/gameSystems.js';
import {suggestedRounds} from '../src/rounds.js';

const roundsFor = (gameSystem, structure, limits) =>
  limits.map(playerLimit =>
    suggestedRounds({gameSystem, structure, playerLimit}),
  );

test("Magic's Swiss follows its table, short of a rematch", () => {
  assert.deepEqual(
    roundsFor('mtg', 'swiss', [2, 4, 8, 9, 32, 33, 64, 65, 128, 129, 200]),
    [1, 3, 3, 5, 5, 6, 6, 7, 7, 8, 8],
  );
});

test('other Swiss events and knockouts run until one player is unbeaten', () => {
  assert.deepEqual(roundsFor('pokemon', 'swiss', [8, 9, 16, 17]), [3, 4, 4, 5]);
  assert.deepEqual(
    roundsFor('mtg', 'single_elimination', [2, 9, 16]),
    [1, 4, 4],
  );
});

test('a round robin adds a round of byes for an odd number', () => {
  assert.deepEqual(roundsFor('board', 'round_robin', [2, 5, 6]), [1, 5, 5]);
});

test('casual play, and a limit still being typed, have no rounds', () => {
  assert.deepEqual(roundsFor('mtg', 'casual', [8]), [null]);
  assert.deepEqual(roundsFor('mtg', 'swiss', [0, 1]), [null, null]);
});

test('points belong to Warhammer and Genesys', () => {
  assert.equal(pointsRule('warhammer40k', 'Incursion').usual, 1000);
  assert.equal(pointsRule('warhammer40k', 'Strike Force').usual, 2000);
  assert.equal(pointsRule('warhammer40k', 'constructor').usual, null);
  assert.equal(pointsRule('warhammer40k', null).usual, null);
  assert.equal(pointsRule('yugioh', 'Genesys').usual, 100);
  assert.equal(pointsRule('yugioh', 'Advanced'), null);
});
