import {
  answer,
  closeSheet,
  hostInSalem,
  openHostTool,
  reviewCard,
  SALEM_HOME,
} from './support/events.mjs';
import {expect, test} from './support/test.mjs';

/** Ada hosts and Bo is going, each with the event open. */
async function hostAndPlayer({signUp, openPhone}, fields, tier) {
  const [ada, bo] = [await signUp('Ada', {tier}), await signUp('Bo')];
  const event = await hostInSalem(ada, fields, [bo]);
  const [host, player] = await Promise.all(
    [ada, bo].map(person => openPhone({person, path: event.link})),
  );
  return {host, player};
}

test("a public home's address reaches a player with one tap by the host", async ({
  signUp,
  openPhone,
}) => {
  const {host, player} = await hostAndPlayer(
    {signUp, openPhone},
    {location: SALEM_HOME},
  );
  await expect(player.text('has not shared the address')).toBeVisible();
  await expect(player.button('Directions')).toBeHidden();
  await reviewCard(player, 'Getting there', 'event-home-hidden');
  await expect(host.text('1 player still needs the address.')).toBeVisible();
  await reviewCard(host, 'Going', 'event-share-address');

  await host.button('Share address with Bo').click();
  await expect(player.text(SALEM_HOME.address)).toBeVisible();
  await reviewCard(player, 'Getting there', 'event-home-shared');
  await player.evaluate(() => {
    window.open = url => (window.openedUrl = url);
  });
  await player.button('Directions').click();
  expect(await player.evaluate(() => window.openedUrl)).toContain(
    encodeURIComponent(SALEM_HOME.address),
  );
});

test('the host removes a player, lets them back and adds someone without an account', async ({
  signUp,
  openPhone,
}) => {
  const {host, player} = await hostAndPlayer(
    {signUp, openPhone},
    {playerLimit: 2},
  );
  await host.button('Bo').click();
  await host.review('event-player-menu');
  await host.button('Remove from event').click();
  await answer(host, 'Remove Bo?', 'Remove');
  await expect(player.text('The host removed you')).toBeVisible();
  await expect(player.button('Register')).toBeHidden();

  await openHostTool(host, 'Add a player by name');
  await host.button('Add player').click();
  await expect(host.text('Name is required.')).toBeVisible();
  await host.review('event-walk-in');
  await host.field('Name').fill('Gran');
  await answer(host, 'Add a player', 'Add player');
  await expect(player.text('Gran')).toBeVisible();

  await host.button('Let back Bo').click();
  await expect(player.button('Join waitlist')).toBeVisible();
});

test('the host cancels with a reason', async ({signUp, openPhone}) => {
  const {host, player} = await hostAndPlayer({signUp, openPhone});
  await host.button('Host tools').click();
  await host.review('event-host-tools');
  await answer(host, 'Host tools', 'Cancel event');
  await host.field('Reason').fill('The cellar has flooded.');
  await host.review('event-cancel');
  await answer(host, 'Cancel this event?', 'Cancel and tell players');

  await expect(player.text('The cellar has flooded.')).toBeVisible();
  await expect(player.button('Leave')).toBeHidden();
  await expect(host.button('Host again')).toBeVisible();
  await host.review('event-cancelled');
});

