import {readFile} from 'node:fs/promises';
import {readCalendar} from '../server/test/events/support.js';
import {hostInSalem, SALEM_HOME} from './support/events.mjs';
import {signInThroughScreens} from './support/signIn.mjs';
import {expect, test} from './support/test.mjs';

async function privateEvent(host) {
  const event = await hostInSalem(host, {
    title: 'Campaign night',
    visibility: 'private',
    location: SALEM_HOME,
  });
  return {...event, inviteLink: `${event.link}?invite=${event.inviteCode}`};
}

async function downloadCalendar(phone, control) {
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    control.click(),
  ]);
  return readCalendar(await readFile(await download.path(), 'utf8'));
}

test('a link opened while signed out resumes after sign-in', async ({
  openPhone,
  signUp,
}) => {
  const event = await privateEvent(await signUp('Ada'));
  const phone = await openPhone({path: event.inviteLink});
  await signInThroughScreens(phone, {newName: 'Bo'});
  await expect(
    phone.text('You will see the address once you have a seat.'),
  ).toBeVisible();
  await phone.button('Register').click();
  await expect(phone.text(SALEM_HOME.address)).toBeVisible();

  const {location} = await downloadCalendar(
    phone,
    phone.button('Add to calendar'),
  );
  expect(location).toContain(SALEM_HOME.address);
  await phone.button('Back').click();
  await expect(phone.tab('Discover')).toBeVisible();
});

test('a private event refuses a bare link, and opens when its invite arrives in the running app', async ({
  openPhone,
  signUp,
}) => {
  const event = await privateEvent(await signUp('Ada'));
  const phone = await openPhone({person: await signUp('Bo')});
  await phone.tab('Discover').waitFor();
  await phone.openLink(event.link);
  await expect(phone.heading('This event is private or gone')).toBeVisible();
  await phone.review('event-missing');
  await phone.openLink(event.inviteLink);
  await expect(phone.heading('Campaign night')).toBeVisible();
});

test('leaving a private event without its link warns first, then closes it', async ({
  openPhone,
  signUp,
}) => {
  const [event, bo] = [
    await privateEvent(await signUp('Ada')),
    await signUp('Bo'),
  ];
  await bo.put(event.seat, {invite: event.inviteCode});
  const phone = await openPhone({person: bo, path: event.link});
  await phone.button('Leave').click();
  await expect(phone.text('You will need the invite link')).toBeVisible();
  await phone.button('Leave event').click();
  await expect(phone.tab('Discover')).toBeVisible();
  await expect(phone.text('Campaign night')).toBeHidden();
});

test('the host shares text without the address, and a new link shuts out the old one', async ({
  openPhone,
  signUp,
}) => {
  const ada = await signUp('Ada');
  const event = await privateEvent(ada);
  const holder = await openPhone({
    person: await signUp('Bo'),
    path: event.inviteLink,
  });
  await expect(holder.heading('Campaign night')).toBeVisible();
  const host = await openPhone({
    person: ada,
    path: event.link,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await host.button('Share').click();
  await expect(
    host.getByRole('img', {name: 'QR code of the link'}),
  ).toBeVisible();
  await host.review('event-share');
  await host.button('Copy text').click();
  await expect(host.text('Text copied')).toBeVisible();
  const copied = await host.evaluate(() => navigator.clipboard.readText());
  expect(copied.split('\n')).toEqual([
    'Campaign night',
    expect.stringContaining('19:00'),
    'A home in Salem',
    expect.stringContaining(event.inviteLink),
  ]);

  await host.button('New link').click();
  await host.button('Make new link').click();
  await expect(holder.heading('This event is private or gone')).toBeVisible();
  await expect(host.text((await ada.get(event.path)).inviteCode)).toBeVisible();
});

test('someone without the app gets a page and a calendar file', async ({
  openPhone,
  signUp,
  server,
}) => {
  const event = await privateEvent(await signUp('Ada'));
  const page = await openPhone({path: server.url + event.inviteLink});
  await expect(page.heading('Campaign night')).toHaveCSS('font-size', '24px');
  await page.review('event-link-page');
  const {summary, location} = await downloadCalendar(
    page,
    page.getByRole('link', {name: 'Add to calendar'}),
  );
  expect([summary, location]).toEqual(['Campaign night', 'A home in Salem']);
});

test('an event that fails to load can be tried again', async ({
  openPhone,
  signUp,
}) => {
  const person = await signUp('Ada');
  const event = await privateEvent(await signUp('Bo'));
  const phone = await openPhone({person});
  const error = {code: 'server_error', message: 'Something went wrong.'};
  await phone.route(`**${event.path}*`, route =>
    route.fulfill({status: 500, json: {error}}),
  );
  await phone.tab('Discover').waitFor();
  await phone.openLink(event.inviteLink);
  await expect(phone.heading("That didn't load")).toBeVisible();
  await phone.review('event-failed');
  await phone.unrouteAll();
  await phone.button('Try again').click();
  await expect(phone.heading('Campaign night')).toBeVisible();
});
