import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sampleEvent} from '../../../dev/samples.mjs';
import {sql} from '../../src/platform/database.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const [host, bo, cy, di] = await Promise.all(
  ['Ada', 'Bo', 'Cy', 'Di'].map(name => server.signUp(name)),
);
const hostEvent = fields => host.post('/api/events', sampleEvent(fields));
const seatOf = event => `/api/events/${event.id}/registration`;

test('a full event waitlists, and a freed seat promotes by socket, inbox and mail', async () => {
  const event = await hostEvent({playerLimit: 2});
  const socket = await server.connect(cy);
  assert.equal((await bo.put(seatOf(event))).status, 'going');
  assert.deepEqual(await cy.put(seatOf(event)), {
    status: 'waitlist',
    position: 1,
    guests: 0,
  });

  await bo.delete(seatOf(event));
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
  const event = await hostEvent({playerLimit: 10, hostPlays: false});
  const crowd = await Promise.all(
    Array.from({length: 50}, (_, i) => server.signUp(`Player ${i}`)),
  );
  const registerAll = () =>
    Promise.all(crowd.map(player => player.put(seatOf(event))));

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
  const event = await hostEvent({playerLimit: 2});
  for (const player of [bo, cy, di]) await player.put(seatOf(event));
  await cy.delete(seatOf(event));
  assert.equal((await cy.put(seatOf(event))).position, 2);
});

test('a watcher hears that the roster changed', async () => {
  const event = await hostEvent();
  const socket = await server.connect(di);
  await socket.emitWithAck('watch', {type: 'event', id: event.id});
  await bo.put(seatOf(event));
  assert.deepEqual(await socket.hears('changed'), {
    type: 'event',
    id: event.id,
  });
});
