import assert from 'node:assert/strict';
import {test} from 'node:test';
import {resolveSchedule} from '../../src/events/schedule.js';
import {sql} from '../../src/platform/database.js';
import {signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {hostEvent, readCalendar} from './support.js';

const server = await startTestServer();
const [host, bo, cy] = await signUpAll(server, ['Ada', 'Bo', 'Cy']);
const fileOf = (person, event) => person.get(`${event.path}/calendar.ics`);
const calendarOf = async (person, event) =>
  readCalendar(await fileOf(person, event));

test('18:00 on 2027-07-10 in New York exports as 22:00Z', async () => {
  const event = await hostEvent(host);
  const {startsAt, endsAt} = resolveSchedule({
    localStart: '2027-07-10T18:00',
    localEnd: '2027-07-10T21:00',
    timezone: 'America/New_York',
  });
  await server.db.run(sql`
    UPDATE events SET starts_at = ${startsAt}, ends_at = ${endsAt} WHERE id = ${event.id}`);
  const {dtstart, dtend} = await calendarOf(host, event);
  assert.deepEqual(
    [dtstart, dtend],
    ['2027-07-10T22:00:00Z', '2027-07-11T01:00:00Z'],
  );
});

test('another parser reads awkward text back unchanged', async () => {
  const title = 'Dice; cards, "and" C:\\new';
  const notes = `Bring snacks, drinks; chairs\n\nEND:VEVENT\n  back\\nslash\t${'é🎲東京 '.repeat(60)}end`;
  const event = await hostEvent(host, {title, notes});
  const file = await fileOf(host, event);
  const {summary, description, location} = readCalendar(file);
  assert.deepEqual(
    [summary, description, location],
    [title, notes, 'The Meeple Cellar, 410 SW Alder St, Portland'],
  );
  assert.deepEqual(
    file.split('\r\n').filter(line => Buffer.byteLength(line) > 75),
    [],
  );
});

test('the UID stays while the SEQUENCE rises, and mail carries the file', async () => {
  const event = await hostEvent(host, {playerLimit: 2}, [bo, cy]);
  const first = await calendarOf(bo, event);
  assert.equal((await calendarOf(cy, event)).status, 'TENTATIVE');
  await host.patch(event.path, {title: 'Renamed'});
  const second = await calendarOf(bo, event);
  await host.post(`${event.path}/cancel`);
  await server.jobsDone();
  const mailed = readCalendar(
    server.mailbox.mailFor(bo.email)[0].attachments[0].content,
  );

  assert.deepEqual(
    [first, second, mailed].map(({uid, sequence, status}) => [
      uid,
      sequence,
      status,
    ]),
    [
      [first.uid, '1', 'CONFIRMED'],
      [first.uid, '2', 'CONFIRMED'],
      [first.uid, '3', 'CANCELLED'],
    ],
  );
});