test('the host lays a table with a game, and a player sits at it', async ({
  signUp,
  openPhone,
}) => {
  const {host, player} = await hostAndPlayer({signUp, openPhone});
  await openHostTool(host, 'Add a table');
  await host.button('Game: Decide on the night').click();
  await host.radio('All games').click();
  await host.field('Search games').fill('wingspan');
  await answer(host, 'Choose a game', 'Wingspan');
  await host.button('Decrease Seats').click();
  await host.review('event-table-form');
  await answer(host, 'New table', 'Save table');

  await expect(player.text('Table 1: Wingspan')).toBeVisible();
  await player.button('Sit here, at table 1').click();
  await expect(player.text('You are at table 1.')).toBeVisible();
  await host.button('Ada').click();
  await answer(host, 'Ada', 'Move to a table');
  await answer(host, 'Move Ada', 'Table 1: Wingspan');
  await expect(player.text('Ada, Bo')).toBeVisible();
  await reviewCard(player, 'Tables', 'event-table');

  await player.button(/^Table 1/).click();
  await player.review('event-table-menu');
  await answer(player, 'Table 1: Wingspan', 'Who goes first?');
  await expect(player.getByRole('checkbox')).toHaveText(['Ada', 'Bo']);

  await host.button(/^Table 1/).click();
  await answer(host, 'Table 1: Wingspan', 'Get up from this table');
  await host.button(/^Table 1.*1 of 3 seats/).click();
  await answer(host, 'Table 1: Wingspan', 'Edit table');
  await answer(host, 'Table 1', 'Remove table');
  await expect(host.heading('Tables')).toBeHidden();
});

test('the host seats 29 players evenly', async ({signUp, openPhone}) => {
  const ada = await signUp('Ada');
  const event = await hostInSalem(ada, {
    playerLimit: 32,
    gameSystem: 'mtg',
    format: 'Commander',
  });
  for (let i = 1; i <= 28; i++)
    await ada.post(`${event.path}/players`, {name: `Player ${i}`});
  const host = await openPhone({person: ada, path: event.link});
  await openHostTool(host, 'Seat everyone evenly');
  await expect(host.text('5 tables of 4 and 3 tables of 3')).toBeVisible();
  await host.review('event-seating');
  await answer(host, 'Seat everyone evenly', 'Seat 29 players');
  await expect(host.text('4 of 4 seats')).toHaveCount(5);
  await expect(host.text('3 of 4 seats')).toHaveCount(3);
  await reviewCard(host, 'Tables', 'event-tables');

  await host.button('Show all players').click();
  await expect(host.button('Player 28')).toBeVisible();
});

test('a Pro host lists what is needed, and a claim lasts until its player leaves', async ({
  signUp,
  openPhone,
}) => {
  const {host, player} = await hostAndPlayer({signUp, openPhone}, {}, 'pro');
  await openHostTool(host, 'Add to the bring list');
  for (const item of ['Snacks', 'A folding chair']) {
    await host.field('Item').fill(item);
    await host.button('Add item').click();
    await expect(host.field('Item')).toHaveValue('');
  }
  await closeSheet(host);

  await player.getByRole('checkbox', {name: "I'll bring it: Snacks"}).click();
  await expect(host.text('Bo is bringing this')).toBeVisible();
  await reviewCard(player, 'Bring list', 'event-bring-list');
  await player.button('Leave').click();
  await expect(host.text('Still needed')).toHaveCount(2);

  await host.button(/^Snacks/).click();
  await answer(host, 'Snacks', 'Remove from the list');
  await expect(player.text('Snacks')).toBeHidden();
});

test('a bring list without Pro opens the plans', async ({
  signUp,
  openPhone,
}) => {
  const person = await signUp('Ada');
  const host = await openPhone({
    person,
    path: (await hostInSalem(person)).link,
  });
  await openHostTool(host, /^Add to the bring list/);
  await expect(host.text('A bring list needs the Pro plan.')).toBeVisible();
});

test('a sheet closed by mistake keeps what was typed, until it is sent', async ({
  openPhone,
  signUp,
}) => {
  const person = await signUp('Ada');
  const event = await hostInSalem(person);
  const phone = await openPhone({person, path: event.link});

  await openHostTool(phone, 'Add a player by name');
  await phone.field('Name').fill('Uncle Theo');
  await closeSheet(phone);
  await openHostTool(phone, 'Add a player by name');
  await expect(phone.field('Name')).toHaveValue('Uncle Theo');

  await answer(phone, 'Add a player', 'Add player');
  await openHostTool(phone, 'Add a player by name');
  await expect(phone.field('Name')).toHaveValue('');
});
