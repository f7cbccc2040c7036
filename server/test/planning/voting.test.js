import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MOST_DATES, MOST_OPEN_PLANS} from '@tablemoot/rules/planning';
import {dayFromNow} from '../../../dev/samples.mjs';
import {enter, roomOf} from '../chat/support.js';
import {act, formGroup} from '../groups/support.js';
import {noticesOf} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {AZUL, CATAN, EARLIER, LATER, startPlan} from './support.js';

const server = await startTestServer();
const ranking = plan => plan.dates.map(date => [date.localStart, date.score]);
const tableGames = plan => plan.tables.map(table => table.game?.id ?? null);

test('opening a plan needs an admin on Basic, and tells the members', async () => {
  const {ada, ben, group, plan} = await startPlan(server.signUp);
  assert.deepEqual([plan.status, plan.host.id], ['open', ada.id]);
  assert.deepEqual(await noticesOf(ben, 'planning'), [
    'Ada Lovelace opened a plan in Thursday Crew. Vote on dates and games.',
  ]);
  assert.deepEqual(await noticesOf(ada, 'planning'), []);

  const open = ({path}) => ben.post(`${path}/plans`, {title: 'Mine'});
  await assert.rejects(open(group), {code: 'forbidden'});
  await assert.rejects(open(await formGroup(ben)), {code: 'upgrade_required'});
});

test('votes move the ranking live, and count only while the voter is a member', async () => {
  const {ada, ben, cy, group, plan, path, vote, dateOf} = await startPlan(
    server.signUp,
  );
  const adas = await server.connect(ada);
  await adas.emitWithAck('watch', {type: 'plan', id: plan.id});

  await vote(ben, EARLIER, 'yes');
  await adas.hears('changed', record => record.id === plan.id);
  await vote(cy, LATER, 'yes');
  const changed = await vote(ben, EARLIER, ' Maybe');
  assert.deepEqual(ranking(changed), [
    [LATER, 2],
    [EARLIER, 1],
  ]);
  assert.deepEqual(
    changed.dates.map(date => date.myVote),
    [null, 'maybe'],
  );
  assert.equal(changed.dates[0].yesVoters[0].displayName, 'Cy Twombly');

  await act(ada, group, 'ban', cy);
  const after = await ben.delete(`${path}/dates/${dateOf(EARLIER).id}/vote`);
  assert.deepEqual(ranking(after), [
    [EARLIER, 0],
    [LATER, 0],
  ]);
  await assert.rejects(cy.get(path), {status: 404});
  await assert.rejects(cy.get(`${group.path}/plans`), {status: 404});
  await assert.rejects(vote(cy, LATER, 'yes'), {status: 404});
  await assert.rejects(roomOf(cy, 'planning', plan), {status: 404});
});

test('games rank by approvals, and each has at most one table', async () => {
  const {ada, ben, cy, path, suggest} = await startPlan(server.signUp, {
    tableCount: 2,
  });
  await suggest(ben, CATAN);
  await suggest(cy, AZUL);
  await suggest(cy, CATAN);
  await ben.put(`${path}/games/${AZUL}/approval`);
  const {games} = await ben.put(`${path}/games/${AZUL}/approval`);
  assert.deepEqual(
    games.map(({game, approvals}) => [game.id, approvals]),
    [
      [AZUL, 1],
      [CATAN, 0],
    ],
  );

  const seat = (index, gameId) => ada.put(`${path}/tables/${index}`, {gameId});
  await seat(0, AZUL);
  assert.deepEqual(tableGames(await seat(1, AZUL)), [null, AZUL]);
  await assert.rejects(cy.delete(`${path}/games/${AZUL}`), {status: 403});
  await assert.rejects(cy.delete(`${path}/games/${CATAN}`), {status: 403});
  await ada.patch(path, {tableCount: 1});
  assert.deepEqual(tableGames(await ada.patch(path, {tableCount: 2})), [
    null,
    null,
  ]);
  assert.equal((await cy.delete(`${path}/games/${AZUL}`)).games.length, 1);
});

