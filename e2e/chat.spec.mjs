import {storeMessage} from '../server/src/chat/send.js';
import {sql} from '../server/src/platform/database.js';
import {bodiesOf, historyPath, roomOf} from '../server/test/chat/support.js';
import {formGroup} from '../server/test/groups/support.js';
import {openFromInbox} from './support/inbox.mjs';
import {expect, test as base} from './support/test.mjs';

/** Ada and Ben share a group, and Ben's greeting waits in Ada's inbox. */
const test = base.extend({
  async chat({server, signUp}, provide) {
    const ada = await signUp('Ada Lovelace', {tier: 'basic'});
    const ben = await signUp('Benedict Featherstonehaugh III', {tier: 'basic'});
    const room = await roomOf(ada, 'group', await formGroup(ada, [ben]));
    const benSays = body =>
      storeMessage(server.db, ben.id, {roomId: room.id, body});
    const stored = async () =>
      bodiesOf((await ada.get(historyPath(room))).items);
    await benSays('Hello all');
    await provide({ada, ben, room, benSays, stored});
  },
});

const openChat = (phone, words = 'Hello all') => openFromInbox(phone, words);
const bubble = (phone, text) =>
  phone.getByRole('log').getByText(text, {exact: true});

async function openAdasChat(openPhone, {ada}) {
  const phone = await openPhone({person: ada});
  await openChat(phone);
  await expect(bubble(phone, 'Hello all')).toBeVisible();
  return phone;
}

async function send(phone, text) {
  await phone.field('Message').fill(text);
  await phone.button('Send').click();
}

/** Lets a test drop the frames that `link.loses` matches, in either direction. */
async function lossyLink(phone) {
  const link = {loses: null};
  await phone.routeWebSocket(/socket\.io/, app => {
    const server = app.connectToServer();
    const passTo = end => frame => link.loses?.test(frame) || end.send(frame);
    app.onMessage(passTo(server));
    server.onMessage(passTo(app));
    link.cut = () => Promise.all([app.close(), server.close()]);
  });
  await phone.relaunch();
  return link;
}

test('two people talk, and one reports the other', async ({
  chat,
  server,
  openPhone,
}) => {
  await server.db.run(sql`
    UPDATE chat_messages SET created_at = now() - interval '3 days' WHERE room_id = ${chat.room.id}`);
  const adas = await openAdasChat(openPhone, chat);
  await expect(adas.button('Send')).toBeDisabled();
  await send(adas, 'Catan <b>tonight</b>?');
  await expect(adas.getByLabel(/^Sent at/)).toBeVisible();

  const bens = await openPhone({person: chat.ben});
  await openChat(bens, 'Catan');
  const long = `Yes! Rules are at https://example.test/${'very-long'.repeat(8)}\nI'll bring snacks.`;
  await send(bens, long);
  await send(bens, '🎲');
  await expect(bubble(adas, '🎲')).toBeInViewport();
  await adas
    .field('Message')
    .fill('Lovely.\nCome round at seven,\nand ring the upper bell.\nTwice.');
  await expect(bubble(adas, '🎲')).toBeInViewport({ratio: 1});
  await adas.review('chat');

  await bubble(adas, '🎲').click();
  await adas.review('chat-menu');
  await adas.button('Report message').click();
  await adas.getByRole('radio').first().click();
  await adas.button('Send report').click();
  await expect(adas.text('Report sent. Thank you.')).toBeVisible();
  await bubble(adas, '🎲').click();
  await adas.button('View profile').click();
  await expect(adas.heading(chat.ben.displayName)).toBeVisible();
});

