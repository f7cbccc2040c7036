import {BOX_CODES, COLLECTIONS} from '../dev/providers/bggCatalogue.mjs';
import {sampleEvent} from '../dev/samples.mjs';
import {expect, test} from './support/test.mjs';

const CATAN = 13;
const ORLEANS = 164928;
const PATCHWORK = 163412;
const TWILIGHT_IMPERIUM = 233078;

async function withGames(person, ids) {
  for (const id of ids) await person.put(`/api/collection/${id}`);
  return person;
}

const storedText = async phone =>
  JSON.stringify(await phone.context().storageState({indexedDB: true}));

async function openCollection(openPhone, person, options) {
  const phone = await openPhone({person, ...options});
  await phone.tab('Collection').click();
  return phone;
}

test('acceptance check 1: a game found by title joins the collection with its players and rating', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openCollection(openPhone, await signUp('Ada'));
  await expect(phone.heading('Your shelf is empty')).toBeVisible();
  await phone.review('collection-empty');

  await phone.button('Add a game').click();
  await phone.review('collection-add-blank');
  await phone.field('Search by title').fill('wingspan');
  await phone.button('Add Wingspan').click();
  await expect(phone.text('Owned')).toBeVisible();
  await phone.review('collection-add');
  await phone.button('Back').click();

  await expect(phone.heading('1 game')).toBeVisible();
  await expect(phone.button('Wingspan')).toContainText(
    '1–5 players · 70 min · ★ 8.0',
  );
});

test('acceptance check 11: offline, the toolbox and collection work and an event cannot be saved', async ({
  openPhone,
  signUp,
}) => {
  const person = await withGames(await signUp('Ada'), [CATAN, PATCHWORK]);
  const phone = await openPhone({person});
  // The Collection tab is never opened while online.
  await expect.poll(() => storedText(phone)).toContain('Patchwork');
  await phone.goOffline();
  await phone.relaunch();

  await phone.tab('Collection').click();
  await expect(phone.text("You're offline")).toBeVisible();
  await expect(phone.button('Scan')).toBeDisabled();
  await expect(phone.toggle('Public collection')).toBeDisabled();
  await phone.review('collection-offline');
  await phone.button('Catan').click();
  await expect(phone.text('7.1 of 10')).toBeVisible();
  await expect(phone.button('Remove from collection')).toBeDisabled();
  await phone.button('Back').click();

  await phone.tab('Toolbox').click();
  await phone.button('Random game').click();
  await phone.radio('2').click();
  await phone.button('Pick a game').click();
  await expect(phone.heading('Patchwork')).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Round counter').click();
  await phone.button('Next round').click();
  await phone.button('Back').click();
  await expect(phone.button('Round counter')).toContainText('Round 2');

  await phone.tab('Discover').click();
  await phone.button('Create event').first().click();
  await expect(phone.button('Save')).toBeDisabled();
  await expect(phone.text("You're offline")).toBeVisible();
});

test('the collection is searched without accents, and a game is removed from its page', async ({
  openPhone,
  signUp,
}) => {
  const person = await withGames(await signUp('Ada'), [
    CATAN,
    ORLEANS,
    PATCHWORK,
    TWILIGHT_IMPERIUM,
  ]);
  const phone = await openCollection(openPhone, person);
  await expect(phone.heading('4 games')).toBeVisible();
  await phone.review('collection');

  await phone.field('Search my collection').fill(' ORLEANS');
  await expect(phone.heading('1 of 4 games')).toBeVisible();
  await phone.button('Orléans').click();
  await expect(phone.text('90 min')).toBeVisible();
  await phone.review('collection-game');
  await phone.button('Remove from collection').click();
  await phone.button('Remove').click();

  await expect(phone.heading('Not in this collection')).toBeVisible();
  await phone.review('collection-no-match');
  await phone.button('Search all games').click();
  await expect(phone.button('Add Orléans')).toBeEnabled();
});

test('a failed search says so, and works on another try', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openCollection(openPhone, await signUp('Ada'));
  const message = 'BoardGameGeek is not answering right now. Try again.';
  await phone.route(
    /\/api\/games\?/,
    route => route.fulfill({status: 503, json: {error: {message}}}),
    {times: 1},
  );
  await phone.button('Add a game').click();
  await phone.field('Search by title').fill('azul');
  await expect(phone.text(message)).toBeVisible();
  await phone.review('collection-add-failed');
  await phone.button('Try again').click();
  await expect(phone.button('Add Azul')).toBeVisible();
});

test("a collection made public opens from its owner's name", async ({
  openPhone,
  signUp,
}) => {
  const owner = await withGames(await signUp('Maximiliana Featherstonehaugh'), [
    CATAN,
  ]);
  const ownersPhone = await openCollection(openPhone, owner);
  await ownersPhone.toggle('Public collection').click();
  await expect
    .poll(() => owner.get('/api/me'))
    .toMatchObject({collectionPublic: true});

  const event = await owner.post(
    '/api/events',
    sampleEvent({visibility: 'private'}),
  );
  const phone = await openPhone({
    person: await signUp('Ben'),
    path: `/e/${event.id}?invite=${event.inviteCode}`,
  });
  await phone.getByRole('button', {name: owner.displayName}).first().click();
  await phone.button('Game collection').click();
  await expect(phone.heading('1 game')).toBeVisible();
  await phone.review('collection-player');
  await phone.button('Catan').click();
  await phone.button('Add to my collection').click();
  await expect(phone.button('Remove from collection')).toBeVisible();
});

