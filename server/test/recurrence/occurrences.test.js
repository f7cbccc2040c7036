import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {resolveSchedule} from '../../src/events/schedule.js';
import {nightsAhead} from '../../src/recurrence/occurrences.js';

const WEDNESDAYS = {
  rule: 'weekly',
  weekday: 3,
  time: '19:00',
  durationMinutes: 180,
  timezone: 'America/New_York',
};
const nights = (changes, now) =>
  nightsAhead({...WEDNESDAYS, ...changes}, new Date(now));
const pluck = (list, key) =>
  list.map(night => night[key].toJSON?.() ?? night[key]);

test('Wednesdays at 19:00 in New York keep their wall clock when the clocks change', () => {
  assert.deepEqual(pluck(nights({}, '2027-03-08T12:00Z'), 'startsAt'), [
    '2027-03-11T00:00:00.000Z',
    '2027-03-17T23:00:00.000Z',
    '2027-03-24T23:00:00.000Z',
    '2027-03-31T23:00:00.000Z',
  ]);
});

test('in January 2027 the fourth Saturday is the 23rd and the last is the 30th', () => {
  const saturday = (weekOfMonth, now) =>
    pluck(
      nights({rule: 'monthly_weekday', weekday: 6, weekOfMonth}, now),
      'localDate',
    );
  assert.deepEqual(saturday(4, '2027-01-10T12:00Z'), ['2027-01-23']);
  assert.deepEqual(saturday(5, '2027-01-10T12:00Z'), ['2027-01-30']);
  // February has four Saturdays, so its fourth is also its last.
  assert.deepEqual(saturday(4, '2027-02-10T12:00Z'), ['2027-02-27']);
  assert.deepEqual(saturday(5, '2027-02-10T12:00Z'), ['2027-02-27']);
});

test("tonight counts until it starts, by the venue's date", () => {
  const lateNights = now => nights({time: '21:00'}, now);
  assert.equal(lateNights('2027-01-14T01:59Z')[0].localDate, '2027-01-13');
  assert.equal(lateNights('2027-01-14T02:00Z')[0].localDate, '2027-01-20');
});

test('a start or end that the clocks skip moves forward on that night only', () => {
  assert.deepEqual(
    pluck(
      nights({weekday: 0, time: '02:30'}, '2027-03-01T12:00Z'),
      'localStart',
    ),
    [
      '2027-03-07T02:30',
      '2027-03-14T03:30',
      '2027-03-21T02:30',
      '2027-03-28T02:30',
    ],
  );
  assert.deepEqual(
    pluck(nights({weekday: 6, time: '23:00'}, '2027-03-01T12:00Z'), 'localEnd'),
    [
      '2027-03-07T02:00',
      '2027-03-14T03:00',
      '2027-03-21T02:00',
      '2027-03-28T02:00',
    ],
  );
});

test('every night around a clock change is one that an event accepts', () => {
  const recurrences = fc.record({
    weekday: fc.constantFrom(5, 6, 0),
    time: fc.constantFrom(
      '23:30',
      '00:00',
      '00:30',
      '01:00',
      '01:45',
      '02:00',
      '02:30',
    ),
    durationMinutes: fc.constantFrom(15, 30, 60, 90, 180, 1440),
    timezone: fc.constantFrom(
      'America/New_York',
      'America/Santiago',
      'Africa/Cairo',
      'Australia/Lord_Howe',
      'Europe/London',
    ),
  });
  const days = fc.constantFrom(
    '03-10',
    '04-02',
    '04-20',
    '09-01',
    '09-25',
    '10-20',
  );
  fc.assert(
    fc.property(recurrences, days, (recurrence, day) => {
      const made = nights(recurrence, `2027-${day}T12:00Z`);
      assert.equal(made.length, 4);
      for (const night of made) {
        const {startsAt, endsAt} = resolveSchedule({
          ...night,
          timezone: recurrence.timezone,
        });
        assert.deepEqual(startsAt, night.startsAt);
        assert.ok(endsAt > startsAt);
      }
    }),
    {seed: 6, numRuns: 200},
  );
});
