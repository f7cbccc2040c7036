import {notify} from '../server/src/notifications/notify.js';
import {sql} from '../server/src/platform/database.js';
import {hostIn, TOWNS} from './support/discover.mjs';
import {expect, test} from './support/test.mjs';

const hostPrivately = host =>
  hostIn(host, TOWNS.eureka, {title: 'Friday euros', visibility: 'private'});

test('a registration reaches PushService and the bell, and a tap opens its event', async ({
  openPhone,
  signUp,
}) => {
  const [host, bo] = await Promise.all([signUp('Ada'), signUp('Bo')]);
  const event = await hostPrivately(host);
  const phone = await openPhone({person: host});
  await expect
    .poll(async () => (await host.get('/api/me')).pushToken)
    .toBe('recording-push-token');
  await phone.button('Inbox').click();
  await expect(phone.heading('Nothing here yet')).toBeVisible();
  await phone.review('inbox-empty');
  await phone.button('Back').click();

  await bo.put(`/api/events/${event.id}/registration`, {
    invite: event.inviteCode,
  });
  await phone.button('Inbox, 1 unread').waitFor();
  expect(await phone.evaluate(() => window.recordedPush.shown)).toMatchObject([
    {kind: 'registration', title: 'Friday euros'},
  ]);
  await phone.evaluate(() =>
    window.recordedPush.tap(window.recordedPush.shown[0]),
  );
  await expect(phone.heading('Friday euros')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.button('Inbox')).toBeVisible();
});

test('the inbox sorts notices by age, folds a chat, and marks them read', async ({
  openPhone,
  signUp,
  server: {db},
}) => {
  const ada = await signUp('Ada');
  const {id} = await hostPrivately(ada);
  const event = {type: 'event', id};
  const chat = {type: 'chat', kind: 'event', id};
  for (const [daysAgo, kind, title, body, target] of [
    [
      30,
      'badge',
      'New badge',
      'You earned bronze for hosting.',
      {type: 'badges'},
    ],
    [4, 'group', 'Tuesday club', 'This group was deleted.', {type: 'group'}],
    [3, 'event_changed', 'Friday euros changed', '19:00 → 20:00', event],
    [0, 'promotion', "You're in: Friday euros", 'A seat opened up.', event],
    [0, 'message', 'Friday euros', 'Bo: Who has Brass?', chat],
    [
      0,
      'message',
      'Friday euros',
      `Cy: ${'I can bring it. '.repeat(12)}`,
      chat,
    ],
  ]) {
    const foldKey = kind === 'message' ? id : null;
    await db.transaction(tx =>
      notify(tx, [ada.id], {kind, title, body, target, foldKey}),
    );
    await db.run(sql`
      UPDATE notifications SET created_at = now() - make_interval(days => ${daysAgo})
      WHERE user_id = ${ada.id} AND kind = ${kind}`);
  }

  const phone = await openPhone({person: ada});
  await phone.button('Inbox, 5 unread').click();
  for (const section of ['Today', 'Last 7 days', 'Earlier'])
    await expect(phone.heading(section)).toBeVisible();
  await expect(phone.button(/Cy: I can bring it/)).toContainText('2 messages');

  await phone.button(/^Unread: New badge/).click();
  await expect(phone.heading('Badges')).toBeVisible();
  await phone.button('Back').click();
  await phone.button(/^Unread: Tuesday club/).click();
  await expect(phone.tab('Groups')).toHaveAttribute('aria-selected', 'true');
  await phone.button('Inbox, 3 unread').click();
  await expect(phone.button(/^Unread/)).toHaveCount(3);
  await phone.review('inbox');

  await phone.button('Mark all read').click();
  await expect(phone.button(/^Unread/)).toHaveCount(0);
  await expect(phone.button('Mark all read')).toBeHidden();
  expect(await ada.get('/api/notifications/unread')).toEqual({count: 0});

  await phone.button(/Cy: I can bring it/).click();
  await expect(phone.field('Message')).toBeVisible();
});
