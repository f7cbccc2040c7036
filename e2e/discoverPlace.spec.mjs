import {PORTLAND} from '../dev/samples.mjs';
import {hostIn, storedCache, TOWNS} from './support/discover.mjs';
import {expect, test} from './support/test.mjs';

const SEEDED = 'Gateway games for newcomers';
const SEARCHES = /\/api\/events\?/;

const coordinatesOf = ({lat, lon}) => ({latitude: lat, longitude: lon});

test('acceptance check 6: with location denied, a city search is offered and finds events', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({person: await signUp('Ada')});
  await expect(phone.field('Search for a city')).toBeVisible();
  await expect(phone.text('Location is off for Tablemoot')).toBeVisible();
  await expect(phone.button('Use my location')).toBeHidden();
  await phone.review('discover-no-place');

  await phone.field('Search for a city').fill('portland');
  await phone.button('Portland, Oregon').waitFor();
  await phone.review('discover-city-search');
  await phone.button('Portland, Oregon').click();
  await expect(phone.text(SEEDED)).toBeVisible();
  await phone.review('discover-list');

  await phone.relaunch();
  await phone.button('Change place: Portland, Oregon').click();
  await expect(phone.text('Location is off for Tablemoot')).toBeVisible();
  await expect(phone.button('Use my location')).toBeHidden();
  await phone.field('Search for a city').fill('london');
  await phone.button('London, England').click();
  await expect(phone.button(/Pub night/)).toContainText('19:30 London time');
});

test('location allowed later in Settings is offered again', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({
    person: await signUp('Ada'),
    geolocation: coordinatesOf(PORTLAND),
  });
  await expect(phone.text('Location is off for Tablemoot')).toBeVisible();
  await phone.context().grantPermissions(['geolocation']);
  await phone.relaunch();
  await expect(phone.button('Change place: Near Portland')).toBeVisible();
});

test('the home city is the starting place, and the phone is located only on request', async ({
  openPhone,
  signUp,
}) => {
  const person = await signUp('Ada', {homeCity: TOWNS.bishop.name});
  const phone = await openPhone({
    person,
    permissions: ['geolocation'],
    geolocation: coordinatesOf(PORTLAND),
  });
  await expect(phone.heading('No game nights nearby yet')).toBeVisible();
  await phone.button(`Change place: ${TOWNS.bishop.name}`).click();
  await phone.button('Use my location').waitFor();
  await phone.review('discover-place-sheet');

  const search = phone.waitForRequest(SEARCHES);
  await phone.button('Use my location').click();
  expect((await search).url()).toContain('lat=45.52&lon=-122.68&');
  await expect(phone.text(SEEDED)).toBeVisible();

  await phone.button('Change place: Near Portland').click();
  await phone.button(/Your home city/).click();
  await expect(phone.heading('No game nights nearby yet')).toBeVisible();
});

test('a launch shows the cached list at once, and then follows a phone that has travelled', async ({
  openPhone,
  signUp,
}) => {
  await hostIn(await signUp('Host'), TOWNS.chico, {title: 'Chico meetup'});
  const phone = await openPhone({
    person: await signUp('Ada'),
    permissions: ['geolocation'],
    geolocation: coordinatesOf(PORTLAND),
  });
  await expect.poll(() => storedCache(phone)).toContain(SEEDED);

  const moveTo = position =>
    phone.context().setGeolocation(coordinatesOf(position));
  await moveTo({...PORTLAND, lat: PORTLAND.lat + 0.003});
  await phone.route(SEARCHES, () => {});
  await phone.relaunch();
  await expect(phone.text(SEEDED)).toBeVisible();
  await expect(phone.locator('[aria-busy="true"]')).toHaveCount(0);

  await phone.unroute(SEARCHES);
  await moveTo(TOWNS.chico);
  await phone.relaunch();
  await expect(phone.text('Chico meetup')).toBeVisible();
  await expect.poll(() => storedCache(phone)).not.toContain(SEEDED);
});

test('a failed search says so and can be tried again', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({
    person: await signUp('Ada', {homeCity: 'Portland, OR'}),
  });
  await expect(phone.text(SEEDED)).toBeVisible();
  await phone.route(SEARCHES, route =>
    route.fulfill({
      status: 503,
      json: {error: {code: 'busy', message: 'The server is busy.'}},
    }),
  );
  await phone.getByRole('checkbox', {name: 'Free seats'}).click();
  await expect(phone.heading("That didn't load")).toBeVisible();
  await expect(phone.text(SEEDED)).toBeHidden();
  await phone.review('discover-failed');

  await phone.unroute(SEARCHES);
  await phone.button('Try again').click();
  await expect(phone.text(SEEDED)).toBeVisible();
});
