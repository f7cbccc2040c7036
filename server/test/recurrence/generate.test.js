import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayFromNow} from '../../../dev/samples.mjs';
import {sql} from '../../src/platform/database.js';
import {addJob} from '../../src/platform/jobs.js';
import {makeAllNights} from '../../src/recurrence/generate.js';
import {PINS} from '../support/smallGazetteer.js';
import {startTestServer} from '../support/testServer.js';
import {startRecurrence} from './support.js';

const server = await startTestServer();
const {db} = server;

/** Runs the daily job as it would a week from now, and gives what it logged. */
async function runJobNextWeek() {
  const warnings = [];
  const log = {warn: details => warnings.push(details)};
  await makeAllNights({db, log}, new Date(Date.now() + 7 * 86_400_000));
  return warnings;
}

const setTier = (person, tier) =>
  db.run(sql`UPDATE users SET tier = ${tier} WHERE id = ${person.id}`);

test("saving makes four weeks of ordinary events, in the pin's time zone", async () => {
  const {host, member, recurrence, nights} = await startRecurrence(server, {
    time: '22:00',
    location: {address: '1 Chuo, Tokyo', ...PINS.Tokyo},
  });
  const made = await nights();
  assert.equal(made.length, 4);
  for (const night of made) {
    assert.deepEqual(
      [
        night.startsAt.slice(11, 16),
        night.localEnd.slice(11),
        night.hostId,
        night.visibility,
        night.goingCount,
      ],
      ['13:00', '01:00', host.id, 'private', 1],
    );
  }
  const event = await member.get(`/api/events/${made[0].id}`);
  assert.deepEqual(
    [event.recurrenceId, event.location.address],
    [recurrence.id, '1 Chuo, Tokyo'],
  );
});

test('the job run twice at once makes no duplicate, and brings back no cancelled or moved night', async () => {
  const {host, nights} = await startRecurrence(server);
  const [cancelled, moved, ...kept] = await nights();
  await host.post(`/api/events/${cancelled.id}/cancel`);
  await host.patch(`/api/events/${moved.id}`, {
    localStart: `${dayFromNow(12)}T18:00`,
    localEnd: `${dayFromNow(12)}T21:00`,
  });

  await addJob(db, 'makeRecurringNights', {});
  await server.jobsDone();
  assert.deepEqual(
    (await nights()).map(night => night.id),
    [moved, ...kept].map(night => night.id),
  );

  assert.deepEqual(await Promise.all([runJobNextWeek(), runJobNextWeek()]), [
    [],
    [],
  ]);
  assert.equal((await nights()).length, 4);
});

test('the scheduled job makes the nights that are missing', async () => {
  const {recurrence, nights} = await startRecurrence(server);
  await db.run(
    sql`UPDATE recurrences SET weekday = (weekday + 1) % 7 WHERE id = ${recurrence.id}`,
  );
  await addJob(db, 'makeRecurringNights', {});
  await server.jobsDone();
  assert.equal((await nights()).length, 8);
});

test('a downgrade pauses a recurrence and deletes nothing, and an upgrade resumes it', async () => {
  for (const [tier, lowerTier, playerLimit] of [
    ['basic', 'free', 6],
    ['pro', 'basic', 80],
  ]) {
    const {host, path, nights} = await startRecurrence(server, {
      tier,
      playerLimit,
    });
    await setTier(host, lowerTier);
    assert.deepEqual(await runJobNextWeek(), []);
    assert.deepEqual(
      [(await host.get(path)).paused, (await nights()).length],
      [true, 4],
    );
    await assert.rejects(host.patch(path, {time: '20:00'}), {
      code: 'upgrade_required',
    });

    await setTier(host, tier);
    await runJobNextWeek();
    assert.deepEqual(
      [(await host.get(path)).paused, (await nights()).length],
      [false, 5],
    );
  }
});

test('one failing recurrence does not stop the daily job', async () => {
  const {recurrence} = await startRecurrence(server);
  const {nights} = await startRecurrence(server);
  await db.run(
    sql`UPDATE recurrences SET timezone = 'Mars/Olympus' WHERE id = ${recurrence.id}`,
  );
  const warnings = await runJobNextWeek();
  assert.deepEqual(
    warnings.map(warning => warning.recurrenceId),
    [recurrence.id],
  );
  assert.equal((await nights()).length, 5);
});
