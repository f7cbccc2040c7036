import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayFromNow} from '../../../dev/samples.mjs';
import {formGroup} from '../groups/support.js';
import {startTestServer} from '../support/testServer.js';
import {HOME, hostEvent} from './support.js';

const server = await startTestServer();

// What each viewer learns from each outlet: that there is an (e)vent, its
// players' (n)ames, the home's (a)ddress, label or pin, and the (i)nvite code.
const OUTLETS = [
  'api',
  'search',
  'linkPage',
  'calendar',
  'mail',
  'inbox',
  'socket',
];
const EXPECTED = {
  private: {
    stranger: ['', '', '', '', '', '', ''],
    linkHolder: ['en', '', 'ei', 'ei', '', '', 'e'],
    waiting: ['en', '', '', 'e', 'e', 'e', 'e'],
    going: ['ena', '', '', 'ea', 'ea', 'e', 'e'],
    trusted: ['ena', '', '', 'ea', 'ea', 'e', 'e'],
    removed: ['', '', '', '', '', 'e', ''],
    member: ['ena', '', '', 'ea', '', '', 'e'],
    host: ['enai', '', '', 'ea', '', 'en', 'e'],
  },
  public: {
    stranger: ['en', 'e', 'e', 'e', '', '', 'e'],
    linkHolder: ['en', 'e', 'e', 'e', '', '', 'e'],
    waiting: ['en', 'e', 'e', 'e', 'e', 'e', 'e'],
    going: ['en', 'e', 'e', 'e', 'e', 'e', 'e'],
    trusted: ['ena', 'ea', 'e', 'ea', 'ea', 'e', 'e'],
    removed: ['en', 'e', 'e', 'e', '', 'e', 'e'],
    member: ['ena', 'ea', 'e', 'ea', '', '', 'e'],
    host: ['enai', 'ea', 'e', 'ea', '', 'en', 'e'],
  },
};

/** An event at a home with one of each viewer, who all watch as its time and address change. */
async function stage(visibility) {
  const people = {};
  for (const role of Object.keys(EXPECTED[visibility]))
    people[role] = await server.signUp(`Name of ${role}`);
  const {host, member, going, trusted, removed, waiting} = people;
  const group = await formGroup(host, [member]);
  const event = await hostEvent(
    host,
    {visibility, location: HOME, playerLimit: 3, groupId: group.id},
    [removed, trusted, going, waiting],
  );
  for (const player of [trusted, removed])
    await host.patch(await event.partyPath(player), {addressShared: true});
  await host.delete(await event.partyPath(removed));
  await server.jobsDone();

  people.linkHolder.invite = event.inviteCode;
  for (const person of Object.values(people)) {
    person.socket = await server.connect(person);
    const {error} = await person.socket.emitWithAck('watch', {
      type: 'event',
      id: event.id,
      invite: person.invite,
    });
    person.isWatching = !error;
  }
  await host.patch(event.path, {
    localStart: `${dayFromNow(7)}T20:00`,
    location: {...HOME, address: '79 Hidden Lane'},
  });
  await server.jobsDone();
  for (const {socket} of [going, trusted, waiting])
    await socket.hears('notification');
  return {event, people};
}

async function readOutlets(event, person) {
  const query = person.invite ? `?invite=${person.invite}` : '';
  const bodyOf = async path => (await person.send('GET', path)).body;
  if (person.isWatching) await person.socket.hears('changed');
  const page = await person.send('GET', `/e/${event.id}${query}`);
  return {
    api: await bodyOf(event.path + query),
    search: await bodyOf(`/api/events?lat=${HOME.lat}&lon=${HOME.lon}`),
    // A refused page repeats the id that it was asked for.
    linkPage: [
      page.status === 200 ? page.body : page.body.replace(event.id, ''),
      await bodyOf(`/e/${event.id}/calendar.ics${query}`),
    ],
    calendar: await bodyOf(`${event.path}/calendar.ics${query}`),
    mail: server.mailbox.mailFor(person.email),
    inbox: await bodyOf('/api/notifications'),
    socket: person.socket.heard(),
  };
}

function secretsIn(output, event) {
  const unfolded = JSON.stringify(output).replaceAll('\\r\\n ', '');
  const secrets = {
    e: [event.id, event.title],
    n: ['Name of going'],
    a: ['Hidden Lane', 'attic', String(HOME.lat), String(HOME.lon)],
    i: [event.inviteCode],
  };
  return Object.keys(secrets)
    .filter(key => secrets[key].some(text => unfolded.includes(text)))
    .join('');
}

for (const visibility of Object.keys(EXPECTED)) {
  test(`no viewer learns more of a ${visibility} event than they may, by any outlet`, async () => {
    const {event, people} = await stage(visibility);
    const learned = {};
    for (const [role, person] of Object.entries(people)) {
      const outputs = await readOutlets(event, person);
      learned[role] = OUTLETS.map(outlet => secretsIn(outputs[outlet], event));
    }
    assert.deepEqual(learned, EXPECTED[visibility]);
  });
}

test("a player's marks and deck, and the removed list, are not for other players", async () => {
  const {event, people} = await stage('private');
  const {attendees, removed} = await people.going.get(event.path);
  const withPrivatePart = attendees.filter(
    party => 'deckId' in party || 'confirmed' in party,
  );
  assert.deepEqual(
    withPrivatePart.map(party => party.user.id),
    [people.going.id],
  );
  assert.equal(removed, undefined);
});
