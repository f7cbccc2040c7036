import {quarters} from '../server/test/photos/pictures.js';
import {signOut} from './support/signIn.mjs';
import {expect, test} from './support/test.mjs';

async function openSettings(phone) {
  await phone.tab('Profile').click();
  await phone.button('Settings').click();
}

async function choosePhoto(phone, button, buffer) {
  const chooser = phone.waitForEvent('filechooser');
  await phone.button(button).click();
  await (
    await chooser
  ).setFiles({name: 'me.jpg', mimeType: 'image/jpeg', buffer});
}

test('a new name shows on the profile, and leaving unsaved asks first', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({
    person: await signUp('Ada Quill', {homeCity: 'Berlin'}),
  });
  const name = 'Wilhelmina Featherstonehaugh W';
  await phone.tab('Profile').click();
  await phone.heading('Badges').waitFor();
  await phone.review('profile-new');
  await phone.button('Edit profile').click();
  await phone.field('Display name').fill(name);
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.button('Save').click();

  await expect(phone.heading(name)).toBeVisible();
  await phone.button('Sign out').scrollIntoViewIfNeeded();
  await phone.review('profile-long-name');
  await phone.button('Sign out').click();
  await phone.review('profile-sign-out');
  await phone.button('Stay').click();
  await signOut(phone);
  await expect(phone.button('Sign in')).toBeVisible();
});

test('a photo is added, refused with a reason, and removed', async ({
  openPhone,
  signUp,
}) => {
  const ada = await signUp('Ada Quill');
  const phone = await openPhone({person: ada});
  await phone.tab('Profile').click();
  await phone.button('Edit profile').click();

  await choosePhoto(phone, 'Add a photo', await quarters().jpeg().toBuffer());
  await phone.button('Change photo').waitFor();
  const {photoId} = await ada.get('/api/me');
  await expect(phone.locator(`img[src$="${photoId}"]`).last()).toHaveJSProperty(
    'naturalWidth',
    512,
  );
  await phone.review('profile-edit');

  await choosePhoto(phone, 'Change photo', Buffer.from('my shopping list'));
  await expect(phone.text('That file is not a photo')).toBeVisible();
  await choosePhoto(phone, 'Change photo', Buffer.alloc(11e6));
  await expect(phone.text('A photo can be at most 10 MB.')).toBeVisible();

  await phone.button('Remove photo').click();
  await phone.button('Add a photo').waitFor();
  expect((await ada.get('/api/me')).photoId).toBeNull();
});

test('switches save in the order tapped, go back on a failure and rest offline', async ({
  openPhone,
  signUp,
}) => {
  const ada = await signUp('Ada Quill');
  const phone = await openPhone({person: ada});
  await openSettings(phone);
  await expect(phone.text('Hidden from players')).toBeVisible();
  await phone.toggle('Public collection').click();
  await phone.review('profile-settings');
  await phone.button('Notifications').click();

  let letSavesThrough;
  const held = new Promise(resolve => (letSavesThrough = resolve));
  await phone.route('**/api/me', route => held.then(() => route.fallback()));
  for (const label of [
    'New messages',
    'Day-before reminders',
    'New messages',
    'Badges I earn',
  ])
    await phone.toggle(label).click();
  letSavesThrough();
  await expect
    .poll(() => ada.get('/api/me'))
    .toMatchObject({
      collectionPublic: true,
      mutedNotices: ['reminder', 'badge'],
    });
  await phone.review('profile-notifications');

  await phone.route(
    '**/api/me',
    route =>
      route.fulfill({status: 500, json: {error: {message: 'Not saved.'}}}),
    {times: 1},
  );
  await phone.toggle('Planning activity').click();
  await phone.text('Not saved.').waitFor();
  await expect(phone.toggle('Planning activity')).toBeChecked();

  await phone.goOffline();
  await expect(phone.toggle('Planning activity')).toBeDisabled();
  await phone.review('profile-notifications-offline');
});

test('settings lead to support, privacy, terms and credits', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({person: await signUp('Ada Quill')});
  await openSettings(phone);
  for (const [row, heading] of [
    ['Help and support', 'Contact us'],
    ['Privacy', 'What we keep'],
    ['Terms of use', 'Be good company'],
    ['Credits', 'Places'],
  ]) {
    await phone.button(row).click();
    await expect(phone.heading(heading)).toBeVisible();
    await phone.review(`profile-${row.split(' ')[0].toLowerCase()}`);
    await phone.button('Back').click();
  }
});

test('deleting an account lists what happens, then signs out every phone', async ({
  openPhone,
  signUp,
}) => {
  const ada = await signUp('Ada Quill', {tier: 'basic'});
  const phone = await openPhone({person: ada});
  const tablet = await openPhone({person: ada});
  await tablet.tab('Profile').waitFor();
  await openSettings(phone);
  await phone.button('Delete account').click();
  await expect(phone.text('Events you host are cancelled')).toBeVisible();
  await phone.review('profile-delete');

  await phone.button('Delete my account').click();
  await phone.button('Keep it').click();
  expect((await ada.send('GET', '/api/me')).status).toBe(200);
  await phone.button('Delete my account').click();
  await phone.button('Delete').click();

  await expect(phone.text('Account deleted')).toBeVisible();
  await expect(phone.button('Sign in')).toBeVisible();
  await expect(tablet.button('Sign in')).toBeVisible();
  expect((await ada.send('GET', '/api/me')).status).toBe(401);
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ada.email);
});
