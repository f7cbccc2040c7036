import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../src/platform/database.js';
import {signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {hostEvent, namesOf} from './support.js';

const server = await startTestServer();
const [host, bo, cy, di] = await signUpAll(server, ['Ada', 'Bo', 'Cy', 'Di']);

test('a full event waitlists, and a freed seat promotes by socket, inbox and mail', async () => {
  const event = await hostEvent(host, {playerLimit: 2});
  const socket = await server.connect(cy);
  assert.equal((await bo.put(event.seat)).status, 'going');
  assert.deepEqual(await cy.put(event.seat), {
    status: 'waitlist',
    position: 1,
    guests: 0,
  });

  await bo.delete(event.seat);
  assert.equal(
    (await cy.get(`/api/events/${event.id}`)).myRegistration.status,
    'going',
  );
  const notice = await socket.hears('notification');
  assert.deepEqual(
    [notice.kind, notice.target],
    ['promotion', {type: 'event', id: event.id}],
  );
  assert.equal((await cy.get('/api/notifications')).items[0].id, notice.id);
  await server.jobsDone();
  assert.equal(server.mailbox.mailFor(cy.email)[0].subject, notice.title);
});

test('50 simultaneous registrations for 10 seats, and their repeats', async () => {
  const event = await hostEvent(host, {playerLimit: 10, hostPlays: false});
  const crowd = await Promise.all(
    Array.from({length: 50}, (_, i) => server.signUp(`Player ${i}`)),
  );
  const registerAll = () =>
    Promise.all(crowd.map(player => player.put(event.seat)));

  const replies = await registerAll();
  const after = await host.get(`/api/events/${event.id}`);
  assert.deepEqual(
    [after.goingCount, after.attendees.length, after.waitlistCount],
    [10, 10, 40],
  );
  after.waitlist.forEach((party, index) => {
    assert.equal(
      replies[crowd.findIndex(player => player.id === party.user.id)].position,
      index + 1,
    );
  });

  const countNotices = () =>
    server.db.one(sql`SELECT count(*) FROM notifications`);
  const noticesBefore = await countNotices();
  assert.deepEqual(await registerAll(), replies);
  assert.deepEqual(await host.get(`/api/events/${event.id}`), after);
  assert.deepEqual(await countNotices(), noticesBefore);
});

test('rejoining goes to the back', async () => {
  const event = await hostEvent(host, {playerLimit: 2});
  for (const player of [bo, cy, di]) await player.put(event.seat);
  await cy.delete(event.seat);
  assert.equal((await cy.put(event.seat)).position, 2);
});

test('a watcher hears that the roster changed', async () => {
  const event = await hostEvent(host);
  const socket = await server.connect(di);
  await socket.emitWithAck('watch', {type: 'event', id: event.id});
  await bo.put(event.seat);
  assert.deepEqual(await socket.hears('changed'), {
    type: 'event',
    id: event.id,
  });
});

test('with one seat left a party of two waits whole, and keeps its place', async () => {
  const event = await hostEvent(host, {playerLimit: 3, maxGuests: 1}, [bo]);
  assert.deepEqual(await cy.put(event.seat, {guests: 1}), {
    status: 'waitlist',
    position: 1,
    guests: 1,
  });
  assert.equal((await di.put(event.seat)).status, 'going');
  await bo.delete(event.seat);
  assert.equal((await event.partyOf(cy)).position, 1);
  await di.delete(event.seat);
  assert.equal((await event.partyOf(cy)).status, 'going');
});

test('more guests than fit cost nobody a seat, and fewer guests promote', async () => {
  const event = await hostEvent(host, {playerLimit: 4, maxGuests: 3});
  await bo.put(event.seat, {guests: 2});
  await cy.put(event.seat);
  await di.put(event.seat, {guests: 1});
  await assert.rejects(bo.put(event.seat, {guests: 3}), {status: 409});
  assert.equal((await host.get(event.path)).goingCount, 4);

  await bo.put(event.seat, {guests: 0});
  assert.equal((await event.partyOf(cy)).status, 'going');
  assert.equal((await di.put(event.seat, {guests: 0})).status, 'going');
});

test('a form opened before the start and sent after it is refused, and promotion stops', async () => {
  const event = await hostEvent(host, {playerLimit: 2}, [bo, cy]);
  await di.get(event.path);
  await shiftEvent(server.db, event.id, 'start');
  await assert.rejects(di.put(event.seat), {
    status: 409,
    code: 'registration_closed',
  });
  await bo.delete(event.seat);
  assert.deepEqual(namesOf((await host.get(event.path)).waitlist), ['Cy']);
});
