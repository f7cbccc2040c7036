import assert from 'node:assert/strict';
import {test} from 'node:test';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {act, formGroup, rosterOf} from './support.js';

const server = await startTestServer();
const meet = () => signUpAll(server, ['Ada', 'Bo', 'Cy', 'Di']);
const refusalsOf = async attempts =>
  (await Promise.allSettled(attempts)).flatMap(
    ({reason}) => reason?.code ?? [],
  );

for (const [tier, quota, code] of [
  ['free', 1, 'upgrade_required'],
  ['basic', 5, 'upgrade_required'],
  ['pro', 20, 'limit_reached'],
]) {
  test(`the ${tier} quota of ${quota} holds under simultaneous requests`, async () => {
    const owner = await server.signUp('Ada', {tier});
    const attempts = Array.from({length: quota + 3}, () => formGroup(owner));
    assert.deepEqual(await refusalsOf(attempts), [code, code, code]);
  });
}

test('a retried create is one group, not an upgrade prompt', async () => {
  const [ada] = await meet();
  const create = () =>
    ada.post(
      '/api/groups',
      {name: 'Crew', joinPolicy: 'open'},
      {'idempotency-key': 'once'},
    );
  const [first, second] = await Promise.all([create(), create()]);
  assert.equal(first.id, second.id);
});

test("hand-overs and a create at once share the heir's quota", async () => {
  const [ada, bo, cy] = await meet();
  const groups = [await formGroup(ada, [cy]), await formGroup(bo, [cy])];
  const refusals = await refusalsOf([
    act(ada, groups[0], 'hand-over', cy),
    act(bo, groups[1], 'hand-over', cy),
    formGroup(cy),
  ]);
  assert.equal(refusals.length, 2);
  assert.equal(refusals[0], 'limit_reached');
  const {items} = await cy.get('/api/me/groups');
  assert.equal(items.filter(group => group.myRole === 'owner').length, 1);
});

test('an owner hands over before leaving, which frees their quota', async () => {
  const [ada, bo] = await meet();
  const group = await formGroup(ada, [bo]);
  await assert.rejects(ada.delete(`${group.path}/membership`), {
    code: 'owner_must_hand_over',
  });
  await act(ada, group, 'hand-over', bo);
  assert.deepEqual(await rosterOf(ada, group), ['Bo: owner', 'Ada: admin']);
  await ada.delete(`${group.path}/membership`);
  assert.equal((await formGroup(ada)).myRole, 'owner');
});

test('admins manage members, and only the owner manages admins', async () => {
  const [ada, bo, cy, di] = await meet();
  const group = await formGroup(ada, [bo, cy, di]);
  await assert.rejects(act(bo, group, 'promote', bo), {status: 403});
  await act(ada, group, 'promote', bo);
  await act(bo, group, 'promote', cy);
  for (const [action, target] of [
    ['demote', cy],
    ['ban', cy],
    ['remove', ada],
    ['hand-over', di],
    ['hand-over', bo],
  ])
    await assert.rejects(act(bo, group, action, target), {status: 403});
  await assert.rejects(bo.delete(group.path), {status: 403});
  await assert.rejects(act(ada, group, 'ban', ada), {status: 403});

  await act(bo, group, 'remove', di);
  await act(ada, group, 'demote', bo);
  assert.deepEqual(await rosterOf(ada, group), [
    'Ada: owner',
    'Cy: admin',
    'Bo: member',
  ]);
  assert.deepEqual(await noticesOf(bo, 'group'), [
    'You are no longer an admin.',
    'You are now an admin.',
  ]);
});

test("a deleted owner's group passes to its longest-serving admin, else member, else goes", async () => {
  const [ada, bo, cy, di] = await meet();
  const waiting = await server.signUp('Eve');
  await formGroup(cy);
  const group = await formGroup(ada, [bo, cy, di]);
  await act(ada, group, 'promote', cy);
  await ada.patch(group.path, {joinPolicy: 'request'});
  await waiting.put(`${group.path}/membership`);

  for (const [leaver, heir] of [
    [ada, cy],
    [cy, bo],
    [bo, di],
  ]) {
    await leaver.delete('/api/me');
    const {myRole, ownerId} = await heir.get(group.path);
    assert.deepEqual([myRole, ownerId], ['owner', heir.id]);
    assert.equal(
      (await noticesOf(heir, 'group'))[0],
      'You now own this group.',
    );
  }
  await di.delete('/api/me');
  await assert.rejects(waiting.get(group.path), {status: 404});
});
