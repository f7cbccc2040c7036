import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {drawOne} from '../src/draw.js';
import {
  afterStart,
  clockwise,
  distinctNames,
  splitNames,
  startingFrom,
  yetToStart,
} from '../src/lineup.js';

const playersOf = ids => [...ids].map(id => ({id}));

test('taking turns, each run of four games has four different starters', () => {
  const players = playersOf('abcd');
  fc.assert(
    fc.property(fc.array(fc.nat(), {minLength: 8, maxLength: 8}), values => {
      let started = [];
      const starters = values.map(value => {
        const {id} = drawOne(yetToStart(players, started), () => value);
        started = afterStart(started, players, id);
        return id;
      });
      assert.equal(new Set(starters.slice(0, 4)).size, 4);
      assert.equal(new Set(starters.slice(4)).size, 4);
    }),
    {seed: 1},
  );
});

test('a latecomer has yet to start, and sitting out does not wipe a start', () => {
  assert.deepEqual(yetToStart(playersOf('abc'), ['a', 'b']), playersOf('c'));
  assert.deepEqual(afterStart(['a', 'b', 'c'], playersOf('ab'), 'b'), [
    'c',
    'b',
  ]);
});

test('typed names are split, tidied and cut between characters', () => {
  assert.deepEqual(splitNames(' Ada ,Bo  Jo;\nCy,, '), ['Ada', 'Bo Jo', 'Cy']);
  assert.deepEqual(splitNames('🎲'.repeat(40)), ['🎲'.repeat(30)]);
});

test('namesakes are told apart, whatever their case', () => {
  assert.deepEqual(distinctNames(['Sam', 'sam', '?', '!'], ['Sam 2']), [
    'Sam',
    'sam 3',
    '?',
    '!',
  ]);
});

test('play goes clockwise round the phone from the winner', () => {
  const [top, right, bottom, left] = [
    {x: 5, y: 0},
    {x: 10, y: 5},
    {x: 5, y: 10},
    {x: 0, y: 5},
  ];
  assert.deepEqual(startingFrom(clockwise([left, right, top, bottom]), right), [
    right,
    bottom,
    left,
    top,
  ]);
});
