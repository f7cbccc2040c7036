import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {forgetOldNotices} from '../../src/notifications/inbox.js';
import {notify} from '../../src/notifications/notify.js';
import {sql} from '../../src/platform/database.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const {db, signUp} = server;

const tell = (person, body, extras) =>
  db.transaction(tx =>
    notify(tx, [person.id], {
      kind: 'message',
      title: 'Tuesday club',
      body,
      target: {type: 'badges'},
      ...extras,
    }),
  );
const inboxOf = async person => (await person.get('/api/notifications')).items;
const bodiesOf = notices => notices.map(notice => notice.body);
const unreadOf = async person =>
  (await person.get('/api/notifications/unread')).count;

test('the inbox pages newest first, and a new notice does not shift a page', async () => {
  const ada = await signUp('Ada');
  const sent = Array.from({length: 25}, (_, index) => `Notice ${index}`);
  for (const body of sent) await tell(ada, body);

  const first = await ada.get('/api/notifications');
  await tell(ada, 'Latecomer');
  const second = await ada.get(`/api/notifications?cursor=${first.nextCursor}`);
  assert.deepEqual(bodiesOf([...first.items, ...second.items]), sent.reverse());
  assert.equal(second.nextCursor, null);
  assert.equal(await unreadOf(ada), 26);
  await assert.rejects(ada.get('/api/notifications?cursor=%00'), {status: 400});
});

test("reading one notice or all of them touches nobody else's", async () => {
  const [ada, bo] = await Promise.all([signUp('Ada'), signUp('Bo')]);
  for (const person of [ada, ada, ada, bo]) await tell(person, 'Hello');
  const [{id}] = await inboxOf(ada);

  for (const foreignId of [id, randomUUID(), 'nonsense'])
    await assert.rejects(bo.put(`/api/notifications/${foreignId}/read`), {
      status: 404,
    });
  assert.equal(await unreadOf(ada), 3);

  await ada.put(`/api/notifications/${id}/read`);
  const [{readAt}] = await inboxOf(ada);
  await ada.put(`/api/notifications/${id}/read`);
  assert.equal(await unreadOf(ada), 2);

  await ada.put('/api/notifications/read');
  assert.deepEqual([await unreadOf(ada), await unreadOf(bo)], [0, 1]);
  assert.equal((await inboxOf(ada))[0].readAt, readAt);
});

test('notices fold into one while it is unread, and start anew once it is read', async () => {
  const ada = await signUp('Ada');
  const summary = async () =>
    (await inboxOf(ada)).map(({body, count}) => `${body} x${count}`);
  await tell(ada, 'One', {foldKey: 'chat'});
  await tell(ada, 'Other');
  await tell(ada, 'Two', {foldKey: 'chat'});
  assert.deepEqual(await summary(), ['Two x2', 'Other x1']);

  await ada.put('/api/notifications/read');
  await tell(ada, 'Three', {foldKey: 'chat'});
  assert.deepEqual(await summary(), ['Three x1', 'Two x2', 'Other x1']);
});

test("a blocked player's notices are hidden, and they cause no new ones", async () => {
  const [ada, pest] = await Promise.all([signUp('Ada'), signUp('Pest')]);
  await tell(ada, 'From nobody');
  await tell(ada, 'Before the block', {actorId: pest.id});
  await db.run(
    sql`INSERT INTO blocks (blocker_id, blocked_id) VALUES (${ada.id}, ${pest.id})`,
  );
  await tell(ada, 'During the block', {actorId: pest.id});
  assert.deepEqual(bodiesOf(await inboxOf(ada)), ['From nobody']);
  assert.equal(await unreadOf(ada), 1);

  await db.run(sql`DELETE FROM blocks WHERE blocker_id = ${ada.id}`);
  assert.deepEqual(bodiesOf(await inboxOf(ada)), [
    'Before the block',
    'From nobody',
  ]);
});

test('notices are forgotten after 90 days', async () => {
  const ada = await signUp('Ada');
  for (const days of ['89', '91']) await tell(ada, days);
  await db.run(sql`
    UPDATE notifications SET created_at = now() - make_interval(days => body::int)
    WHERE user_id = ${ada.id}`);
  await forgetOldNotices({}, server.context);
  assert.deepEqual(bodiesOf(await inboxOf(ada)), ['89']);
});
