import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../src/platform/database.js';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {act, formGroup, rosterOf} from './support.js';

const server = await startTestServer();
const meet = () => signUpAll(server, ['Ada', 'Bo', 'Cy'], {tier: 'basic'});
const join = (person, {inviteCode}) =>
  person.post('/api/groups/join', {inviteCode});

test('an invite admits at once, and a new link kills the old one', async () => {
  const [ada, bo, cy] = await meet();
  const group = await formGroup(ada);
  assert.match(group.inviteCode, /^\w{10}$/);
  assert.equal((await join(bo, group)).status, 'active');
  assert.equal((await bo.get(group.path)).inviteCode, undefined);
  await assert.rejects(bo.post(`${group.path}/invite-code`), {status: 403});

  const fresh = await ada.post(`${group.path}/invite-code`);
  await assert.rejects(join(cy, group), {status: 404});
  assert.equal((await join(cy, fresh)).status, 'active');
  assert.deepEqual(await rosterOf(cy, group), [
    'Ada: owner',
    'Bo: member',
    'Cy: member',
  ]);
});

test('a code works as typed or pasted, and a repeat changes nothing', async () => {
  const [ada, bo] = await meet();
  const group = await formGroup(ada);
  const spaced = ` ${group.inviteCode.toLowerCase().replace(/.{5}/, '$& ')} `;
  await Promise.all(
    [spaced, `Join us!\n${group.inviteUrl}?from=chat`].map(inviteCode =>
      join(bo, {inviteCode}),
    ),
  );
  assert.equal((await join(ada, group)).role, 'owner');
  assert.deepEqual(await noticesOf(ada, 'group'), ['Bo joined.']);
});

test('an invite-only group does not exist for a stranger', async () => {
  const [ada, bo] = await meet();
  const {path} = await formGroup(ada);
  for (const part of ['', '/members', '/events', '/recurrences'])
    await assert.rejects(bo.get(path + part), {status: 404});
  await assert.rejects(bo.put(`${path}/membership`), {status: 404});
  await assert.rejects(bo.patch(path, {name: 'Mine'}), {status: 404});
  await assert.rejects(bo.delete(path), {status: 404});
});

test('an open group shows a stranger its summary, and admits them', async () => {
  const [ada, bo] = await meet();
  const {path} = await formGroup(ada, [], {joinPolicy: 'open'});
  const {myStatus, memberCount, inviteCode} = await bo.get(path);
  assert.deepEqual([myStatus, memberCount, inviteCode], [null, 1, undefined]);
  await assert.rejects(bo.get(`${path}/members`), {status: 404});
  assert.equal((await bo.put(`${path}/membership`)).status, 'active');
});

test('a request group makes everyone wait for an admin, link or not', async () => {
  const [ada, bo, cy] = await meet();
  const group = await formGroup(ada, [], {joinPolicy: 'request'});
  assert.equal((await join(bo, group)).status, 'pending');
  assert.equal((await cy.put(`${group.path}/membership`)).status, 'pending');
  await assert.rejects(rosterOf(bo, group), {status: 404});
  assert.equal((await ada.get(group.path)).requestCount, 2);
  assert.deepEqual(await noticesOf(ada, 'group'), [
    'Cy asked to join.',
    'Bo asked to join.',
  ]);

  await act(ada, group, 'approve', bo);
  await assert.rejects(rosterOf(bo, group, 'pending'), {status: 403});
  await assert.rejects(act(bo, group, 'approve', cy), {status: 403});
  await assert.rejects(act(ada, group, 'decline', bo), {
    code: 'member_changed',
  });
  await act(ada, group, 'decline', cy);

  assert.equal((await join(bo, group)).status, 'active');
  assert.deepEqual(await noticesOf(bo, 'group'), [
    'Your request to join was approved.',
  ]);
  assert.deepEqual(await noticesOf(cy, 'group'), [
    'Your request to join was declined.',
  ]);
});

test('opening a group lets in those who still wait', async () => {
  const [ada, bo, cy] = await meet();
  const group = await formGroup(ada, [bo, cy], {joinPolicy: 'request'});
  await cy.delete(`${group.path}/membership`);
  await ada.patch(group.path, {joinPolicy: 'open'});
  assert.deepEqual(await rosterOf(ada, group), ['Ada: owner', 'Bo: member']);
});

test('closing a group does not let those who wait walk in', async () => {
  const [ada, bo] = await meet();
  const group = await formGroup(ada, [bo], {joinPolicy: 'request'});
  await ada.patch(group.path, {joinPolicy: 'invite'});
  assert.equal((await bo.put(`${group.path}/membership`)).status, 'pending');
});

test('the community badge counts distinct groups and distinct people', async () => {
  const [ada, bo] = await meet();
  const first = await formGroup(ada, [bo]);
  await bo.delete(`${first.path}/membership`);
  await join(bo, first);
  await formGroup(ada, [bo]);
  await formGroup(ada, [bo], {joinPolicy: 'request'});

  const progressOf = ({id}) =>
    server.db.one(
      sql`SELECT count FROM badge_progress WHERE user_id = ${id} AND category = 'community'`,
    );
  assert.deepEqual(
    [await progressOf(ada), await progressOf(bo)],
    [{count: 1}, {count: 2}],
  );
});

test('the link page keeps text as text, names nobody and dies with its link', async () => {
  const ada = await server.signUp('Adalind');
  const group = await formGroup(ada, [], {name: '<b>Dice</b> & Co'});
  const page = await server.visitor.get(`/g/${group.inviteCode}`);
  assert.match(page, /&lt;b&gt;Dice&lt;\/b&gt; &amp; Co/);
  assert.ok(page.includes(`href="tablemoot://g/${group.inviteCode}"`));
  assert.doesNotMatch(page, /<b>Dice|Adalind/);

  await ada.post(`${group.path}/invite-code`);
  const {status, body} = await server.visitor.send(
    'GET',
    `/g/${group.inviteCode}`,
  );
  assert.equal(status, 404);
  assert.match(body, /This invite does not work/);
});
