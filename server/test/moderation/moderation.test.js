import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {sampleEvent} from '../../../dev/samples.mjs';
import {listReports} from '../../src/moderation/reports.js';
import {bodiesOf, enter, historyPath, roomOf} from '../chat/support.js';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

const register = (person, event) =>
  person.put(`/api/events/${event.id}/registration`, {
    invite: event.inviteCode,
  });

/** Ada hosts a private event for two, where Ben has a seat and has spoken. */
async function setTable() {
  const [ada, ben, cy] = await signUpAll(server, ['Ada', 'Ben', 'Cy']);
  const event = await ada.post(
    '/api/events',
    sampleEvent({visibility: 'private', playerLimit: 2, notes: 'Pay me first'}),
  );
  await register(ben, event);
  const room = await roomOf(ben, 'event', event);
  const socket = await enter(await server.connect(ben), room);
  await socket.say('Buy my dice');
  socket.close();
  const readChat = async () => (await ada.get(historyPath(room))).items;
  return {ada, ben, cy, event, readChat};
}

const report = (person, subject, headers) =>
  person.post('/api/reports', {reason: 'spam', ...subject}, headers);

const reportsBy = async person =>
  (await listReports(server.db))
    .filter(({reporter}) => reporter === person.email)
    .map(({author, excerpt}) => [author, excerpt]);

test("a player's page holds nothing private", async () => {
  const ada = await server.signUp('Ada', {homeCity: 'Berlin', pushToken: 'x'});
  const ben = await server.signUp('Ben');
  assert.deepEqual(await ben.get(`/api/players/${ada.id}`), {
    id: ada.id,
    displayName: 'Ada',
    photoId: null,
    collectionPublic: false,
    blocked: false,
    badges: [],
  });
  await assert.rejects(server.visitor.get(`/api/players/${ada.id}`), {
    status: 401,
  });
});

test('a block passes on their seat, keeps them out and hides them, until lifted', async () => {
  const {ada, ben, cy, event, readChat} = await setTable();
  await register(cy, event);
  const elsewhere = await cy.post('/api/events', sampleEvent());
  await register(ben, elsewhere);

  await ada.put(`/api/blocks/${ben.id}`);
  await ada.put(`/api/blocks/${ben.id}`);

  assert.deepEqual((await ada.get('/api/blocks')).items, [
    {id: ben.id, displayName: 'Ben', photoId: null},
  ]);
  assert.equal((await noticesOf(cy, 'promotion')).length, 1);
  assert.equal((await cy.get(`/api/events/${elsewhere.id}`)).goingCount, 2);
  await assert.rejects(register(ben, event), {status: 403});
  assert.deepEqual(await readChat(), []);
  assert.deepEqual(await noticesOf(ada, 'registration'), [
    'Cy joined the waitlist.',
  ]);

  await ada.delete(`/api/blocks/${ben.id}`);

  assert.deepEqual((await ada.get('/api/blocks')).items, []);
  assert.deepEqual(bodiesOf(await readChat()), ['Buy my dice']);
  assert.equal((await register(ben, event)).status, 'waitlist');
});

test('nobody can block themselves or a player who does not exist', async () => {
  const ada = await server.signUp('Ada');
  await assert.rejects(ada.put(`/api/blocks/${ada.id.toUpperCase()}`), {
    status: 400,
  });
  await assert.rejects(ada.put(`/api/blocks/${randomUUID()}`), {status: 404});
});

test('a report needs sight of its subject, and keeps the text as it was', async () => {
  const {ada, ben, cy, event, readChat} = await setTable();
  const [{id: messageId}] = await readChat();
  const message = {type: 'message', id: messageId};
  const privateEvent = {type: 'event', id: event.id};
  await assert.rejects(report(cy, message), {status: 404});
  await assert.rejects(report(cy, privateEvent), {status: 404});
  await assert.rejects(report(ben, message), {status: 400});

  await report(ada, message, {'idempotency-key': 'once'});
  await report(ada, message, {'idempotency-key': 'once'});
  await report(cy, {...privateEvent, invite: event.inviteCode});
  await ada.patch(`/api/events/${event.id}`, {notes: 'All welcome'});

  assert.deepEqual(await reportsBy(ada), [[ben.email, 'Buy my dice']]);
  assert.deepEqual(await reportsBy(cy), [
    [ada.email, 'Thursday tables\nPay me first'],
  ]);
});

test('a malformed report is refused', async () => {
  const [ada, ben] = await signUpAll(server, ['Ada', 'Ben']);
  for (const mistake of [
    {type: 'deck'},
    {id: 7},
    {reason: null},
    {details: 'a\0'},
    {details: 'a'.repeat(1001)},
  ])
    await assert.rejects(
      report(ada, {type: 'player', id: ben.id, ...mistake}),
      {status: 400},
    );
  assert.deepEqual(await reportsBy(ada), []);
});
