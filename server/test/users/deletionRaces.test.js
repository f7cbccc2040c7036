import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sampleEvent} from '../../../dev/samples.mjs';
import {lockEvent} from '../../src/events/lock.js';
import {register} from '../../src/events/registration.js';
import features from '../../src/features.js';
import {deleteAccount} from '../../src/users/deleteAccount.js';
import {finishesOrWaits} from '../support/overlap.js';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const {db} = server;

test('a seat asked for from a second phone during a deletion is not left taken', async () => {
  const [ada, ben] = await signUpAll(server, ['Ada', 'Ben']);
  const event = await ben.post('/api/events', sampleEvent());
  let registering;
  const secondPhone = {
    eraseUser() {
      registering = ada.send('PUT', `/api/events/${event.id}/registration`);
      return finishesOrWaits(db, registering);
    },
  };

  await deleteAccount(db, ada.id, [...features, secondPhone]);

  assert.equal((await registering).status, 409);
  assert.equal((await ben.get(`/api/events/${event.id}`)).goingCount, 1);
});

test('a deletion gives way to a player who is registering, and then tells them', async () => {
  const [ada, ben] = await signUpAll(server, ['Ada', 'Ben']);
  const event = await ada.post('/api/events', sampleEvent());
  let deleting;

  await db.transaction(async tx => {
    await lockEvent(tx, event.id, {userId: ben.id});
    deleting = ada.send('DELETE', '/api/me');
    await finishesOrWaits(db, deleting);
    await register(tx, event.id, ben, {});
  });

  assert.equal((await deleting).status, 204);
  assert.equal((await noticesOf(ben, 'event_cancelled')).length, 1);
});

test('deleting twice at once deletes once', async () => {
  const ada = await server.signUp('Ada');
  const replies = await Promise.all(
    [1, 2].map(() => ada.send('DELETE', '/api/me')),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [204, 401]);
});
