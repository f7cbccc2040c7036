import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MESSAGES_A_MINUTE} from '@tablemoot/rules/chat';
import {announceMessages} from '../../src/chat/notices.js';
import {sql} from '../../src/platform/database.js';
import {formGroup} from '../groups/support.js';
import {eventually} from '../support/eventually.js';
import {noticesOf, signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {bodiesOf, enter, historyPath, roomOf} from './support.js';

const server = await startTestServer();
const peer = await server.startPeer();

async function startChat() {
  const [ada, ben] = await signUpAll(server, ['Ada', 'Ben'], {tier: 'basic'});
  const group = await formGroup(ada, [ben]);
  const room = await roomOf(ada, 'group', group);
  const adas = await enter(await server.connect(ada), room);
  return {ada, ben, group, room, adas};
}

async function messageNotices(person) {
  await server.jobsDone();
  const {items} = await person.get('/api/notifications');
  return items.filter(notice => notice.kind === 'message');
}

test("two people on different servers see each other's messages", async () => {
  const {ada, ben, room, adas} = await startChat();
  const bens = await enter(await peer.connect(ben), room);

  const sent = await adas.say('  Catan <b>tonight</b>?\r\nAt mine ');
  assert.equal(sent.body, 'Catan <b>tonight</b>?\nAt mine');
  assert.deepEqual(sent.sender, {
    id: ada.id,
    displayName: 'Ada',
    photoId: null,
  });
  assert.deepEqual(await bens.hears('message:new'), sent);

  // The spec's bare form, and too long for one NOTIFY.
  const dice = '🎲'.repeat(2000);
  bens.emit('message', room.id, dice);
  await adas.hears('message:new', message => message.body === dice);
  const {items} = await ben.get(historyPath(room));
  assert.deepEqual(bodiesOf(items), [dice, sent.body]);
});

test('a retry, even on another server at once, stores and delivers one message', async () => {
  const {ada, room, adas} = await startChat();
  const again = await enter(await peer.connect(ada), room);
  const [first, second] = await Promise.all([
    adas.say('Once', 'try-1'),
    again.say('Once', 'try-1'),
  ]);
  assert.equal(first.id, second.id);

  await adas.hears('message:new');
  await again.say('Done');
  await adas.hears('message:new', message => message.body === 'Done');
  assert.deepEqual(bodiesOf(adas.heard('message:new')), ['Once', 'Done']);
  assert.equal((await ada.get(historyPath(room))).items.length, 2);
});

test('a burst keeps its order, pages without gaps and stops at the rate limit', async () => {
  const {ben, room, adas} = await startChat();
  const bodies = Array.from({length: MESSAGES_A_MINUTE}, (_, i) => `No. ${i}`);
  await Promise.all(bodies.map(body => adas.say(body, body)));
  assert.equal((await adas.say('One more')).error.code, 'rate_limited');
  assert.equal((await adas.say('No. 3', 'No. 3')).position, 4);

  const read = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await ben.get(`${historyPath(room)}?cursor=${cursor}`);
    assert.ok(page.items.length <= 50);
    read.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(bodiesOf(read).reverse(), bodies);
});

test('history read while two people write is complete as far as it says', async () => {
  const {ben, room, adas} = await startChat();
  const bens = await enter(await peer.connect(ben), room);
  for (let i = 0; i < 20; i++) [adas, bens].forEach(one => one.say('Go'));

  await eventually(async () => {
    const {items, upTo} = await ben.get(historyPath(room));
    assert.equal(items.length, upTo);
    return upTo === 40;
  });
});

test('bad input is refused on the answer and as an error event', async () => {
  const {ada, room, adas} = await startChat();
  for (const body of ['', '  ', 'x'.repeat(2001), 'a\0b', 7, {a: 1}, null])
    assert.equal((await adas.say(body)).error.code, 'invalid_input');
  await adas.hears('error', ({message}) => /2,000 characters/.test(message));

  const join = async id => (await adas.emitWithAck('join', id)).error.code;
  assert.equal(await join(`user:${ada.id}`), 'invalid_input');
  assert.equal(await join(randomUUID()), 'not_found');
  const statusOf = async path => (await ada.send('GET', path)).status;
  assert.equal(await statusOf(`${historyPath(room)}?cursor=x`), 400);
  assert.equal(await statusOf('/api/chat-rooms?kind=deck&refId=1'), 400);
  assert.equal(
    await statusOf(`/api/chat-rooms?kind=event&refId=${room.refId}`),
    404,
  );
  assert.deepEqual((await ada.get(historyPath(room))).items, []);
});

test('those outside the room get one folded notice, which joining reads', async () => {
  const {ada, ben, group, room, adas} = await startChat();
  await Promise.all(['One', 'Two', 'Three'].map(body => adas.say(body)));
  await announceMessages({roomId: room.id}, server.context);

  const [notice, ...others] = await messageNotices(ben);
  assert.deepEqual(others, []);
  assert.deepEqual(
    [notice.title, notice.body, notice.count, notice.target],
    [group.name, 'Ada: Three', 3, {type: 'chat', kind: 'group', id: group.id}],
  );
  assert.deepEqual(await messageNotices(ada), []);
  assert.ok((await noticesOf(ada, 'badge')).includes('Chatting: Bronze'));

  const bens = await enter(await peer.connect(ben), room);
  await adas.say('Seen live');
  const unread = async () =>
    bodiesOf((await messageNotices(ben)).filter(one => !one.readAt));
  assert.deepEqual(await unread(), []);

  await bens.emitWithAck('leave', room.id);
  await adas.say('Missed');
  assert.deepEqual(await unread(), ['Ada: Missed']);
  await bens.hears('notification', ({body}) => body === 'Ada: Missed');
  assert.deepEqual(bodiesOf(bens.heard('message:new')), ['Seen live']);
});

test('neither a closed socket nor one on a dead server counts as present', async () => {
  const {ben, room, adas} = await startChat();
  (await enter(await peer.connect(ben), room)).disconnect();
  const bensRow = sql`SELECT 1 FROM chat_listeners WHERE user_id = ${ben.id}`;
  await eventually(async () => !(await server.db.one(bensRow)));
  await server.db.run(sql`
    INSERT INTO chat_listeners (room_id, socket_id, user_id, seen_at)
    VALUES (${room.id}, 'dead', ${ben.id}, now() - interval '2 minutes')`);

  await adas.say('Anyone?');
  assert.deepEqual(bodiesOf(await messageNotices(ben)), ['Ada: Anyone?']);
});

test('deleting an account erases its messages and the notices of them', async () => {
  const {ada, ben, room, adas} = await startChat();
  await adas.say('Forget me');
  assert.equal((await messageNotices(ben)).length, 1);
  await ada.delete('/api/me');
  assert.deepEqual((await ben.get(historyPath(room))).items, []);
  assert.deepEqual(await messageNotices(ben), []);
});
