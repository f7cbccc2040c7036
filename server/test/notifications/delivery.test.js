import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NOTICE_KINDS} from '@tablemoot/rules/notices';
import {sampleEvent} from '../../../dev/samples.mjs';
import {mailNotice} from '../../src/notifications/delivery.js';
import {notify} from '../../src/notifications/notify.js';
import {sql} from '../../src/platform/database.js';
import {eventually} from '../support/eventually.js';
import {startTestServer} from '../support/testServer.js';

const KINDS = Object.keys(NOTICE_KINDS).sort();
const MAILED = ['event_cancelled', 'event_changed', 'promotion', 'reminder'];

const server = await startTestServer();
const {db, signUp} = server;
const host = await signUp('Host');
const event = await host.post('/api/events', sampleEvent());

const noticeOf = (kind, extras) => ({
  kind,
  title: kind,
  body: 'Something happened.',
  target: {type: 'event', id: event.id},
  ...extras,
});
const mailedKinds = person =>
  server.mailbox
    .mailFor(person.email)
    .map(mail => mail.subject)
    .filter(subject => KINDS.includes(subject))
    .sort();
const kindsOf = notices => notices.map(notice => notice.kind).sort();

for (const muted of KINDS) {
  test(`muting ${muted} stops it in the inbox, on the socket and in the mail, and nothing else`, async t => {
    const person = await signUp('Quiet', {mutedNotices: [muted]});
    const socket = await server.connect(person);
    t.after(() => socket.close());
    await db.transaction(async tx => {
      for (const kind of KINDS) await notify(tx, [person.id], noticeOf(kind));
    });
    await server.jobsDone();

    const isWanted = kind => kind !== muted;
    const wanted = KINDS.filter(isWanted);
    await eventually(
      () => socket.heard('notification').length >= wanted.length,
    );
    const {items} = await person.get('/api/notifications');
    assert.deepEqual(kindsOf(items), wanted);
    assert.deepEqual(kindsOf(socket.heard('notification')), wanted);
    assert.deepEqual(mailedKinds(person), MAILED.filter(isWanted));
  });
}

test('mail that is still queued when its kind is muted is not sent', async () => {
  const person = await signUp('Ada');
  await db.transaction(async tx => {
    await notify(tx, [person.id], noticeOf('reminder'));
    await tx.run(
      sql`UPDATE users SET muted_notices = '{reminder}' WHERE id = ${person.id}`,
    );
  });
  await server.jobsDone();
  assert.deepEqual(mailedKinds(person), []);
});

test('a mail job that runs twice sends once, but news folded into a notice is mailed', async () => {
  const person = await signUp('Ada');
  async function change() {
    await db.transaction(tx =>
      notify(tx, [person.id], noticeOf('event_changed', {foldKey: event.id})),
    );
    await server.jobsDone();
  }
  await change();
  const {items} = await person.get('/api/notifications');
  await mailNotice({id: items[0].id}, server.context);
  assert.equal(mailedKinds(person).length, 1);
  await change();
  assert.equal(mailedKinds(person).length, 2);
});

test('mail that goes late says when its news no longer holds', async () => {
  const person = await signUp('Ada');
  const {id} = await host.post('/api/events', sampleEvent());
  const seat = `/api/events/${id}/registration`;
  async function mailPromotion() {
    await db.transaction(tx =>
      notify(
        tx,
        [person.id],
        noticeOf('promotion', {target: {type: 'event', id}}),
      ),
    );
    await server.jobsDone();
    return server.mailbox
      .mailFor(person.email)
      .find(mail => mail.subject === 'promotion').text;
  }
  await person.put(seat);
  await person.delete(seat);
  assert.match(await mailPromotion(), /no longer part of this event/);
  await person.put(seat);
  await host.post(`/api/events/${id}/cancel`);
  assert.match(await mailPromotion(), /This event was cancelled/);
});

test('a change that is rolled back tells nobody', async () => {
  const person = await signUp('Ada');
  await assert.rejects(
    db.transaction(async tx => {
      await notify(tx, [person.id], noticeOf('promotion'));
      throw new Error('The change failed.');
    }),
    /The change failed/,
  );
  await server.jobsDone();
  assert.deepEqual((await person.get('/api/notifications')).items, []);
  assert.deepEqual(mailedKinds(person), []);
});

test('signing out clears the push token', async () => {
  const person = await signUp('Ada', {pushToken: 'this-phone'});
  const stored = () =>
    db.one(sql`SELECT push_token FROM users WHERE id = ${person.id}`);
  assert.deepEqual(await stored(), {pushToken: 'this-phone'});
  await person.delete('/api/auth/sessions/current');
  assert.deepEqual(await stored(), {pushToken: null});
});
