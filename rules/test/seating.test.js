import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seatsOf} from '../src/events.js';
import {seatAtTablesOf, seatEvenly} from '../src/seating.js';

const partiesOf = (...sizes) => sizes.map(size => ({guests: size - 1}));
const sizesOf = plan => plan.map(parties => seatsOf(...parties));

test('lone players fill the fewest tables, which differ by at most one', () => {
  for (let players = 1; players <= 60; players++) {
    for (let size = 2; size <= 8; size++) {
      const sizes = sizesOf(
        seatAtTablesOf(partiesOf(...Array(players).fill(1)), size),
      );
      assert.equal(sizes.length, Math.ceil(players / size));
      assert.ok(Math.max(...sizes) - Math.min(...sizes) <= 1);
    }
  }
});

test('a party sits whole, even when that takes another table', () => {
  assert.deepEqual(sizesOf(seatAtTablesOf(partiesOf(3, 3, 2), 4)), [3, 3, 2]);
  assert.equal(seatAtTablesOf(partiesOf(3), 2), null);
});

test('parties are packed when spreading them leaves no room', () => {
  assert.deepEqual(
    sizesOf(seatEvenly(partiesOf(3, 3, 2, 2, 2), [6, 6])),
    [6, 6],
  );
});

test('tables of different sizes are each kept within their limit', () => {
  assert.deepEqual(
    sizesOf(seatEvenly(partiesOf(1, 1, 1, 1, 1, 1), [2, 6])),
    [2, 4],
  );
  assert.equal(seatEvenly(partiesOf(1, 1, 1), [2]), null);
});
