import assert from 'node:assert/strict';
import {test} from 'node:test';
import {releaseSeats} from '../../src/events/seats.js';
import {sql} from '../../src/platform/database.js';
import {formGroup} from '../groups/support.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {HOME, hostEvent, namesOf, noticesOf, signUpAll} from './support.js';

const server = await startTestServer();
const {db} = server;
const [host, bo, cy] = await signUpAll(server, 'Ada', 'Bo', 'Cy');
const isIn = async event => Boolean(await event.partyOf(bo));

test('leaving a group releases only future seats that depended on it', async () => {
  const {id: groupId, inviteCode} = await formGroup(host, []);
  const inGroup = {groupId, visibility: 'private'};
  const byLink = await hostEvent(host, inGroup, [bo]);
  await bo.post('/api/groups/join', {inviteCode});
  const asMember = await hostEvent(host, inGroup, [bo]);
  const started = await hostEvent(host, inGroup, [bo]);
  const open = await hostEvent(host, {groupId}, [bo]);
  const own = await hostEvent(bo, inGroup);
  await shiftEvent(db, started.id, 'start');

  await db.transaction(tx => releaseSeats(tx, bo.id, {groupId}));
  assert.equal(await isIn(asMember), false);
  assert.deepEqual(await Promise.all([byLink, started, open, own].map(isIn)), [
    true,
    true,
    true,
    true,
  ]);
});

test("seats can be released at one host's events alone", async () => {
  const events = [
    await hostEvent(host, {}, [bo]),
    await hostEvent(cy, {}, [bo]),
  ];
  await db.transaction(tx => releaseSeats(tx, bo.id, {hostId: host.id}));
  assert.deepEqual(await Promise.all(events.map(isIn)), [false, true]);
});

test('a deleted account cancels its events, frees its seats and leaves no name or home', async () => {
  const leaver = await server.signUp('Zebedee');
  const atHome = {
    location: HOME,
    visibility: 'private',
    notes: 'Ring for Zebedee',
  };
  const past = await hostEvent(leaver, atHome, [bo]);
  await shiftEvent(db, past.id, 'end');
  const upcoming = await hostEvent(leaver, atHome, [bo]);
  const joined = await hostEvent(host, {playerLimit: 2}, [leaver, cy]);

  await leaver.delete('/api/me');
  const [finished, cancelled] = await Promise.all(
    [past, upcoming].map(({path}) => bo.get(path)),
  );
  assert.deepEqual(
    [finished.status, finished.goingCount, cancelled.status],
    ['completed', 2, 'cancelled'],
  );
  assert.equal((await noticesOf(bo, upcoming, 'event_cancelled')).length, 1);
  assert.deepEqual(namesOf((await host.get(joined.path)).attendees), [
    'Ada',
    'Cy',
  ]);
  const remains = [
    finished,
    cancelled,
    await host.get('/api/notifications'),
    await db.many(sql`SELECT * FROM locations`),
  ];
  assert.doesNotMatch(
    JSON.stringify(remains),
    /Zebedee|Hidden Lane|attic|45\.531234/,
  );
});
