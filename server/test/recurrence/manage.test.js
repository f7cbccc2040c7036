import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {sql} from '../../src/platform/database.js';
import {act} from '../groups/support.js';
import {noticesOf} from '../support/people.js';
import {PINS} from '../support/smallGazetteer.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {sampleRecurrence, startRecurrence, weekdayIn} from './support.js';

const server = await startTestServer();
const hoursOf = ({localStart, localEnd}) =>
  `${localStart.slice(11)}-${localEnd.slice(11)}`;
const weekdayOf = ({localStart}) =>
  new Date(localStart.slice(0, 10)).getUTCDay();

test('a recurrence is for admins whose tier allows it', async () => {
  const {host, member, group, path} = await startRecurrence(server);
  const create = (person, fields) =>
    person.post(`${group.path}/recurrences`, sampleRecurrence(fields));
  const stranger = await server.signUp('Cy', {tier: 'pro'});
  await assert.rejects(create(stranger), {status: 404});
  await assert.rejects(stranger.get(path), {status: 404});
  await assert.rejects(create(member), {code: 'forbidden'});
  await assert.rejects(member.patch(path, {title: 'Mine'}), {
    code: 'forbidden',
  });
  await assert.rejects(member.post(`${path}/deactivate`), {code: 'forbidden'});
  await assert.rejects(create(host, {playerLimit: 51}), {
    code: 'upgrade_required',
  });

  await act(host, group, 'promote', member);
  await assert.rejects(create(member), {code: 'upgrade_required'});
  await assert.rejects(member.patch(path, {playerLimit: 51}), {
    code: 'host_tier',
  });
  assert.equal((await member.patch(path, {playerLimit: 8})).playerLimit, 8);
});

test('bad input and an eleventh recurrence get a clear refusal', async () => {
  const {host, group, path} = await startRecurrence(server);
  const mistakes = [
    {weekday: 7},
    {time: '24:00'},
    {time: 1900},
    {rule: 'daily'},
    {rule: 'monthly_weekday'},
    {durationMinutes: 0},
    {timezone: '+02:00'},
    {location: null},
    {title: 'Nul\0'},
  ];
  for (const fields of mistakes) {
    await assert.rejects(
      host.post(`${group.path}/recurrences`, sampleRecurrence(fields)),
      {status: 400},
    );
    await assert.rejects(host.patch(path, fields), {status: 400});
  }
  await assert.rejects(host.patch(path, []), {status: 400});
  await assert.rejects(host.patch(`/api/recurrences/${randomUUID()}`, {}), {
    status: 404,
  });

  const monthly = sampleRecurrence({rule: 'monthly_weekday', weekOfMonth: 5});
  const replies = await Promise.all(
    Array.from({length: 10}, () =>
      host.send('POST', `${group.path}/recurrences`, monthly),
    ),
  );
  assert.deepEqual(
    replies.flatMap(({body}) => body.error?.code ?? []),
    ['limit_reached'],
  );
});

test('an edit reaches upcoming nights, keeps their seats and spares what was changed by hand', async () => {
  const {host, member, path, nights} = await startRecurrence(server);
  const [first, second, third] = await nights();
  await member.put(`/api/events/${first.id}/registration`);
  await host.patch(`/api/events/${second.id}`, {
    localStart: second.localStart.replace('T19', 'T17'),
  });
  await host.patch(`/api/events/${third.id}`, {title: 'Birthday special'});

  await host.patch(path, {time: '20:00', playerLimit: 8});
  assert.deepEqual(
    (await nights()).map(night => [
      night.title,
      hoursOf(night),
      night.playerLimit,
      night.goingCount,
    ]),
    [
      ['Weekly tables', '20:00-23:00', 8, 2],
      ['Weekly tables', '17:00-22:00', 8, 1],
      ['Birthday special', '20:00-23:00', 8, 1],
      ['Weekly tables', '20:00-23:00', 8, 1],
    ],
  );
  assert.equal((await noticesOf(member, 'event_changed')).length, 1);
});

test('the host hears when another admin moves or stops their nights, but not of their own changes', async () => {
  const {host, member, group, path} = await startRecurrence(server);
  await act(host, group, 'promote', member);
  await host.patch(path, {difficulty: 'advanced'});
  await member.patch(path, {durationMinutes: 240});
  await member.post(`${path}/deactivate`);
  assert.deepEqual(
    await noticesOf(host, 'event_changed'),
    Array(4).fill('End: 22:00 → 23:00'),
  );
  assert.equal((await noticesOf(host, 'event_cancelled')).length, 4);
});

