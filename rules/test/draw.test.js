import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  dealTeams,
  drawIndex,
  drawOne,
  drawOrder,
  shuffle,
} from '../src/draw.js';

const PLAYERS = ['a', 'b', 'c', 'd'];

function sourceOf(...values) {
  return () => {
    assert.ok(values.length > 0, 'drew more numbers than expected');
    return values.shift();
  };
}

/** Every list that takes one number below each of `counts`. */
const sequencesBelow = (...counts) =>
  counts.reduce(
    (sequences, count) =>
      sequences.flatMap(sequence =>
        Array.from({length: count}, (_, value) => [...sequence, value]),
      ),
    [[]],
  );

test('every draw sequence for four players gives each of the 24 orders exactly once', () => {
  for (const draw of [
    source => shuffle(PLAYERS, source),
    source => drawOrder(PLAYERS, PLAYERS, source),
  ]) {
    const orders = sequencesBelow(4, 3, 2).map(sequence =>
      draw(sourceOf(...sequence)),
    );
    assert.equal(orders.length, 24);
    assert.equal(new Set(orders.map(String)).size, 24);
    for (const order of orders) assert.deepEqual([...order].sort(), PLAYERS);
  }
});

test('the first and the last can both win', () => {
  assert.equal(drawOne(PLAYERS, sourceOf(0)), 'a');
  assert.equal(drawOne(PLAYERS, sourceOf(2 ** 32 - 1)), 'd');
});

test('for 2 to 20 players, the values that would bias a draw are thrown away, and no others', () => {
  for (let count = 2; count <= 20; count++) {
    const usable = Math.floor(2 ** 32 / count) * count;
    assert.equal(drawIndex(count, sourceOf(usable - 1)), count - 1);
    for (let value = usable; value < 2 ** 32; value++)
      assert.equal(drawIndex(count, sourceOf(value, count - 1)), count - 1);
  }
});

test('a draw from nothing is refused', () => {
  assert.throws(() => drawOne([], sourceOf(0)), RangeError);
});

test('an order starts with an allowed starter, and anyone may come second', () => {
  const orders = sequencesBelow(2, 3, 2).map(sequence =>
    drawOrder(PLAYERS, ['b', 'd'], sourceOf(...sequence)).join(''),
  );
  assert.equal(new Set(orders).size, 12);
  assert.ok(orders.every(order => /^[bd]/.test(order)));
});

test('teams are even and hold everyone once', () => {
  const sizes = (players, count) => {
    const people = Array.from({length: players}, (_, index) => index);
    const teams = dealTeams(people, count);
    assert.deepEqual(new Set(teams.flat()), new Set(people));
    return teams.map(team => team.length);
  };
  assert.deepEqual(sizes(6, 2), [3, 3]);
  assert.deepEqual(sizes(7, 3), [3, 2, 2]);
  assert.deepEqual(sizes(2, 2), [1, 1]);
});
