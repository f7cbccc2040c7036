import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../src/platform/database.js';
import {roomOf} from '../chat/support.js';
import {noticesOf} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {CATAN, EARLIER, finalDetails, LATER, startPlan} from './support.js';

const server = await startTestServer();
const finalize = (person, path, fields) =>
  person.post(`${path}/finalize`, finalDetails(fields));

test('finalizing makes a private event on the best date, with its tables', async () => {
  const {ada, ben, cy, group, path, vote, suggest, dateOf} = await startPlan(
    server.signUp,
    {tableCount: 2},
  );
  await vote(ben, LATER, 'maybe');
  await suggest(cy, CATAN);
  await ada.put(`${path}/tables/1`, {gameId: CATAN});
  await ada.patch(path, {hostId: ben.id});
  // An open plan can finish after a downgrade.
  await server.db.run(sql`UPDATE users SET tier = 'free' WHERE id = ${ada.id}`);
  await assert.rejects(finalize(ben, path), {status: 403});

  const plan = await finalize(ada, path, {endTime: '01:00', playerLimit: 10});
  assert.deepEqual(
    [plan.status, plan.finalDateOptionId],
    ['finalized', dateOf(LATER).id],
  );
  assert.deepEqual(plan.usualLocation, finalDetails().location);
  const event = await cy.get(`/api/events/${plan.eventId}`);
  assert.deepEqual(
    [
      event.title,
      event.visibility,
      event.localStart,
      event.host.id,
      event.group.id,
    ],
    ['Spring night', 'private', LATER, ben.id, group.id],
  );
  assert.equal(
    new Date(event.endsAt) - new Date(event.startsAt),
    6 * 3_600_000,
  );
  assert.deepEqual(
    event.tables.map(table => [table.gameId, table.seatLimit]),
    [
      [null, 5],
      [CATAN, 4],
    ],
  );

  const hasBadge = async person =>
    (await noticesOf(person, 'badge')).includes('Planning: Bronze');
  assert.deepEqual(await Promise.all([ada, ben, cy].map(hasBadge)), [
    true,
    true,
    false,
  ]);
});

test('finalize sent twice at once makes one event and one notice', async () => {
  const {ada, ben, group, path} = await startPlan(server.signUp);
  const [first, second] = await Promise.all([
    finalize(ada, path),
    finalize(ada, path),
  ]);
  assert.equal(first.eventId, second.eventId);
  assert.deepEqual(
    await server.db.many(
      sql`SELECT id FROM events WHERE group_id = ${group.id}`,
    ),
    [{id: first.eventId}],
  );
  const notices = await noticesOf(ben, 'planning');
  assert.equal(notices.filter(body => /finalized/.test(body)).length, 1);
});

test('a late vote, or any other change, gets a clear refusal', async () => {
  const {ada, ben, path, vote, suggest} = await startPlan(server.signUp);
  await finalize(ada, path);
  const closed = {status: 409, message: /has been finalized, so voting/};
  await assert.rejects(vote(ben, EARLIER, 'yes'), closed);
  await assert.rejects(suggest(ben, CATAN), closed);
  await assert.rejects(ada.patch(path, {title: 'Renamed'}), closed);
  await assert.rejects(ada.post(`${path}/cancel`), closed);
});

test('a refused finalize leaves the plan open and says why', async () => {
  const {ada, ben, path, dateOf} = await startPlan(server.signUp);
  const {id: dateOptionId} = dateOf(EARLIER);
  await server.db.run(
    sql`UPDATE date_options SET local_start = '2020-01-01T19:00' WHERE id = ${dateOptionId}`,
  );
  const refusedField = async fields => {
    const {body} = await ada.send(
      'POST',
      `${path}/finalize`,
      finalDetails(fields),
    );
    return Object.keys(body.error.fields).join();
  };

  assert.equal(await refusedField({dateOptionId}), 'dateOptionId');
  assert.equal(await refusedField({endTime: '19:00'}), 'endTime');
  assert.equal(await refusedField({location: null}), 'location');
  await assert.rejects(finalize(ada, path, {playerLimit: 60}), {
    code: 'upgrade_required',
  });
  await ada.patch(path, {hostId: ben.id});
  assert.equal(await refusedField({playerLimit: 60}), 'playerLimit');
  await ada.delete(`${path}/dates/${dateOf(LATER).id}`);
  await assert.rejects(finalize(ada, path), {code: 'no_date'});
  assert.equal((await ada.get(path)).status, 'open');
});

test('cancelling tells the members once and ends the plan', async () => {
  const {ada, ben, path} = await startPlan(server.signUp);
  await ada.post(`${path}/cancel`);
  assert.equal((await ada.post(`${path}/cancel`)).status, 'cancelled');
  const notices = await noticesOf(ben, 'planning');
  assert.deepEqual(notices.slice(0, -1), ['Ada Lovelace cancelled this plan.']);
  await assert.rejects(finalize(ada, path), {code: 'plan_closed'});
});

test("a deleted host hands hosting back, and a deleted creator's plan is cancelled", async () => {
  const {ada, ben, cy, path, vote} = await startPlan(server.signUp);
  await ada.patch(path, {hostId: ben.id});
  await vote(ben, EARLIER, 'yes');
  await ben.delete('/api/me');
  const {host, dates} = await cy.get(path);
  assert.deepEqual([host.id, dates[0].score], [ada.id, 0]);

  await ada.delete('/api/me');
  const plan = await cy.get(path);
  assert.deepEqual(
    [plan.status, plan.creator, plan.host],
    ['cancelled', null, null],
  );
});

test('a finalized plan and its chat go with their group', async () => {
  const {ada, ben, cy, plan, path} = await startPlan(server.signUp);
  const room = await roomOf(ada, 'planning', plan);
  await finalize(ada, path);
  for (const person of [ben, cy, ada]) await person.delete('/api/me');
  const left = await server.db.many(sql`
    SELECT id FROM planning_sessions WHERE id = ${plan.id}
    UNION SELECT id FROM chat_rooms WHERE id = ${room.id}`);
  assert.deepEqual(left, []);
});
