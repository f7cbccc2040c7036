import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sampleEvent} from '../../../dev/samples.mjs';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';

const server = await startTestServer();

const badgeOf = async (person, category) =>
  (await person.get('/api/badges')).items.find(
    badge => badge.category === category,
  );

const idsUpTo = count => Array.from({length: count}, (_, i) => `use-${i}`);
const sendUses = (person, ids) => person.post('/api/badges/tool-uses', {ids});

test('a new account has eight categories to start on', async () => {
  const {items} = await (await server.signUp('Ada')).get('/api/badges');
  assert.deepEqual(
    items.map(({count, tier, nextTier}) => [count, tier, nextTier]),
    Array(8).fill([0, null, 'bronze']),
  );
});

test('acceptance check 10: a first hosted event earns bronze when it completes', async () => {
  const [ada, ben] = await signUpAll(server, ['Ada', 'Ben']);
  const event = await ada.post('/api/events', sampleEvent());
  await ben.put(`/api/events/${event.id}/registration`);
  await shiftEvent(server.db, event.id, 'start');
  assert.equal((await badgeOf(ada, 'hosting')).tier, null);

  await shiftEvent(server.db, event.id, 'end');

  assert.deepEqual((await ben.get(`/api/players/${ada.id}`)).badges, [
    {category: 'hosting', tier: 'bronze'},
  ]);
  assert.deepEqual(await noticesOf(ada, 'badge'), ['Hosting: Bronze']);
  assert.deepEqual(await noticesOf(ben, 'badge'), ['Attending: Bronze']);
});

test('tiers come at 1, 5, 20 and 50, and counting stops there', async () => {
  const ada = await server.signUp('Ada');
  const steps = {
    1: 'bronze',
    4: 'bronze',
    5: 'silver',
    19: 'silver',
    20: 'gold',
    49: 'gold',
    50: 'platinum',
  };
  for (const [count, tier] of Object.entries(steps)) {
    await sendUses(ada, idsUpTo(count));
    assert.equal((await badgeOf(ada, 'toolbox')).tier, tier);
  }
  await sendUses(ada, ['one more']);

  const {count, nextTier, earnedAt} = await badgeOf(ada, 'toolbox');
  assert.deepEqual(
    [count, nextTier, Object.keys(earnedAt).length],
    [50, null, 4],
  );
  assert.equal((await noticesOf(ada, 'badge')).length, 4);
});

test('passing several tiers at once is one notice', async () => {
  const ada = await server.signUp('Ada');
  await sendUses(ada, idsUpTo(25));
  assert.deepEqual(await noticesOf(ada, 'badge'), ['Toolbox: Gold']);
});

test('simultaneous and repeated actions each count once', async () => {
  const ada = await server.signUp('Ada');
  await Promise.all(
    [...idsUpTo(8), ...idsUpTo(8)].map(id => sendUses(ada, [id, id])),
  );
  assert.equal((await badgeOf(ada, 'toolbox')).count, 8);
  assert.deepEqual(await noticesOf(ada, 'badge'), [
    'Toolbox: Silver',
    'Toolbox: Bronze',
  ]);
});

test('removing a game takes nothing back, and adding it again earns nothing', async () => {
  const ada = await server.signUp('Ada');
  for (const method of ['put', 'delete', 'put']) {
    await ada[method]('/api/collection/13');
    const {count, tier} = await badgeOf(ada, 'collecting');
    assert.deepEqual([count, tier], [1, 'bronze']);
  }
});

test('tool uses that are not a short list of ids are refused', async () => {
  const ada = await server.signUp('Ada');
  for (const ids of [undefined, 'use', [7], [null], ['a\0'], idsUpTo(51)])
    await assert.rejects(sendUses(ada, ids), {status: 400});
});
