import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sampleEvent} from '../../../dev/samples.mjs';
import {editEvent} from '../../src/events/edit.js';
import {register} from '../../src/events/registration.js';
import {overlap} from '../support/overlap.js';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {act, formGroup, rosterOf} from './support.js';

const server = await startTestServer();

async function setUp(fields) {
  const [ada, bo, cy] = await signUpAll(server, ['Ada', 'Bo', 'Cy'], {
    tier: 'basic',
  });
  const group = await formGroup(ada, [bo, cy], fields);
  async function hostEvent(host, eventFields) {
    const {id} = await host.post(
      '/api/events',
      sampleEvent({groupId: group.id, visibility: 'private', ...eventFields}),
    );
    return {id, path: `/api/events/${id}`};
  }
  return {ada, bo, cy, group, hostEvent};
}

const WAYS_OUT = {
  leaving: ({bo, group}) => bo.delete(`${group.path}/membership`),
  removal: ({ada, bo, group}) => act(ada, group, 'remove', bo),
  'a ban': ({ada, bo, group}) => act(ada, group, 'ban', bo),
};

for (const [way, goOut] of Object.entries(WAYS_OUT)) {
  test(`${way} releases the seats that depended on membership, and no others`, async () => {
    const scene = await setUp();
    const {ada, bo, cy, hostEvent} = scene;
    const closed = await hostEvent(ada, {playerLimit: 2});
    const open = await hostEvent(ada, {visibility: 'public'});
    for (const [player, event] of [
      [bo, closed],
      [cy, closed],
      [bo, open],
    ])
      await player.put(`${event.path}/registration`);

    await goOut(scene);
    await assert.rejects(bo.get(closed.path), {status: 404});
    assert.equal((await cy.get(closed.path)).myRegistration.status, 'going');
    assert.equal((await bo.get(open.path)).myRegistration.status, 'going');
  });
}

test("a banned member's open socket is told once and hears nothing more", async () => {
  const {ada, bo, cy, group, hostEvent} = await setUp({joinPolicy: 'open'});
  const event = await hostEvent(ada);
  const plan = await ada.post(`${group.path}/plans`, {title: 'Spring night'});
  const [banned, staying] = await Promise.all([bo, cy].map(server.connect));
  await banned.emitWithAck('watch', {type: 'group', id: group.id});
  await banned.emitWithAck('watch', {type: 'event', id: event.id});
  await banned.emitWithAck('watch', {type: 'plan', id: plan.id});

  await act(ada, group, 'ban', bo);
  for (const {id} of [group, event, plan])
    await banned.hears('revoked', record => record.id === id);

  await staying.emitWithAck('watch', {type: 'group', id: group.id});
  await ada.patch(group.path, {name: 'Quieter Crew'});
  await staying.hears('changed');
  const {error} = await banned.emitWithAck('watch', {
    type: 'group',
    id: group.id,
  });
  assert.equal(error.code, 'not_found');
  assert.deepEqual(banned.heard('changed'), []);
});

test('a ban also closes a finished event and a cancelled plan that are on screen', async () => {
  const {ada, bo, group, hostEvent} = await setUp();
  const event = await hostEvent(ada);
  await shiftEvent(server.db, event.id, 'end');
  const plan = await ada.post(`${group.path}/plans`, {title: 'Spring night'});
  await ada.post(`/api/plans/${plan.id}/cancel`);
  const socket = await server.connect(bo);
  await socket.emitWithAck('watch', {type: 'event', id: event.id});
  await socket.emitWithAck('watch', {type: 'plan', id: plan.id});

  await act(ada, group, 'ban', bo);
  for (const {id} of [event, plan])
    await socket.hears('revoked', record => record.id === id);
});

test('a seat taken at the moment of a ban is released', async () => {
  const {ada, bo, group, hostEvent} = await setUp();
  const event = await hostEvent(ada);
  await overlap(
    server.db,
    tx => register(tx, event.id, bo, {}),
    () => act(ada, group, 'ban', bo),
  );
  await assert.rejects(bo.get(event.path), {status: 404});
});

test("an event moved into a group at the moment of its host's ban leaves it again", async () => {
  const {ada, bo, group, hostEvent} = await setUp();
  const event = await hostEvent(bo, {groupId: null});
  await overlap(
    server.db,
    tx => editEvent(tx, event.id, bo.id, {groupId: group.id}),
    () => act(ada, group, 'ban', bo),
  );
  assert.deepEqual((await ada.get(`${group.path}/events`)).items, []);
});

test('a ban holds against the link, search and leaving, until it is lifted', async () => {
  const {ada, bo, group} = await setUp({
    name: 'Strict Crew',
    joinPolicy: 'open',
  });
  const membership = `${group.path}/membership`;
  await act(ada, group, 'promote', bo);
  await act(ada, group, 'ban', bo);

  await assert.rejects(bo.delete(membership), {status: 404});
  await assert.rejects(bo.put(membership), {code: 'banned'});
  await assert.rejects(bo.post('/api/groups/join', group), {code: 'banned'});
  for (const list of ['/api/groups?q=strict', '/api/me/groups'])
    assert.deepEqual((await bo.get(list)).items, []);
  assert.deepEqual(await rosterOf(ada, group, 'banned'), ['Bo: member']);

  await act(ada, group, 'unban', bo);
  assert.equal((await bo.get(group.path)).myStatus, null);
  assert.equal((await bo.put(membership)).role, 'member');
});

test("a departed member's own event leaves the group, and its players keep their seats", async () => {
  const {ada, bo, cy, group, hostEvent} = await setUp();
  const event = await hostEvent(bo);
  await cy.put(`${event.path}/registration`);
  await act(ada, group, 'ban', bo);
  assert.deepEqual((await cy.get(`${group.path}/events`)).items, []);
  assert.equal((await cy.get(event.path)).goingCount, 2);
});

test('deleting a group tells its members and keeps their events', async () => {
  const {ada, bo, group, hostEvent} = await setUp();
  const event = await hostEvent(bo);
  const plan = await ada.post(`${group.path}/plans`, {title: 'Spring night'});
  await ada.delete(group.path);
  await assert.rejects(ada.get(`/api/plans/${plan.id}`), {status: 404});
  await assert.rejects(bo.get(group.path), {status: 404});
  assert.deepEqual(await noticesOf(bo, 'group'), [
    'The owner deleted this group.',
  ]);
  const {status, groupId} = await bo.get(event.path);
  assert.deepEqual([status, groupId], ['scheduled', null]);
});
