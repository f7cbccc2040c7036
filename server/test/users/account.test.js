import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

test('a user can change every field of their own but the tier, email and id', async () => {
  const ada = await server.signUp('Ada');
  const before = await ada.get('/api/me');
  const changes = {
    displayName: 'Ada King',
    homeCity: 'Ockham',
    homeLat: 51.3,
    homeLon: -0.47,
    collectionPublic: true,
    bggUsername: 'countess',
    pushToken: 'this-phone',
    mutedNotices: ['badge'],
  };
  await ada.patch('/api/me', {
    ...changes,
    tier: 'pro',
    email: 'other@example.test',
    id: 'mine',
  });
  assert.deepEqual(await ada.get('/api/me'), {...before, ...changes});
});
