import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../support/testServer.js';
import {formGroup, signUpAll} from './support.js';

const server = await startTestServer();
const owner = await server.signUp('Ada', {tier: 'pro'});

test('an invite admits at once, and a new link kills the old one', async () => {
  const [early, late] = await signUpAll(server, ['Bo', 'Cy']);
  const {inviteCode, path} = await formGroup(owner);
  assert.equal(
    (await early.post('/api/groups/join', {inviteCode})).status,
    'active',
  );
  assert.equal((await early.get(path)).inviteCode, undefined);
  assert.equal((await early.get('/api/me/groups')).items[0].memberCount, 2);

  const fresh = await owner.post(`${path}/invite-code`);
  await assert.rejects(late.post('/api/groups/join', {inviteCode}), {
    status: 404,
  });
  assert.equal((await late.post('/api/groups/join', fresh)).status, 'active');
  assert.equal((await late.get(`${path}/members`)).items.length, 3);
});
