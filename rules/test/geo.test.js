import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {distanceKm, gridCellCentre} from '../src/geo.js';

const degrees = limit =>
  fc.integer({min: -limit * 1e5, max: limit * 1e5}).map(value => value / 1e5);

test('a grid cell is near its home, and its own centre maps to itself', () => {
  fc.assert(
    fc.property(fc.record({lat: degrees(80), lon: degrees(179)}), home => {
      const centre = gridCellCentre(home);
      assert.ok(distanceKm(home, centre) < 0.8);
      assert.deepEqual(gridCellCentre(centre), centre);
    }),
    {seed: 1},
  );
});

test('London to Berlin is 931 km', () => {
  assert.equal(
    Math.round(
      distanceKm({lat: 51.5074, lon: -0.1278}, {lat: 52.52, lon: 13.4}),
    ),
    931,
  );
});
