import {dayFromNow} from '../dev/samples.mjs';
import {hostIn, storedCache, TOWNS} from './support/discover.mjs';
import {pickDate} from './support/fields.mjs';
import {expect, test} from './support/test.mjs';

async function choose(phone, pill, option) {
  await phone.button(new RegExp(`^${pill}(:|$)`)).click();
  await phone.radio(option).waitFor();
  await phone.review(`discover-filter-${pill.toLowerCase()}`);
  await phone.radio(option).click();
  await phone.getByRole('dialog').waitFor({state: 'detached'});
}

test('each filter narrows the list, and all are remembered', async ({
  openPhone,
  signUp,
}) => {
  const host = await signUp('Host');
  const ada = await signUp('Ada', {homeCity: TOWNS.yakima.name});
  const magic = {gameSystem: 'mtg', format: 'Modern'};
  const hard = {...magic, difficulty: 'advanced'};
  const [full] = await Promise.all(
    [
      {title: 'Table full', ...hard, playerLimit: 2},
      {title: 'Table board'},
      {title: 'Table easy', ...magic},
      {title: 'Table later', ...hard, days: 20},
      {title: 'Table right', ...hard},
    ].map(fields => hostIn(host, TOWNS.yakima, fields)),
  );
  await (await signUp('Bo')).put(`/api/events/${full.id}/registration`, {});

  const phone = await openPhone({person: ada});
  const expectTables = (...names) =>
    expect
      .poll(async () =>
        (await phone.text(/^Table \w+$/).allTextContents()).sort(),
      )
      .toEqual(names.map(name => `Table ${name}`));

  await choose(phone, 'Game', 'Magic');
  await expectTables('easy', 'full', 'later', 'right');
  await choose(phone, 'Difficulty', /^Advanced/);
  await expectTables('full', 'later', 'right');
  await phone.getByRole('checkbox', {name: 'Free seats'}).click();
  await expectTables('later', 'right');
  await choose(phone, 'Date', 'Next 7 days');
  await expectTables('right');
  await phone.button('Date: Next 7 days').click();
  await pickDate(phone, 'Or one day', dayFromNow(20));
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await expectTables('later');
  await expect
    .poll(async () => (await storedCache(phone)).match(/Table \w+/g))
    .toEqual(['Table later']);

  await phone.relaunch();
  await expectTables('later');
  await expect(phone.button('Game: Magic')).toBeVisible();
  await expect(phone.button('Clear filters, 4 applied')).toBeVisible();
  await phone.review('discover-filtered');

  await choose(phone, 'Date', 'Today');
  await expect(phone.heading('Nothing fits those filters')).toBeVisible();
  await phone.review('discover-over-filtered');
  await phone.button('Clear filters').click();
  await expect(phone.text('Table board')).toBeVisible();
});

test('an empty area offers a wider radius, and the slider sets any of the four', async ({
  openPhone,
  signUp,
}) => {
  await hostIn(await signUp('Host'), TOWNS.elko, {
    title: 'Ranch night',
    kmNorth: 40,
  });
  const phone = await openPhone({
    person: await signUp('Ada', {homeCity: TOWNS.elko.name}),
  });
  await expect(phone.heading('No game nights nearby yet')).toBeVisible();
  await phone.review('discover-empty');
  await phone.button('Widen to 50 km').click();
  await expect(phone.button(/Ranch night/)).toContainText('40 km');

  await phone.button('Distance: 50 km').click();
  await expect(phone.radio('50 km')).toBeChecked();
  await phone.review('discover-radius');
  const slider = phone.getByTestId('radius-slider');
  await slider.hover();
  const {x, y, width, height} = await slider.boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(x + width / 3, y + height / 2, {steps: 4});
  await phone.mouse.up();
  await expect(phone.radio('10 km')).toBeChecked();
  await phone.radio('5 km').click();
  await phone.button('Done').click();

  await expect(phone.text('Nobody is hosting within 5 km')).toBeVisible();
  await phone.button('Create event of your own').click();
  await expect(phone.field('Title')).toBeVisible();
});

test('a long list loads as it scrolls, and the map holds every page', async ({
  openPhone,
  signUp,
}) => {
  const host = await signUp('Host');
  for (let night = 1; night <= 45; night++)
    await hostIn(host, TOWNS.redding, {
      title: `Night ${night}`,
      days: night + 1,
    });
  const person = await signUp('Ada', {homeCity: TOWNS.redding.name});

  const phone = await openPhone({person});
  await phone.text(/^Night 1$/).hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 3000);
    await expect(phone.text('Night 45')).toBeInViewport({timeout: 500});
  }).toPass({intervals: [100]});

  const other = await openPhone({person});
  await other.button('Map').click();
  await expect(other.button(/^45 events/)).toBeVisible();
});
