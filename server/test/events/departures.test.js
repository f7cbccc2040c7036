import assert from 'node:assert/strict';
import {test} from 'node:test';
import {register} from '../../src/events/registration.js';
import {
  releaseGroupSeats,
  releaseSeatsWithHost,
} from '../../src/events/release.js';
import {sql} from '../../src/platform/database.js';
import {formGroup} from '../groups/support.js';
import {overlap} from '../support/overlap.js';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {HOME, hostEvent, namesOf} from './support.js';

const server = await startTestServer();
const {db} = server;
const [host, bo, cy] = await signUpAll(server, ['Ada', 'Bo', 'Cy']);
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

  await db.transaction(tx => releaseGroupSeats(tx, bo.id, groupId));
  assert.equal(await isIn(asMember), false);
  assert.deepEqual(await Promise.all([byLink, started, open, own].map(isIn)), [
    true,
    true,
    true,
    true,
  ]);
});

test('leaving a private event can be repeated, and takes the invite as registering does', async () => {
  const event = await hostEvent(host, {visibility: 'private'}, [bo]);
  const left = await bo.delete(event.seat);
  assert.deepEqual(await bo.delete(event.seat), left);
  await assert.rejects(cy.delete(event.seat), {status: 404});
  assert.deepEqual(
    await cy.delete(event.seat, {invite: event.inviteCode}),
    left,
  );
});

test("seats can be released at one host's events alone", async () => {
  const events = [
    await hostEvent(host, {}, [bo]),
    await hostEvent(cy, {}, [bo]),
  ];
  await db.transaction(tx => releaseSeatsWithHost(tx, bo.id, host.id));
  assert.deepEqual(await Promise.all(events.map(isIn)), [false, true]);
});

test('a seat taken at the moment of a block is released, and its player told', async () => {
  const wary = await server.signUp('Wary');
  const event = await hostEvent(wary);
  await overlap(
    db,
    tx => register(tx, event.id, bo, {}),
    () => wary.put(`/api/blocks/${bo.id}`),
  );
  assert.equal(await isIn(event), false);
  assert.deepEqual(await noticesOf(bo, 'seat_update', event), [
    'The host removed you from this event.',
  ]);
});

test('the host is prompted for the address when a former member is promoted', async () => {
  const owner = await server.signUp('Owner');
  const group = await formGroup(owner, [bo]);
  const event = await hostEvent(
    owner,
    {groupId: group.id, location: {kind: 'home'}, playerLimit: 2},
    [cy, bo],
  );
  await bo.delete(`${group.path}/membership`);
  await owner.patch(event.path, {playerLimit: 3});
  const [latest] = await noticesOf(owner, 'registration', event);
  assert.match(latest, /moved off the waitlist. Share your address/);
});

test("a deleted host's coming event keeps its title, unless that gives the host away", async () => {
  const leaver = await server.signUp('Zoë Al');
  const titles = ['Casual Catan', "ZOE's birthday", 'Azul at 77 Hidden Lane'];
  const events = await Promise.all(
    titles.map(title => hostEvent(leaver, {title, location: HOME}, [bo])),
  );
  await leaver.delete('/api/me');
  assert.deepEqual(
    await Promise.all(events.map(async ({path}) => (await bo.get(path)).title)),
    ['Casual Catan', 'Game night', 'Game night'],
  );
});

test("an earlier cancellation outlives its host's account, without their words", async () => {
  const leaver = await server.signUp('Yorick');
  const event = await hostEvent(leaver, {title: "Yorick's night"}, [bo]);
  await leaver.post(`${event.path}/cancel`, {reason: 'Yorick is ill'});
  await leaver.delete('/api/me');
  const [notice] = (await bo.get('/api/notifications')).items;
  assert.equal(notice.title, 'Cancelled: Game night');
  assert.match(notice.body, /^The event on .* is off\.$/);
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
  assert.equal((await noticesOf(bo, 'event_cancelled', upcoming)).length, 1);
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
