import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dayFromNow} from '../../../dev/samples.mjs';
import {listGroupEvents} from '../../src/events/lists.js';
import {formGroup} from '../groups/support.js';
import {signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {shiftEvent} from '../support/timeTravel.js';
import {hostEvent} from './support.js';

const server = await startTestServer();
const [ada, bo, cy, di] = await signUpAll(server, ['Ada', 'Bo', 'Cy', 'Di']);
const titlesOf = ({items}) => items.map(event => event.title);
const inDays = (days, title, fields) => ({
  title,
  localStart: `${dayFromNow(days)}T19:00`,
  localEnd: `${dayFromNow(days)}T22:00`,
  ...fields,
});

test('my events are listed by my role in them', async () => {
  await hostEvent(ada, inDays(5, 'Hosting', {hostPlays: false}));
  await hostEvent(bo, inDays(4, 'Going'), [ada]);
  await hostEvent(bo, inDays(3, 'Waiting', {playerLimit: 2}), [cy, ada]);
  await ada.delete((await hostEvent(bo, inDays(3, 'Left'), [ada])).seat);
  await shiftEvent(
    server.db,
    (await hostEvent(bo, inDays(3, 'Played'), [ada])).id,
    'end',
  );
  await ada.post(
    `${(await hostEvent(ada, inDays(3, 'Cancelled'))).path}/cancel`,
  );

  const expected = {
    upcoming: ['Waiting', 'Going', 'Hosting'],
    hosting: ['Hosting'],
    going: ['Going'],
    waiting: ['Waiting'],
    past: ['Cancelled', 'Played'],
  };
  for (const [role, titles] of Object.entries(expected))
    assert.deepEqual(
      titlesOf(await ada.get(`/api/me/events?role=${role}`)),
      titles,
    );
  await assert.rejects(ada.get('/api/me/events?role=judge'), {status: 400});
});

test('events that share a start are paged without gaps or repeats', async () => {
  const ids = [];
  for (let i = 0; i < 23; i++) ids.push((await hostEvent(di)).id);
  const first = await di.get('/api/me/events');
  const second = await di.get(`/api/me/events?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(event => event.id),
    ids.sort(),
  );
  assert.equal(second.nextCursor, null);
});

test("a group's private events are listed for its members alone", async () => {
  const {id: groupId} = await formGroup(bo, [cy]);
  await hostEvent(bo, inDays(3, 'Private', {groupId, visibility: 'private'}));
  await hostEvent(bo, inDays(4, 'Public', {groupId}));
  const titlesFor = async ({id}) =>
    titlesOf(await listGroupEvents(server.db, groupId, id));
  assert.deepEqual(
    [await titlesFor(cy), await titlesFor(di)],
    [['Private', 'Public'], ['Public']],
  );
});