test('a reconnect fetches what was missed, in order, and older pages load', async ({
  chat,
  openPhone,
}) => {
  const phone = await openAdasChat(openPhone, chat);
  await phone.field('Message').fill('x'.repeat(2001));
  await expect(
    phone.text('Message can be at most 2,000 characters.'),
  ).toBeVisible();
  await phone.review('chat-too-long');
  await phone.field('Message').fill('Still there?');
  await phone.goOffline();
  await expect(phone.button('Send')).toBeDisabled();
  await phone.review('chat-offline');

  for (let i = 1; i <= 70; i++) await chat.benSays(`Missed ${i}`);
  await phone.goOnline();
  await expect(bubble(phone, 'Missed 70')).toBeInViewport();
  const topOf = async text => (await bubble(phone, text).boundingBox()).y;
  expect(await topOf('Missed 69')).toBeLessThan(await topOf('Missed 70'));
  await phone.review('chat-long');

  await phone.getByRole('log').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -3000);
    await expect(bubble(phone, 'Hello all')).toBeInViewport({timeout: 500});
  }).toPass();
  await phone.button('Send').click();
  await expect(bubble(phone, 'Still there?')).toBeInViewport();
});

test('an unsent message and a draft survive a force-quit', async ({
  chat,
  openPhone,
}) => {
  const phone = await openPhone({person: chat.ada});
  const link = await lossyLink(phone);
  await openChat(phone);
  link.loses = /"message"/;
  await send(phone, 'On my way');
  await expect(bubble(phone, 'Sending')).toBeVisible();
  await phone.field('Message').fill('Half a thought');
  await phone.review('chat-sending');

  link.loses = null;
  await phone.relaunch();
  await openChat(phone);
  await expect(bubble(phone, 'Not sent')).toBeVisible();
  await expect(phone.field('Message')).toHaveValue('Half a thought');
  await phone.review('chat-failed');
  await phone.button('Retry').click();
  await expect(phone.getByLabel(/^Sent at/)).toBeVisible();
  expect(await chat.stored()).toEqual(['On my way', 'Hello all']);
});

test('a message whose answer was lost is not doubled', async ({
  chat,
  openPhone,
}) => {
  const phone = await openPhone({person: chat.ada});
  const link = await lossyLink(phone);
  await openChat(phone);
  await expect(bubble(phone, 'Hello all')).toBeVisible();
  link.loses = /"position"/;
  await send(phone, 'Just once');
  await expect.poll(chat.stored).toEqual(['Just once', 'Hello all']);

  await link.cut();
  await expect(phone.getByLabel(/^Sent at/)).toBeVisible();
  await expect(bubble(phone, 'Just once')).toHaveCount(1);
  await expect(phone.button('Retry')).toBeHidden();
});

test('a Free member is offered the upgrade in place of group chat', async ({
  chat,
  server,
  openPhone,
}) => {
  const phone = await openAdasChat(openPhone, chat);
  await server.db.run(
    sql`UPDATE users SET tier = 'free' WHERE id = ${chat.ada.id}`,
  );
  await phone.relaunch();
  await openChat(phone);
  await expect(phone.text(/Group chat needs the Basic plan/)).toBeVisible();
  await expect(phone.getByRole('log')).toBeHidden();
  await phone.review('chat-upgrade');
  await phone.button('See plans').click();
  await expect(phone.heading('Plans')).toBeVisible();
});

test('a failed refresh keeps the messages and offers another try', async ({
  chat,
  openPhone,
}) => {
  const phone = await openAdasChat(openPhone, chat);
  const error = {code: 'server_error', message: 'Something went wrong.'};
  await phone.route(/\/messages/, route =>
    route.fulfill({status: 500, json: {error}}),
  );
  // Ben's message is stored and never emitted, so Ada's shows a gap before it.
  await chat.benSays('Lost on the way');
  await send(phone, 'Anyone there?');
  await expect(phone.text(error.message)).toBeVisible();
  await expect(bubble(phone, 'Anyone there?')).toBeVisible();
  await phone.review('chat-refresh-failed');

  await phone.unroute(/\/messages/);
  await phone.button('Try again').click();
  await expect(bubble(phone, 'Lost on the way')).toBeVisible();
});
