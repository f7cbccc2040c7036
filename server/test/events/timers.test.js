import assert from 'node:assert/strict';
import {test} from 'node:test';
import {reminderTime} from '@tablemoot/rules/events';
import {dayFromNow} from '../../../dev/samples.mjs';
import {completeEvent, remindEvent} from '../../src/events/timers.js';
import {sql} from '../../src/platform/database.js';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {HOME, hostEvent} from './support.js';

const server = await startTestServer();
const {db} = server;
const [host, bo, cy] = await signUpAll(server, ['Ada', 'Bo', 'Cy']);
const remindersFor = (person, event) => noticesOf(person, 'reminder', event);

async function badgeActionsOf(event) {
  const actions = await db.many(sql`
    SELECT display_name, category FROM badge_actions JOIN users ON users.id = user_id
    WHERE ref = ${event.id} ORDER BY 1, 2`);
  return actions.map(({displayName, category}) => `${displayName} ${category}`);
}

test('the day before, going players are asked once and the host hears who lacks the address', async () => {
  const event = await hostEvent(host, {playerLimit: 2, location: HOME}, [
    bo,
    cy,
  ]);
  await remindEvent(event, server);
  assert.deepEqual(await remindersFor(bo, event), []);

  await shiftEvent(db, event.id, 'reminder');
  await remindEvent(event, server);
  await server.jobsDone();
  assert.equal((await remindersFor(bo, event)).length, 1);
  assert.match(server.mailbox.mailFor(bo.email)[0].subject, /^Still coming\?/);
  assert.deepEqual(await remindersFor(cy, event), []);
  assert.match(
    (await remindersFor(host, event))[0],
    /not shared the address with 1 player/,
  );

  assert.equal((await event.partyOf(bo)).confirmed, false);
  await bo.patch(event.seat, {confirmed: true});
  assert.equal((await event.partyOf(bo)).confirmed, true);
});

test('moving an event moves its reminder and completion, and asks again', async () => {
  const event = await hostEvent(host, {}, [bo]);
  await shiftEvent(db, event.id, 'reminder');
  await bo.patch(event.seat, {confirmed: true});
  const day = dayFromNow(20);
  const moved = await host.patch(event.path, {
    localStart: `${day}T19:00`,
    localEnd: `${day}T22:00`,
  });

  const jobs = await db.many(sql`
    SELECT run_at FROM graphile_worker.jobs WHERE key LIKE ${`%${event.id}`} ORDER BY run_at`);
  assert.deepEqual(
    jobs.map(job => job.runAt),
    [reminderTime(moved.startsAt), new Date(moved.endsAt)],
  );
  assert.equal((await event.partyOf(bo)).confirmed, false);
  await shiftEvent(db, event.id, 'reminder');
  assert.equal((await remindersFor(bo, event)).length, 2);
});

test('an event completes at its end, once, and counts towards badges', async () => {
  const event = await hostEvent(host, {playerLimit: 2, structure: 'swiss'}, [
    bo,
    cy,
  ]);
  await completeEvent(event, server);
  assert.equal((await host.get(event.path)).status, 'scheduled');

  await shiftEvent(db, event.id, 'end');
  await completeEvent(event, server);
  assert.equal((await host.get(event.path)).status, 'completed');
  assert.deepEqual(await badgeActionsOf(event), [
    'Ada hosting',
    'Ada tournaments',
    'Bo attending',
    'Bo tournaments',
  ]);
  await assert.rejects(bo.delete(event.seat), {status: 409});
  await assert.rejects(host.post(`${event.path}/cancel`), {status: 409});
});

test('a cancelled event neither reminds nor completes', async () => {
  const event = await hostEvent(host, {}, [bo]);
  await host.post(`${event.path}/cancel`);
  await shiftEvent(db, event.id, 'reminder');
  await shiftEvent(db, event.id, 'end');
  assert.deepEqual(
    [
      (await host.get(event.path)).status,
      await remindersFor(bo, event),
      await badgeActionsOf(event),
    ],
    ['cancelled', [], []],
  );
});
