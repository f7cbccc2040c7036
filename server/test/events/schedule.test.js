import assert from 'node:assert/strict';
import {test} from 'node:test';
import {resolveSchedule} from '../../src/events/schedule.js';

const inNewYork = (localStart, localEnd) =>
  resolveSchedule({localStart, localEnd, timezone: 'America/New_York'});

test('a time that the clocks skip is refused with the reason', () => {
  assert.throws(() => inNewYork('2027-03-14T02:30', '2027-03-14T05:00'), {
    status: 400,
    message:
      /02:30 does not exist on Sun 14 Mar, New York time: the clocks go forward/,
  });
});

test('a time that happens twice means the first', () => {
  const {startsAt} = inNewYork('2027-11-07T01:30', '2027-11-07T04:00');
  assert.equal(startsAt.toISOString(), '2027-11-07T05:30:00.000Z');
});

test('19:00 to 00:00 ends the next day', () => {
  const {localEnd, endsAt} = inNewYork('2027-07-10T19:00', '2027-07-10T00:00');
  assert.deepEqual(
    [localEnd, endsAt.toISOString()],
    ['2027-07-11T00:00', '2027-07-11T04:00:00.000Z'],
  );
});
