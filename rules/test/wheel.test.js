import assert from 'node:assert/strict';
import {test} from 'node:test';
import {planSpin, segmentAt} from '../src/wheel.js';

const SHOWS = [0, -45, 1234.5].flatMap(from =>
  [90, 1100, -700, 50_000].flatMap(velocity =>
    [0, 0.5, 1].map(landing => ({from, velocity, landing})),
  ),
);

test('for 2 to 20 players and every winner, any flick leaves the pointer well inside the winner', () => {
  for (let count = 2; count <= 20; count++) {
    const width = 360 / count;
    for (let winner = 0; winner < count; winner++) {
      for (const show of SHOWS) {
        const {to} = planSpin({winner, count, ...show});
        const middle = (((winner + 0.5) * width + to) * Math.PI) / 180;
        const offTop = (Math.acos(Math.cos(middle)) * 180) / Math.PI;
        assert.ok(offTop < width * 0.36, `${winner} of ${count}`);
        assert.equal(segmentAt(to, count), winner);
      }
    }
  }
});

test('a harder flick turns further and for longer, the way it was flicked', () => {
  const [soft, hard, backwards] = [100, 2400, -2400].map(velocity =>
    planSpin({from: 0, winner: 1, count: 4, landing: 0.5, velocity}),
  );
  assert.ok(soft.to >= 720 && hard.to > soft.to && backwards.to < -720);
  assert.ok(hard.duration > soft.duration);
});
