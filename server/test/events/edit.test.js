import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayFromNow} from '../../../dev/samples.mjs';
import {sql} from '../../src/platform/database.js';
import {noticesOf, signUpAll} from '../support/people.js';
import {PINS} from '../support/smallGazetteer.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {HOME, hostEvent, namesOf} from './support.js';

const server = await startTestServer();
const [host, ...players] = await signUpAll(server, [
  'Ada',
  'Bo',
  'Cy',
  'Di',
  'Ed',
  'Flo',
  'Gus',
]);
const [bo, cy] = players;
const day = dayFromNow(7);
const changesFor = (person, event) => noticesOf(person, 'event_changed', event);

test('a change says what changed, once, to going and waiting players', async () => {
  const event = await hostEvent(host, {playerLimit: 2, title: 'Moved'}, [
    bo,
    cy,
  ]);
  const move = {localStart: `${day}T20:00`, version: event.version};
  await host.patch(event.path, move);
  await host.patch(event.path, move);
  await host.patch(event.path, {difficulty: 'advanced'});
  await server.jobsDone();

  for (const player of [bo, cy]) {
    assert.deepEqual(await changesFor(player, event), [
      'Difficulty: Beginner → Advanced',
      'Start: 19:00 → 20:00',
    ]);
    const mail = server.mailbox
      .mailFor(player.email)
      .filter(({subject}) => subject === 'Changed: Moved');
    assert.equal(mail.length, 1);
    assert.match(mail[0].text, /19:00 → 20:00/);
  }
  assert.deepEqual(await changesFor(host, event), []);
});

test('a save that changes nothing tells nobody', async () => {
  const event = await hostEvent(host, {localEnd: `${day}T00:00`}, [bo]);
  const before = await host.get(event.path);
  for (const changes of [
    undefined,
    before,
    {title: ` ${event.title} `, notes: '', localEnd: `${day}T00:00`},
  ])
    assert.deepEqual(await host.patch(event.path, changes), before);
  assert.deepEqual(await changesFor(bo, event), []);
});

test('an edit from a stale copy is refused', async () => {
  const {path, version} = await hostEvent(host);
  await host.patch(path, {title: 'First', version});
  await assert.rejects(host.patch(path, {title: 'Second', version}), {
    status: 409,
    code: 'stale_version',
  });
  assert.equal((await host.get(path)).title, 'First');
});

test('a limit raised from 4 to 6 promotes and tells the first two of three', async () => {
  const event = await hostEvent(host, {playerLimit: 4}, players);
  const raised = await host.patch(event.path, {playerLimit: 6});
  assert.deepEqual(
    [namesOf(raised.attendees).slice(4), namesOf(raised.waitlist)],
    [['Ed', 'Flo'], ['Gus']],
  );
  const told = await Promise.all(
    players.map(player => noticesOf(player, 'promotion', event)),
  );
  assert.deepEqual(
    told.map(notices => notices.length),
    [0, 0, 0, 1, 1, 0],
  );
});

test("the limit and the host's own seat are weighed together", async () => {
  const {path} = await hostEvent(host, {playerLimit: 3}, players.slice(0, 3));
  await assert.rejects(host.patch(path, {playerLimit: 2}), {status: 409});
  const without = await host.patch(path, {playerLimit: 2, hostPlays: false});
  assert.deepEqual(namesOf(without.attendees), ['Bo', 'Cy']);
  await assert.rejects(host.patch(path, {hostPlays: true}), {status: 409});
  const back = await host.patch(path, {playerLimit: 3, hostPlays: true});
  assert.deepEqual(namesOf(back.attendees), ['Bo', 'Cy', 'Ada']);
});

test('the zone follows a pin into another zone, and otherwise stays as the host set it', async () => {
  const {path, localStart} = await hostEvent(host, {
    timezone: 'America/Denver',
  });
  assert.equal(
    (await host.patch(path, {location: HOME})).timezone,
    'America/Denver',
  );
  const moved = await host.patch(path, {location: {...HOME, ...PINS.London}});
  assert.deepEqual(
    [moved.timezone, moved.localStart, moved.location.town],
    ['Europe/London', localStart, 'London'],
  );
});

test('a move names a venue but never a home, and changes no other event', async () => {
  const event = await hostEvent(host, {}, [bo]);
  const twin = await hostEvent(host);
  await host.patch(event.path, {location: HOME});
  await host.patch(await event.partyPath(bo), {addressShared: true});
  await host.patch(event.path, {
    location: {...HOME, address: '9 Far St', lat: 45.6},
  });
  assert.deepEqual(await changesFor(bo, event), [
    'The address has changed.',
    'Place: The Meeple Cellar, 410 SW Alder St, Portland → A home in Portland',
  ]);
  assert.equal((await bo.get(event.path)).location.address, null);
  assert.deepEqual((await host.get(twin.path)).location, twin.location);
});

test('a home that was first saved as a venue is not named in the correction', async () => {
  const event = await hostEvent(host, {location: {...HOME, kind: 'venue'}}, [
    bo,
  ]);
  await host.patch(event.path, {location: HOME});
  assert.deepEqual(await changesFor(bo, event), [
    'The place is now a home in Portland.',
  ]);
});

test("a new game system drops the old one's format and points", async () => {
  const {path} = await hostEvent(host, {
    gameSystem: 'warhammer40k',
    format: 'Incursion',
    points: 1000,
  });
  const {format, points} = await host.patch(path, {gameSystem: 'mtg'});
  assert.deepEqual([format, points], [null, null]);
});

test('a started event can be edited, and reopens when moved later', async () => {
  const event = await hostEvent(host, {playerLimit: 2}, [bo, cy]);
  await shiftEvent(server.db, event.id, 'start');
  assert.equal(
    (await host.patch(event.path, {playerLimit: 3})).waitlistCount,
    1,
  );
  const {localStart, localEnd} = event;
  assert.equal(
    (await host.patch(event.path, {localStart, localEnd})).waitlistCount,
    0,
  );
});

test('after a downgrade a large event stays editable, but cannot grow', async () => {
  const pro = await server.signUp('Pro', {tier: 'pro'});
  const {path} = await hostEvent(pro, {playerLimit: 100});
  await server.db.run(sql`UPDATE users SET tier = 'free' WHERE id = ${pro.id}`);
  assert.equal((await pro.patch(path, {playerLimit: 80})).playerLimit, 80);
  await assert.rejects(pro.patch(path, {playerLimit: 81}), {
    code: 'upgrade_required',
  });
});

test("bad edits and other people's edits are refused", async () => {
  const event = await hostEvent(host);
  await assert.rejects(bo.patch(event.path, {title: 'Mine'}), {status: 403});
  const badEdits = [
    null,
    [],
    'text',
    {title: null},
    {title: 'a\0'},
    {version: 'new'},
    {location: 'here'},
    {gameSystem: null},
    {gameIds: 13},
    {gameIds: [null]},
    {gameIds: [987654]},
    {groupId: event.id},
    {timezone: 'Mars/Olympus'},
    {
      localStart: `${dayFromNow(-2)}T19:00`,
      localEnd: `${dayFromNow(-2)}T22:00`,
    },
  ];
  for (const edit of badEdits)
    await assert.rejects(
      host.patch(event.path, edit),
      {status: 400},
      JSON.stringify(edit),
    );
});
