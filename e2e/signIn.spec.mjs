import {sql} from '../server/src/platform/database.js';
import {askForCode} from './support/signIn.mjs';
import {expect, test} from './support/test.mjs';

test('a new player signs in with a mailed code, then gives a name and a home city', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.button('Sign in').waitFor();
  await phone.review('welcome');
  const code = await askForCode(phone);

  await phone
    .field('Sign-in code')
    .fill(code === '111111' ? '222222' : '111111');
  await expect(phone.text('That code is not right')).toBeVisible();
  await phone.review('sign-in-code');
  await phone
    .field('Sign-in code')
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await phone.field('Display name').fill('A');
  await phone.button('Continue').click();
  await expect(
    phone.text('Display name must be 2 to 30 characters.'),
  ).toBeVisible();
  await phone.review('sign-in-name');
  await phone.field('Display name').fill('Ada Quill');
  await phone.button(/^Home city/).click();
  await phone.field('Search for a city').fill("Dave's house");
  await expect(phone.text('Which town is that in?')).toBeVisible();
  await phone.field('Search for a city').fill('portl');
  await phone.button('Portland, Oregon').waitFor();
  await phone.review('sign-in-city');
  await phone.button('Portland, Oregon').click();
  await phone.button('Continue').click();

  await expect(phone.text('Gateway games for newcomers')).toBeVisible();
  await phone.review('first-screen');
  await phone.goOffline();
  await phone.relaunch();
  await expect(phone.text("You're offline")).toBeVisible();
  await expect(phone.text('Gateway games for newcomers')).toBeVisible();
  await phone.goOnline();
  await expect(phone.text("You're offline")).toBeHidden();
});

test('a slow server shows progress, times out after 15 seconds and offers a retry', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.route('**/api/auth/codes', () => {}, {times: 1});
  await phone.button('Sign in').click();
  await phone.field('Email').fill(' Patient@Example.test ');
  await phone.review('sign-in-email');
  await phone.button('Send code').click();
  await expect(phone.button('Send code')).toHaveAttribute('aria-busy', 'true');
  await phone.button('Retry').click({timeout: 30_000});
  await expect(
    phone.text('We sent a code to patient@example.test'),
  ).toBeVisible();
});

test('a session that ended returns to sign-in and leaves no cache behind', async ({
  openPhone,
  signUp,
  server,
}) => {
  const person = await signUp('Bo', {homeCity: 'Portland, OR'});
  const phone = await openPhone({person});
  const cacheKeys = () =>
    phone.evaluate(() =>
      Object.keys(localStorage).filter(key => /^(cache|session)/.test(key)),
    );
  await expect.poll(cacheKeys).toContain(`cache:${person.id}`);

  await server.db.run(sql`DELETE FROM sessions WHERE user_id = ${person.id}`);
  await phone.relaunch();
  await expect(phone.button('Sign in')).toBeVisible();
  await expect.poll(cacheKeys).toEqual([]);
});

test('a toolbox link that launches the app outlasts the loading of the account', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({
    person: await signUp('Ada'),
    path: '/toolbox/fingers',
  });
  await phone
    .getByRole('tab', {name: 'Discover', includeHidden: true})
    .waitFor({state: 'attached'});
  await phone.button('Back').click();
  await expect(phone.tab('Discover')).toBeVisible();
});
