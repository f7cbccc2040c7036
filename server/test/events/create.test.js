import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayFromNow, sampleEvent} from '../../../dev/samples.mjs';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const [host, stranger] = await Promise.all(
  ['Ada', 'Bo'].map(name => server.signUp(name)),
);
const hostEvent = (fields, headers) =>
  host.post('/api/events', sampleEvent(fields), headers);

test('a new event is private, at a home, with the host seated', async () => {
  const event = await hostEvent({
    visibility: undefined,
    location: {kind: undefined},
  });
  assert.deepEqual(
    [event.visibility, event.location.kind, event.goingCount, event.timezone],
    ['private', 'home', 1, 'America/Los_Angeles'],
  );
  await assert.rejects(stranger.get(`/api/events/${event.id}`), {status: 404});
  const invited = await stranger.get(
    `/api/events/${event.id}?invite=${event.inviteCode.toLowerCase()}`,
  );
  assert.deepEqual(
    [invited.location.address, invited.location.town, invited.inviteCode],
    [null, 'Portland', undefined],
  );
});

test('a repeated Idempotency-Key makes one event', async () => {
  const key = {'idempotency-key': 'first-try'};
  const [first, second] = await Promise.all([
    hostEvent({}, key),
    hostEvent({}, key),
  ]);
  assert.equal(first.id, second.id);
  await assert.rejects(hostEvent({title: 'Something else'}, key), {
    status: 409,
  });
});

test('bad fields are each named', async () => {
  const {status, body} = await host.send(
    'POST',
    '/api/events',
    sampleEvent({
      title: 'x'.repeat(101),
      playerLimit: 1,
      localStart: '2031-02-30T19:00',
      notes: 'a\0b',
      location: {lat: 'north'},
    }),
  );
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.error.fields).sort(), [
    'localStart',
    'location.lat',
    'notes',
    'playerLimit',
    'title',
  ]);
});

test('a past start and an eight-day event are refused', async () => {
  await assert.rejects(
    hostEvent({
      localStart: `${dayFromNow(-2)}T19:00`,
      localEnd: `${dayFromNow(-2)}T22:00`,
    }),
    /already passed/,
  );
  await assert.rejects(
    hostEvent({localEnd: `${dayFromNow(15)}T19:00`}),
    /7 days/,
  );
});

test('more than 50 players needs Pro', async () => {
  await assert.rejects(hostEvent({playerLimit: 51}), {
    status: 403,
    code: 'upgrade_required',
  });
  const pro = await server.signUp('Pro', {tier: 'pro'});
  assert.equal(
    (await pro.post('/api/events', sampleEvent({playerLimit: 200})))
      .playerLimit,
    200,
  );
});

test('a Magic format is one of the fourteen, in any case', async () => {
  assert.equal(
    (await hostEvent({gameSystem: 'MTG', format: ' commander'})).format,
    'Commander',
  );
  await assert.rejects(
    hostEvent({gameSystem: 'mtg', format: 'Chess'}),
    /Format must be one of/,
  );
});
