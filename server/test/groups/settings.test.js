import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {formGroup} from './support.js';

const server = await startTestServer();
const [ada, bo] = await signUpAll(server, ['Ada', 'Bo'], {tier: 'pro'});
const numbered = (count, word) =>
  Array.from({length: count}, (_, i) => `${word} ${10 + i}`);

async function everyItem(person, path) {
  const first = await person.get(path);
  const second = await person.get(`${path}&cursor=${first.nextCursor}`);
  assert.equal(second.nextCursor, null);
  return [...first.items, ...second.items];
}

test('search ignores case, accents and word order, and hides invite-only groups', async () => {
  await formGroup(ada, [], {
    name: 'Café Würfel',
    description: 'Sundays in Köln',
    joinPolicy: 'request',
  });
  const secret = await formGroup(ada, [], {name: 'Secret Cafe'});
  const search = async q =>
    (await bo.get(`/api/groups?q=${encodeURIComponent(q)}`)).items.map(
      group => group.name,
    );

  for (const q of ['cafe', ' WURF  café ', 'koln wurfel', ''])
    assert.deepEqual(await search(q), ['Café Würfel'], q);
  for (const q of ['%', '_', 'cafe berlin'])
    assert.deepEqual(await search(q), [], q);

  await ada.patch(secret.path, {name: 'Attic Cafe', joinPolicy: 'open'});
  assert.deepEqual(await search('cafe'), ['Attic Cafe', 'Café Würfel']);
});

test('an edit changes only what was sent', async () => {
  const {path} = await formGroup(ada, [], {description: 'Euros and soup'});
  const renamed = await ada.patch(path, {name: '  Friday   Crew '});
  assert.deepEqual(
    [renamed.name, renamed.description, renamed.joinPolicy],
    ['Friday Crew', 'Euros and soup', 'invite'],
  );
  assert.equal((await ada.patch(path, {description: ''})).description, null);
});

test('groups and members come in pages', async () => {
  const names = numbered(22, 'Paged');
  const people = await signUpAll(server, names);
  await Promise.all(
    people.map(person =>
      formGroup(person, [], {name: person.displayName, joinPolicy: 'open'}),
    ),
  );
  assert.deepEqual(
    (await everyItem(bo, '/api/groups?q=paged')).map(group => group.name),
    names,
  );

  const {path} = await formGroup(ada, people);
  const members = await everyItem(ada, `${path}/members?status=active`);
  assert.deepEqual(members.map(member => member.displayName).sort(), [
    'Ada',
    ...names,
  ]);
});

test('bad input gets a clear refusal', async () => {
  const {path} = await formGroup(ada, [bo]);
  const cases = [
    [400, 'POST', '/api/groups', {name: 'No', joinPolicy: 'open'}],
    [400, 'POST', '/api/groups', {name: 'x'.repeat(51), joinPolicy: 'open'}],
    [400, 'POST', '/api/groups', {name: 'Nul\0', joinPolicy: 'open'}],
    [400, 'POST', '/api/groups', {name: 'Crew', joinPolicy: 'secret'}],
    [400, 'PATCH', path, {name: ' '}],
    [400, 'PATCH', path, {joinPolicy: null}],
    [400, 'PATCH', path, []],
    [400, 'POST', '/api/groups/join', {inviteCode: 12}],
    [400, 'GET', '/api/groups?q=%00'],
    [400, 'GET', '/api/me/groups?cursor=nonsense'],
    [400, 'GET', `${path}/members?status=gone`],
    [404, 'GET', '/api/groups/12'],
    [404, 'PUT', `/api/groups/${randomUUID()}/membership`],
    [404, 'POST', `${path}/members/${randomUUID()}/hand-over`],
    [404, 'POST', `${path}/members/${bo.id}/constructor`],
  ];
  for (const [status, ...request] of cases)
    assert.equal(
      (await ada.send(...request)).status,
      status,
      JSON.stringify(request),
    );
});

test('a new link that is asked for twice under one Idempotency-Key is made once', async () => {
  const owner = await server.signUp('Ada');
  const group = await formGroup(owner);
  const renew = () =>
    owner.post(`${group.path}/invite-code`, undefined, {
      'idempotency-key': 'once',
    });
  const first = await renew();
  assert.notEqual(first.inviteCode, group.inviteCode);
  assert.deepEqual(await renew(), first);
});