test("another admin cannot publish the host's home by calling it a venue", async () => {
  const home = {kind: 'home', address: '5 Allee, Berlin', ...PINS.Berlin};
  const {host, member, group, path} = await startRecurrence(server, {
    location: home,
  });
  await act(host, group, 'promote', member);
  const change = {visibility: 'public', location: {...home, kind: 'venue'}};
  await assert.rejects(member.patch(path, change), /Only the host/);
  assert.equal((await host.patch(path, change)).location.kind, 'venue');
});

test('a banned host hears that their nights are off', async () => {
  const {host, member, group} = await startRecurrence(server);
  await act(host, group, 'hand-over', member);
  await act(member, group, 'ban', host);
  assert.equal((await noticesOf(host, 'event_cancelled')).length, 4);
});

test('a new pin brings its time zone to the nights', async () => {
  const {host, path, nights} = await startRecurrence(server);
  await host.patch(path, {
    location: {address: '5 Allee, Berlin', ...PINS.Berlin},
  });
  assert.deepEqual(
    (await nights()).map(night => [
      night.timezone,
      hoursOf(night),
      night.location.town,
    ]),
    Array(4).fill(['Europe/Berlin', '19:00-22:00', 'Berlin']),
  );
});

test('a zone that was corrected survives a move across town', async () => {
  const {host, path, nights, recurrence} = await startRecurrence(server, {
    timezone: 'America/Denver',
  });
  const moved = await host.patch(path, {
    location: {...recurrence.location, lat: 45.6},
  });
  assert.deepEqual(
    [moved, ...(await nights())].map(({timezone}) => timezone),
    Array(5).fill('America/Denver'),
  );
});

test('a new weekday replaces the nights, and going back restores all but one cancelled by hand', async () => {
  const {host, recurrence, path, nights} = await startRecurrence(server);
  await host.post(`/api/events/${(await nights())[0].id}/cancel`);
  const {weekday} = await host.patch(path, {weekday: weekdayIn(4)});
  assert.deepEqual((await nights()).map(weekdayOf), Array(4).fill(weekday));
  await host.patch(path, {weekday: recurrence.weekday});
  assert.deepEqual(
    (await nights()).map(weekdayOf),
    Array(3).fill(recurrence.weekday),
  );
});

test('deactivating cancels the nights it counted, and leaves one under way', async () => {
  const {host, member, group, path, nights} = await startRecurrence(server);
  const [tonight, ...later] = await nights();
  for (const {id} of later.slice(1))
    await member.put(`/api/events/${id}/registration`);
  await shiftEvent(server.db, tonight.id, 'start');

  const {upcomingCount, playerCount} = await host.get(path);
  assert.deepEqual([upcomingCount, playerCount], [3, 1]);
  assert.equal((await host.post(`${path}/deactivate`)).cancelledCount, 3);
  assert.equal((await host.post(`${path}/deactivate`)).cancelledCount, 0);

  assert.deepEqual(
    (await nights()).map(night => night.id),
    [tonight.id],
  );
  assert.equal((await noticesOf(member, 'event_cancelled')).length, 2);
  assert.deepEqual((await host.get(`${group.path}/recurrences`)).items, []);
  await assert.rejects(host.patch(path, {time: '20:00'}), {
    code: 'recurrence_stopped',
  });
});

test('a recurrence stops when its host leaves the group', async () => {
  const {host, member, group, path, nights} = await startRecurrence(server);
  await act(host, group, 'hand-over', member);
  await host.delete(`${group.path}/membership`);
  assert.equal((await member.get(path)).active, false);
  assert.deepEqual(await nights(), []);
});

test('deleting the group cancels its nights', async () => {
  const {host, group, path, nights} = await startRecurrence(server);
  const [{id}] = await nights();
  await host.delete(group.path);
  assert.equal((await host.get(`/api/events/${id}`)).status, 'cancelled');
  await assert.rejects(host.get(path), {status: 404});
});

test("deleting the host's account cancels the nights and erases the address", async () => {
  const address = '9 Hidden Lane, London';
  const {host, nights} = await startRecurrence(server, {
    location: {address, ...PINS.London},
  });
  await host.delete('/api/me');
  assert.deepEqual(await nights(), []);
  assert.deepEqual(
    await server.db.many(
      sql`SELECT id FROM locations WHERE address = ${address}`,
    ),
    [],
  );
});