test('an unknown barcode is matched by search, and the next person is asked about that game', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openCollection(openPhone, await signUp('Ada'), {
    permissions: ['camera'],
  });
  await phone.button('Scan').click();
  await phone.review('collection-scan');
  await phone.button('Hold up Pictomania').click();
  await expect(phone.text("We don't know this barcode yet")).toBeVisible();
  await phone.field('Search by title').fill('picto');
  await expect(phone.button('Pictomania')).toBeVisible();
  await phone.review('collection-scan-unknown');
  await phone.button('Pictomania').click();
  await phone.button('Yes, add it').click();
  await expect(phone.heading('Scan a box')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.button('Pictomania')).toBeVisible();

  const noCamera = await openCollection(openPhone, await signUp('Ben'));
  await noCamera.button('Scan').click();
  await expect(noCamera.text('Camera access is off')).toBeVisible();
  await noCamera.field('Barcode number').fill('3760175510580');
  await noCamera.button('Look up').click();
  await expect(noCamera.text('Check each digit')).toBeVisible();
  await noCamera.review('collection-scan-refused');
  await noCamera.field('Barcode number').fill(BOX_CODES.Pictomania);
  await noCamera.button('Look up').click();
  await expect(noCamera.heading('Is this it?')).toBeVisible();
  await expect(noCamera.heading('Pictomania')).toBeVisible();
  await noCamera.review('collection-scan-known');
  await noCamera.button('Back').click();
  await expect(noCamera.heading('Scan a box')).toBeVisible();
});

test("someone's wrong barcode match is corrected", async ({
  openPhone,
  signUp,
}) => {
  const barcode = BOX_CODES.Condottiere;
  await (await signUp('Ada')).put(`/api/collection/${CATAN}`, {barcode});
  const phone = await openCollection(openPhone, await signUp('Ben'), {
    permissions: ['camera'],
  });
  await phone.button('Scan').click();
  await phone.button('Hold up Condottiere').click();
  await expect(phone.heading('Catan')).toBeVisible();
  await phone.button('No, search').click();
  await phone.field('Search by title').fill('condot');
  await phone.button('Condottiere').click();
  await phone.button('Yes, add it').click();
  await expect(phone.text('Condottiere added')).toBeVisible();

  const {game} = await (await signUp('Cy')).get(`/api/barcodes/${barcode}`);
  expect(game.name).toBe('Condottiere');
});

test('an import reports what it added and skipped, or why it could not', async ({
  openPhone,
  signUp,
}) => {
  const [alreadyOwned] = COLLECTIONS.get('meeplefan');
  const person = await withGames(await signUp('Ada'), [alreadyOwned.id]);
  const phone = await openCollection(openPhone, person);
  await phone.button('Import').click();
  async function importFrom(username) {
    await phone.field('BoardGameGeek username').fill(username);
    await phone.button('Import games').click();
  }

  await importFrom('nobody');
  await expect(phone.text('has no user named "nobody"')).toBeVisible();
  await phone.review('collection-import-failed');
  await importFrom('emptyshelf');
  await expect(phone.text('collection is empty')).toBeVisible();
  await importFrom(' MeepleFan ');
  await expect(
    phone.text('10 games added, 1 duplicate skipped.'),
  ).toBeVisible();
  await phone.review('collection-import-done');
  await phone.button('See my collection').click();
  await expect(phone.heading('11 games')).toBeVisible();
});

test('3,000 games arrive after the import screen is left, and only those in view are drawn', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openCollection(openPhone, await signUp('Ada'));
  await phone.button('Import').click();
  await phone.field('BoardGameGeek username').fill('gamelibrary');
  await phone.button('Import games').click();
  await expect(phone.button('Importing')).toBeVisible();
  await phone.button('Back').click();

  await expect(phone.heading('3000 games')).toBeVisible({timeout: 60_000});
  const rows = phone.getByRole('button', {name: /^Prototype/});
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(50);
  await phone.field('Search my collection').fill('2999');
  await expect(phone.heading('1 of 3000 games')).toBeVisible();
  await expect(phone.button('Prototype 2999')).toBeInViewport();
});

test('the random game fits the players and the time, and survives a relaunch', async ({
  openPhone,
  signUp,
}) => {
  const person = await withGames(await signUp('Ada'), [
    CATAN,
    ORLEANS,
    PATCHWORK,
  ]);
  const phone = await openPhone({person});
  async function openPicker() {
    await phone.tab('Toolbox').click();
    await phone.button('Random game').click();
  }

  await openPicker();
  await expect(phone.heading('3 games fit')).toBeVisible();
  await phone.radio('4').click();
  await phone.radio('30 min').click();
  await expect(phone.heading('No game fits')).toBeVisible();
  await expect(phone.button('No game fits')).toBeDisabled();
  await phone.review('collection-random-none');
  await phone.radio('90 min').click();
  await phone.button('Pick a game').click();
  await expect(phone.heading('Orléans')).toBeVisible();
  await phone.review('collection-random');

  await phone.relaunch();
  await openPicker();
  await expect(phone.heading('Orléans')).toBeVisible();
  await expect(phone.radio('90 min')).toBeChecked();
});

test('signed out, the random game picker leads to sign-in', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.getByRole('button', {name: /toolbox|first/i}).click();
  await phone.button('Random game').click();
  await phone.review('collection-random-signed-out');
  await phone.button('Sign in').click();
  await expect(phone.field('Email')).toBeVisible();
});
