import assert from 'node:assert/strict';
import {test} from 'node:test';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {HOME, hostEvent, namesOf} from './support.js';

const server = await startTestServer();
const [host, bo, cy] = await signUpAll(server, ['Ada', 'Bo', 'Cy']);

test('cancelling tells going and waiting players why, once, and closes the event', async () => {
  const event = await hostEvent(host, {playerLimit: 2}, [bo, cy]);
  await host.post(`${event.path}/cancel`, {reason: 'Snowed in'});
  const again = await host.post(`${event.path}/cancel`, {reason: 'Twice'});
  assert.deepEqual(
    [again.status, again.cancelReason],
    ['cancelled', 'Snowed in'],
  );
  for (const player of [bo, cy]) {
    const [notice, ...more] = await noticesOf(player, 'event_cancelled', event);
    assert.match(notice, /at 19:00 is off\.\nSnowed in$/);
    assert.deepEqual(more, []);
  }
  await assert.rejects(bo.put(event.seat), {
    status: 409,
    code: 'event_cancelled',
  });
  await assert.rejects(host.patch(event.path, {title: 'Back on'}), {
    status: 409,
  });
});

test('a removed player frees a seat, and stays out until let back', async () => {
  const event = await hostEvent(host, {playerLimit: 2}, [bo, cy]);
  const party = await event.partyPath(bo);
  const after = await host.delete(party);
  assert.deepEqual(
    [namesOf(after.attendees), namesOf(after.removed)],
    [['Ada', 'Cy'], ['Bo']],
  );
  await bo.delete(event.seat);
  await assert.rejects(bo.put(event.seat), {status: 403, code: 'removed'});

  await host.post(`${party}/let-back`);
  assert.equal((await bo.put(event.seat)).status, 'waitlist');
  assert.equal((await noticesOf(bo, 'seat_update', event)).length, 2);
});

test('letting back tells nothing of a private event to a player who cannot see it', async () => {
  const event = await hostEvent(host, {visibility: 'private'}, [bo]);
  const party = await event.partyPath(bo);
  await host.delete(party);
  await host.patch(event.path, {title: 'Surprise party'});
  await host.post(`${party}/let-back`);
  assert.doesNotMatch(
    JSON.stringify(await bo.get('/api/notifications')),
    /Surprise/,
  );
  assert.equal(
    (await bo.put(event.seat, {invite: event.inviteCode})).status,
    'going',
  );
});

test('a walk-in takes a seat, also after the start, but never past the limit', async () => {
  const event = await hostEvent(host, {playerLimit: 2});
  await shiftEvent(server.db, event.id, 'start');
  const add = (name, key) =>
    host.post(`${event.path}/players`, {name}, {'idempotency-key': key});
  await add('Gran', 'one');
  const {attendees} = await add('Gran', 'one');
  assert.deepEqual(namesOf(attendees), ['Ada', 'Gran']);
  await assert.rejects(add('Grandad', 'two'), {status: 409});

  const walkIn = `${event.path}/players/${attendees[1].id}`;
  assert.equal(
    (await host.patch(walkIn, {checkedIn: true})).attendees[1].checkedIn,
    true,
  );
  const {goingCount, removed} = await host.delete(walkIn);
  assert.deepEqual([goingCount, removed], [1, []]);
});

test("a public home's address is shared by the host, and lost on leaving", async () => {
  const event = await hostEvent(host, {location: HOME, playerLimit: 2}, [bo]);
  const addressFor = async player =>
    (await player.get(event.path)).location.address;
  assert.match(
    (await noticesOf(host, 'registration', event))[0],
    /Share your address/,
  );
  await bo.patch(event.seat, {addressShared: true});
  assert.equal(await addressFor(bo), null);

  await host.patch(await event.partyPath(bo), {addressShared: true});
  assert.equal(await addressFor(bo), HOME.address);
  await bo.delete(event.seat);
  await bo.put(event.seat);
  assert.equal(await addressFor(bo), null);

  await cy.put(event.seat);
  await assert.rejects(
    host.patch(await event.partyPath(cy), {addressShared: true}),
    {status: 409},
  );
  await host.patch(event.path, {playerLimit: 3});
  assert.match(
    (await noticesOf(host, 'registration', event))[0],
    /off the waitlist\. Share your address/,
  );
});

test('a new link kills the old one, on open sockets too, and players keep access', async () => {
  const event = await hostEvent(host, {visibility: 'private'}, [bo]);
  const socket = await server.connect(cy);
  await socket.emitWithAck('watch', {
    type: 'event',
    id: event.id,
    invite: event.inviteCode,
  });

  const {inviteCode} = await host.post(`${event.path}/invite-code`);
  await socket.hears('revoked');
  await assert.rejects(cy.put(event.seat, {invite: event.inviteCode}), {
    status: 404,
  });
  assert.equal(
    (await cy.put(event.seat, {invite: inviteCode})).status,
    'going',
  );
  assert.equal((await bo.get(event.path)).id, event.id);
});

test("host tools refuse other people, and other events' players", async () => {
  const event = await hostEvent(host, {}, [bo]);
  const party = await event.partyPath(bo);
  const tools = [
    ['POST', `${event.path}/cancel`],
    ['POST', `${event.path}/invite-code`],
    ['POST', `${event.path}/players`],
    ['POST', `${event.path}/tables`],
    ['POST', `${event.path}/seating`],
    ['POST', `${event.path}/bring-items`],
    ['PATCH', party],
    ['DELETE', party],
    ['POST', `${party}/let-back`],
  ];
  for (const [method, path] of tools)
    assert.equal((await bo.send(method, path, {})).status, 403, path);

  const own = await hostEvent(cy);
  await assert.rejects(cy.delete(party.replace(event.id, own.id)), {
    status: 404,
  });
  await assert.rejects(cy.delete(await own.partyPath(cy)), {status: 409});
});
