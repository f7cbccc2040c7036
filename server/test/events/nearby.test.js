import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayFromNow, sampleEvent} from '../../../dev/samples.mjs';
import {PINS} from '../support/smallGazetteer.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const [host, seeker] = await Promise.all(
  ['Ada', 'Bo'].map(name => server.signUp(name)),
);
const hostEvent = fields => host.post('/api/events', sampleEvent(fields));
const search = query =>
  seeker.get(`/api/events?${new URLSearchParams({radiusKm: 10, ...query})}`);
const titlesOf = async query =>
  (await search(query)).items.map(event => event.title);
const onDay = days => ({
  localStart: `${dayFromNow(days)}T23:30`,
  localEnd: `${dayFromNow(days)}T01:00`,
});

test('pages run soonest first with no gap or repeat, even through equal starts', async () => {
  const made = [];
  for (let i = 0; i < 45; i++)
    made.push(await hostEvent({location: PINS.Berlin, ...onDay(3 + (i % 2))}));
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await search({...PINS.Berlin, cursor});
    found.push(...page.items);
    cursor = page.nextCursor;
  }
  const keyOf = event => event.startsAt + event.id;
  assert.deepEqual(found.map(keyOf), made.map(keyOf).sort());
  await assert.rejects(search({...PINS.Berlin, cursor: 'nonsense'}), {
    status: 400,
  });
});

test('the radius is a circle, and private events stay out', async () => {
  const {lat, lon} = PINS.London;
  await hostEvent({title: '9 km north', location: {lat: lat + 0.081, lon}});
  await hostEvent({
    title: 'In the corner of the box',
    location: {lat: lat + 0.08, lon: lon + 0.13},
  });
  await hostEvent({
    title: 'Private',
    visibility: 'private',
    location: PINS.London,
  });
  const {items} = await search(PINS.London);
  assert.deepEqual(
    items.map(event => [event.title, event.distanceKm]),
    [['9 km north', 9]],
  );
});

test('a search reaches across the date line', async () => {
  await hostEvent({
    title: 'Taveuni',
    timezone: 'Pacific/Fiji',
    location: {lat: -16.8, lon: -179.98},
  });
  assert.deepEqual(await titlesOf({lat: -16.8, lon: 179.98}), ['Taveuni']);
});

test('filters narrow by system, difficulty, venue day and free seats', async () => {
  const location = PINS.Portland;
  await hostEvent({title: 'Magic', gameSystem: 'mtg', location, ...onDay(3)});
  const full = await hostEvent({
    title: 'Full',
    difficulty: 'advanced',
    playerLimit: 2,
    location,
    ...onDay(4),
  });
  await seeker.put(`/api/events/${full.id}/registration`);

  assert.deepEqual(await titlesOf({...location, gameSystem: 'mtg'}), ['Magic']);
  assert.deepEqual(await titlesOf({...location, difficulty: 'advanced'}), [
    'Full',
  ]);
  assert.deepEqual(await titlesOf({...location, freeSeats: true}), ['Magic']);
  assert.deepEqual(
    await titlesOf({
      ...location,
      fromDate: dayFromNow(4),
      toDate: dayFromNow(4),
    }),
    ['Full'],
  );
});

test('pages keep their order across map squares and over weeks', async () => {
  // Four half-degree squares meet here.
  const corner = {lat: -34, lon: 151};
  const made = [];
  for (let days = 46; days > 1; days--) {
    const location = {
      lat: corner.lat + (days % 2 ? 0.02 : -0.02),
      lon: corner.lon + (days % 3 ? 0.02 : -0.02),
    };
    made.unshift(await hostEvent({location, ...onDay(days)}));
  }
  const first = await search(corner);
  const second = await search({...corner, cursor: first.nextCursor});
  assert.deepEqual(
    [...first.items, ...second.items].map(event => event.id),
    made.slice(0, 40).map(event => event.id),
  );
});