test("a host's private collection opens only while they agree", async () => {
  const {ada, ben, cy, path} = await startPlan(server.signUp);
  await ben.get(`/api/games/${CATAN}`);
  await ben.put(`/api/collection/${CATAN}`);
  const shelf = `${path}/host-collection`;
  const isPrivate = () =>
    assert.rejects(cy.get(shelf), {code: 'collection_private'});

  await ada.put(shelf);
  await ada.patch(path, {hostId: ben.id});
  assert.equal(
    (await noticesOf(ben, 'planning'))[0],
    'Ada Lovelace chose you as the host.',
  );
  await isPrivate();
  await assert.rejects(ada.put(shelf), {status: 403});
  await ben.put(shelf);
  assert.equal((await cy.get(shelf)).items[0].id, CATAN);
  await ben.delete(shelf);
  await isPrivate();

  await ben.put(shelf);
  await ada.post(`${path}/cancel`);
  await isPrivate();
  await ben.patch('/api/me', {collectionPublic: true});
  assert.equal((await cy.get(shelf)).items.length, 1);
});

test("a Free member uses the plan's chat", async () => {
  const {ben, plan} = await startPlan(server.signUp);
  const room = await roomOf(ben, 'planning', plan);
  assert.equal(room.title, 'Spring night');
  const bens = await enter(await server.connect(ben), room);
  assert.equal((await bens.say('Either works')).body, 'Either works');
});

test("bad input and other people's controls are refused", async () => {
  const {ada, ben, group, path, dateOf} = await startPlan(server.signUp);
  const other = await startPlan(server.signUp);
  const plans = `${group.path}/plans`;
  const date = `${path}/dates/${dateOf(EARLIER).id}`;
  for (const [status, person, ...request] of [
    [400, ada, 'POST', plans, {title: 'a\0b'}],
    [400, ada, 'POST', plans, {title: 'Night', dates: 'soon'}],
    [400, ada, 'POST', plans, {title: 'Night', dates: ['2020-01-01T19:00']}],
    [400, ada, 'POST', plans, {title: 'Night', hostId: other.ben.id}],
    [400, ada, 'PATCH', path, {tableCount: 11}],
    [400, ada, 'PATCH', path, {tableCount: null}],
    [400, ada, 'PATCH', path, {title: ' '}],
    [400, ada, 'POST', `${path}/dates`, {localStart: '2099-02-30T19:00'}],
    [400, ben, 'PUT', `${date}/vote`, {value: 'perhaps'}],
    [400, ben, 'PUT', `${path}/games/987654321`],
    [400, ada, 'PUT', `${path}/tables/first`, {}],
    [404, ada, 'PUT', `${path}/tables/1`, {}],
    [404, ada, 'PUT', `${path}/tables/0`, {gameId: CATAN}],
    [
      404,
      ben,
      'PUT',
      `${path}/dates/${other.dateOf(LATER).id}/vote`,
      {value: 'no'},
    ],
    [404, ada, 'GET', `/api/plans/${randomUUID()}`],
    [403, ben, 'PATCH', path, {tableCount: 2}],
    [403, ben, 'DELETE', date],
    [403, ben, 'POST', `${path}/dates`, {localStart: LATER}],
    [403, ben, 'POST', `${path}/cancel`],
  ]) {
    assert.equal(
      (await person.send(...request)).status,
      status,
      JSON.stringify(request),
    );
  }
});

test('dates and open plans have limits, and open plans are listed first', async () => {
  const dates = Array.from(
    {length: MOST_DATES},
    (_, i) => `${dayFromNow(i + 2)}T18:00`,
  );
  const {ada, group, path} = await startPlan(server.signUp, {dates});
  const addDate = localStart => ada.post(`${path}/dates`, {localStart});
  assert.equal((await addDate(dates[0])).dates.length, MOST_DATES);
  await assert.rejects(addDate(LATER), {code: 'limit_reached'});

  const open = () => ada.post(`${group.path}/plans`, {title: 'Another'});
  const tries = await Promise.allSettled(
    Array.from({length: MOST_OPEN_PLANS}, open),
  );
  assert.deepEqual(
    tries.flatMap(({reason}) => reason?.code ?? []),
    ['limit_reached'],
  );
  const {id} = tries.findLast(({value}) => value).value;
  await ada.post(`/api/plans/${id}/cancel`);

  const first = await ada.get(`${group.path}/plans`);
  const second = await ada.get(
    `${group.path}/plans?cursor=${first.nextCursor}`,
  );
  const ids = [...first.items, ...second.items].map(plan => plan.id);
  assert.deepEqual([new Set(ids).size, ids.at(-1)], [MOST_OPEN_PLANS, id]);
});
