import {listReports} from '../server/src/moderation/reports.js';
import {hostInSalem} from './support/events.mjs';
import {expect, test} from './support/test.mjs';

const HOST = 'Bartholomew Featherstonehaugh';

async function visitHost({openPhone, signUp}) {
  const host = await signUp(HOST, {collectionPublic: true});
  await host.put('/api/collection/13');
  const ada = await signUp('Ada Quill');
  const event = await hostInSalem(host);
  const phone = await openPhone({person: ada, path: event.link});
  const hostRow = phone.button(`Hosted by ${HOST}`);
  await hostRow.waitFor();
  return {host, ada, phone, hostRow};
}

test("a player's page shows their badges and collection, and takes a report", async ({
  openPhone,
  signUp,
  server,
}) => {
  const {host, ada, phone, hostRow} = await visitHost({openPhone, signUp});
  await hostRow.click();
  await expect(
    phone.getByRole('img', {name: 'Collecting badge: Bronze'}),
  ).toBeVisible();
  await phone.review('player');

  await phone.button('Report player').click();
  await phone.button('Send report').click();
  await expect(phone.text('Choose a reason.')).toBeVisible();
  await phone.review('player-report');
  await phone.radio('Spam or a scam').click();
  await phone.field('Details').fill('Asks for money up front.');
  await phone.button('Send report').click();
  await phone.text('Report sent.').waitFor();
  expect(await listReports(server.db)).toContainEqual(
    expect.objectContaining({
      reporter: ada.email,
      author: host.email,
      reason: 'spam',
      details: 'Asks for money up front.',
    }),
  );

  await phone.button('Game collection').click();
  await expect(phone.text(/^Catan$/i)).toBeVisible();
});

test('a blocked player is listed in Settings until unblocked', async ({
  openPhone,
  signUp,
}) => {
  const {ada, phone, hostRow} = await visitHost({openPhone, signUp});
  await hostRow.click();
  await phone.button('Block player').click();
  await phone.review('player-block');
  await phone.button('Block').click();
  await phone.button('Unblock player').waitFor();
  await phone.review('player-blocked');

  await phone.relaunch();
  await phone.tab('Profile').click();
  await phone.button('Settings').click();
  await phone.button('Blocked players').click();
  await phone.text(HOST).waitFor();
  await phone.review('player-blocked-list');
  await phone.button(`Unblock ${HOST}`).click();
  await expect(phone.heading('Nobody is blocked')).toBeVisible();
  await phone.review('player-blocked-empty');
  expect((await ada.get('/api/blocks')).items).toEqual([]);
});

test('a player who has just deleted their account is said to be gone', async ({
  openPhone,
  signUp,
}) => {
  const {host, phone, hostRow} = await visitHost({openPhone, signUp});
  await phone.route(`**/api/players/${host.id}`, async route => {
    await host.send('DELETE', '/api/me');
    await route.fallback();
  });
  await hostRow.click();
  await expect(phone.text('That player could not be found.')).toBeVisible();
  await phone.review('player-gone');

  await phone.button('Back').click();
  await expect(phone.text('The host deleted their account.')).toBeVisible();
});
