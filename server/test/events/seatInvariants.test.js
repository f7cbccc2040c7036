import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seatsOf} from '@tablemoot/rules/events';
import fc from 'fast-check';
import {releaseAllSeats} from '../../src/events/release.js';
import {signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {hostEvent} from './support.js';

const server = await startTestServer();
const {db} = server;
const people = await signUpAll(server, ['Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Flo']);
const [host, ...players] = people;

const onParty =
  (method, suffix) =>
  async ({path}, person, n) => {
    const {attendees, waitlist, removed} = await host.get(path);
    const parties = [...removed, ...attendees, ...waitlist];
    const party = parties[n % parties.length];
    return party && host.send(method, `${path}/players/${party.id}${suffix}`);
  };

const ACTIONS = {
  register: ({seat}, person) => person.send('PUT', seat),
  setGuests: ({seat}, person, n) => person.send('PUT', seat, {guests: n % 4}),
  leave: ({seat}, person) => person.send('DELETE', seat),
  setLimit: ({path}, person, n) =>
    host.send('PATCH', path, {playerLimit: 2 + n}),
  setHostPlays: ({path}, person, n) =>
    host.send('PATCH', path, {hostPlays: n % 2 === 0}),
  addWalkIn: ({path}) =>
    host.send('POST', `${path}/players`, {name: 'Walk-in'}),
  remove: onParty('DELETE', ''),
  letBack: onParty('POST', '/let-back'),
  // What a ban, a block and a deleted account all do.
  release: (event, person) =>
    db.transaction(tx => releaseAllSeats(tx, person.id)),
};

const step = fc.record({
  action: fc.constantFrom('setGuests', 'setGuests', ...Object.keys(ACTIONS)),
  who: fc.nat(people.length - 1),
  n: fc.nat(6),
});
// The steps of one round are sent at the same moment.
const rounds = maxLength =>
  fc.array(fc.array(step, {minLength: 1, maxLength: 3}), {
    maxLength,
    size: 'max',
  });

async function play(event, round) {
  const replies = await Promise.all(
    round.map(({action, who, n}) => ACTIONS[action](event, people[who], n)),
  );
  assert.deepEqual(
    replies.filter(reply => reply?.status >= 500),
    [],
  );
  const now = await host.get(event.path);
  assert.deepEqual(
    [now.goingCount, now.waitlistCount],
    [seatsOf(...now.attendees), seatsOf(...now.waitlist)],
  );
  assert.ok(now.goingCount <= now.playerLimit);
  return now;
}

test('no sequence of actions overfills an event, or leaves waiting a party that fits', async () => {
  await fc.assert(
    fc.asyncProperty(rounds(16), rounds(3), async (whileOpen, afterStart) => {
      const event = await hostEvent(
        host,
        {playerLimit: 4, maxGuests: 3},
        players,
      );
      for (const round of whileOpen) {
        const {waitlist, playerLimit, goingCount} = await play(event, round);
        assert.deepEqual(
          waitlist.filter(party => seatsOf(party) <= playerLimit - goingCount),
          [],
        );
      }

      await shiftEvent(db, event.id, 'start');
      const {waitlist} = await host.get(event.path);
      const waitedAtStart = ({id, user}) =>
        user?.id !== host.id && waitlist.some(party => party.id === id);
      for (const round of afterStart)
        assert.deepEqual(
          (await play(event, round)).attendees.filter(waitedAtStart),
          [],
        );
      await host.post(`${event.path}/cancel`);
    }),
    {seed: 20270107, numRuns: 15},
  );
});
