import {buildDeck, hostMagicNight} from '../server/test/decks/support.js';
import {expect, test} from './support/test.mjs';

const row = (phone, name) =>
  phone.getByRole('button', {name: new RegExp(`^${name}`)});

async function openDecks(phone) {
  await phone.tab('Collection').click();
  await phone.getByRole('button', {name: /decks/i}).click();
}

test('acceptance check 8: a banned card in a Commander deck is flagged as not legal', async ({
  signUp,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp('Ada')});
  await openDecks(phone);
  await expect(phone.heading('No decks yet')).toBeVisible();
  await phone.review('decks-empty');
  await phone.button('New deck').click();
  await phone.button('Save').click();
  await expect(phone.text('Deck name is required.')).toBeVisible();
  await phone.review('deck-new');
  await phone.field('Deck name').fill('Graveyard shift');
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.button('Save').click();
  await expect(phone.heading('No cards yet')).toBeVisible();

  await phone.button('Add cards').click();
  await phone.field('Search for a card').fill('t:artifact');
  for (const name of ['Arcane Signet', 'Black Lotus']) {
    await phone.button(`Add ${name}`).click();
    await expect(row(phone, name)).toContainText('×1');
  }
  await phone.review('deck-search');
  await phone.button('Back').click();

  await expect(row(phone, 'Black Lotus')).toContainText(
    'Not legal: banned in Commander',
  );
  await expect(row(phone, 'Arcane Signet')).not.toContainText('Not legal');
  await expect(
    phone.text('The main board has 2 cards. Commander needs exactly 100.'),
  ).toBeVisible();
  await phone.review('deck-banned');
});

test('quantities, the sideboard and the format change what is flagged', async ({
  signUp,
  openPhone,
}) => {
  const ada = await signUp('Ada');
  const name = 'Burn, but with a name too long for one line of anything';
  await buildDeck(ada, {
    name,
    format: 'Modern',
    main: {'Lightning Bolt': 4, Mountain: 56},
  });
  const phone = await openPhone({person: ada});
  await openDecks(phone);
  await row(phone, 'Burn').waitFor();
  await phone.review('decks');
  await row(phone, 'Burn').click();
  await expect(phone.text('No problems found')).toBeVisible();
  await expect(phone.text('Not checked: companion conditions.')).toBeVisible();
  await phone.review('deck-sound');

  await row(phone, 'Lightning Bolt').click();
  await phone.button('Increase Sideboard').click();
  await phone.review('deck-card');
  await phone.button('Save').click();
  await expect(row(phone, 'Lightning Bolt').first()).toContainText(
    'Too many copies: 5',
  );
  await expect(phone.heading('Sideboard (1)')).toBeVisible();

  await phone.button('Deck options').click();
  await phone.button('Edit deck').click();
  await phone.radio('Standard').click();
  await phone.button('Save').click();
  await expect(row(phone, 'Lightning Bolt').first()).toContainText(
    'Not legal in Standard',
  );
  await row(phone, 'Lightning Bolt').first().click();
  await phone.button('Remove').click();
  await expect(phone.heading('Main board (56)')).toBeVisible();

  await phone.button('Deck options').click();
  await phone.button('Delete deck').click();
  await phone.button('Delete').click();
  await expect(phone.heading('No decks yet')).toBeVisible();
});

test('a failed search can be tried again, and a deck stays readable offline', async ({
  signUp,
  openPhone,
}) => {
  const ada = await signUp('Ada');
  const deck = await buildDeck(ada, {main: {Opt: 1}});
  const phone = await openPhone({person: ada});
  await openDecks(phone);
  await row(phone, deck.name).click();
  await phone.button('Add cards').click();

  const error = {
    code: 'provider_unavailable',
    message: 'Scryfall is not answering right now. Try again.',
  };
  await phone.route(
    '**/api/cards?*',
    route => route.fulfill({status: 503, json: {error}}),
    {times: 1},
  );
  await phone.field('Search for a card').fill('xyzzy');
  await expect(phone.text(error.message)).toBeVisible();
  await phone.review('deck-search-failed');
  await phone.button('Try again').click();
  await expect(phone.heading('No cards match')).toBeVisible();

  await phone.goOffline();
  await phone.button('Back').click();
  await expect(phone.button('Add cards')).toBeDisabled();
  await expect(row(phone, 'Opt')).toBeVisible();
});

test('a player attaches a deck, and the host can read but not change it', async ({
  signUp,
  openPhone,
}) => {
  const [host, ada] = await Promise.all([signUp('Hana'), signUp('Ada')]);
  const path = `/e/${(await hostMagicNight(host, [ada])).id}`;
  await buildDeck(ada, {name: 'Burn', format: 'Modern'});
  await buildDeck(ada, {
    name: 'Rats',
    main: {'Relentless Rats': 60, Swamp: 40},
  });
  const hostPhone = await openPhone({person: host, path});
  const phone = await openPhone({person: ada, path});

  await phone.button('Attach a deck').click();
  await expect(row(phone, 'Burn')).toContainText(
    'Built for Modern, not Commander',
  );
  await phone.review('deck-attach');
  await row(phone, 'Rats').click();
  await phone.button('Detach deck').scrollIntoViewIfNeeded();
  await phone.review('deck-attached');

  await row(hostPhone, 'Rats').click();
  await expect(hostPhone.text('Built by Ada.')).toBeVisible();
  await expect(hostPhone.button('Add cards')).toBeHidden();
  await hostPhone.button('Back').click();

  await phone.button('Detach deck').click();
  await expect(
    hostPhone.text('Decks that players attach appear here'),
  ).toBeVisible();
});
