import {expect, test} from '../support/test.mjs';
import {
  centreOf,
  CROWD,
  fixRandomSource,
  handsOn,
  NAMES,
  openToolbox,
  relaunchInto,
  result,
  saved,
} from './support.mjs';

const STILL = {reducedMotion: 'reduce'};

async function nameUnderPointer(phone, names) {
  const degrees = await phone.getByTestId('wheel').evaluate(wheel => {
    const {a, b} = new DOMMatrix(getComputedStyle(wheel).transform);
    return (Math.atan2(b, a) * 180) / Math.PI;
  });
  return names[Math.floor((((360 - degrees) % 360) / 360) * names.length)];
}

const startersOf = async phone =>
  ((await saved(phone, 'drawHistory')) ?? []).map(draw => draw.players[0].name);

test('each picker has a link that opens signed out', async ({openPhone}) => {
  const phone = await openPhone({path: '/toolbox/fingers'});
  await expect(phone.heading('One finger each')).toBeVisible();
  for (const [path, title] of Object.entries({
    spin: 'Spin',
    youngest: 'Youngest',
    order: 'Random order',
  })) {
    await phone.openLink(`/toolbox/${path}`);
    await expect(phone.heading(title)).toBeVisible();
    await phone.review(`${path}-idle`);
  }
});

test('the rendered wheel stops on the winner, after a tap and after a flick', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone, {names: CROWD});
  await phone.button('Spin').click();
  const {x, y} = await centreOf(phone.getByTestId('wheel'));
  await fixRandomSource(phone, 4);
  await phone.touchscreen.tap(x, y);
  await expect(result(phone)).toContainText(CROWD[4]);
  expect(await nameUnderPointer(phone, CROWD)).toBe(CROWD[4]);
  await phone.review('spin-crowd');

  await fixRandomSource(phone, 0);
  await handsOn(phone).swipe({x: x + 70, y: y - 70}, {x: x - 70, y: y - 70});
  await expect(result(phone)).toContainText('Ada');
  expect(await nameUnderPointer(phone, CROWD)).toBe('Ada');
  expect(await startersOf(phone)).toEqual(['Ada', CROWD[4]]);
});

test('a force-quit in mid-spin cannot re-roll the draw', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone, {names: NAMES});
  await phone.button('Spin').click();
  await fixRandomSource(phone, 2);
  await phone.button('Spin the wheel').click();
  await expect(phone.button('Spin the wheel')).toBeDisabled();

  await relaunchInto(phone, 'Spin');
  await expect(result(phone)).toContainText(/Cleo.*drawn at/);
  await expect.poll(() => nameUnderPointer(phone, NAMES)).toBe('Cleo');
  await phone.button("Tonight's draws").click();
  await expect(phone.getByTestId('past-draw')).toHaveText([/Cleo goes first/]);
});

test('four games in take-turns mode have four different starters, whichever picker is used', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone, {names: NAMES, ...STILL});
  await fixRandomSource(phone, 0);
  await phone.button('Spin').click();
  await phone.toggle('Take turns').click();
  for (const [button, starter] of [
    ['Spin the wheel', 'Ada'],
    ['Again', 'Bo'],
    ['Again', 'Cleo'],
  ]) {
    await phone.button(button).click();
    await expect(result(phone)).toContainText(starter);
  }
  expect(await nameUnderPointer(phone, ['Cleo', 'Dev'])).toBe('Cleo');
  await phone.button('Back').click();
  await phone.button('Random order').click();
  await phone.button('Shuffle and deal').click();
  await expect(result(phone)).toHaveAccessibleName(
    'Dev goes first, then Ada, Bo and Cleo',
  );
  await phone.button('Again').click();
  await expect(result(phone)).toHaveAccessibleName(/^Ada goes first/);

  await phone.button("Tonight's draws").click();
  await expect(phone.getByTestId('past-draw')).toHaveCount(5);
  await phone.review('draw-history');
});

test('youngest checks what is typed, says when it drew a tie, and remembers only if asked', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone, {names: NAMES, ...STILL});
  const age = name => phone.field(`Age or birthday of ${name}`);
  await phone.button('Youngest').click();
  await phone.button('Find the youngest').click();
  await expect(phone.text('Type at least one age first.')).toBeVisible();
  await age('Ada').fill('19701301');
  await age('Bo').fill('9');
  await age('Cleo').fill('9');
  await age('Dev').fill('10');
  await expect(phone.text('Give an age, or a birthday')).toBeVisible();
  await phone.review('youngest-form');
  await age('Ada').fill('19701201');
  await phone.button('Find the youngest').click();
  await expect(result(phone)).toContainText(
    /(Bo|Cleo)goes firstBo and Cleo tied for youngest/,
  );
  await phone.review('youngest-tie');
  expect(
    await phone.evaluate(() => JSON.stringify(localStorage)),
  ).not.toContain('1970-12-01');

  await phone.tab('Oldest').click();
  await phone.toggle('Remember ages').click();
  await phone.button('Find the oldest').click();
  await expect(result(phone)).toContainText('Ada');
  await relaunchInto(phone, 'Youngest');
  await phone.button('Again').click();
  await expect(age('Ada')).toHaveValue('1970-12-01');
  await phone.toggle('Remember ages').click();
  await expect
    .poll(() => saved(phone, 'ages'))
    .toEqual({remembers: false, entries: []});
});

test('a prompt decides, and the deck carries on after a relaunch', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone, {names: NAMES, ...STILL});
  await phone.button('Youngest').click();
  await phone.tab('Prompts').click();
  await fixRandomSource(phone, 0);
  await phone.button('Turn a card').click();
  await phone.review('youngest-prompt');
  await phone.button('Dev').click();
  await expect(result(phone)).toContainText(/Dev.*Who last watered a plant/);

  await relaunchInto(phone, 'Youngest');
  await fixRandomSource(phone, 0);
  await phone.button('Again').click();
  await expect(phone.getByTestId('prompt')).toHaveText(
    'Who woke up earliest today?',
  );
});

test('cards deal into an order for the score keeper, or into even teams', async ({
  openPhone,
}) => {
  const phone = await openToolbox(openPhone, {names: CROWD.slice(0, 7)});
  await phone.button('Random order').click();
  await phone.button('Shuffle and deal').click();
  await expect(result(phone)).toContainText('7th');
  await phone.review('order-dealt');
  const [{players}] = await saved(phone, 'drawHistory');
  await phone.button('Keep score').click();
  await expect(phone.getByTestId('score-total')).toContainText(
    players.map(({name}) => name),
  );
  await phone.field('Score for Bo').fill('5');
  await phone.button('Back').click();

  await phone.tab('Teams').click();
  await phone.button('More teams').click();
  await fixRandomSource(phone, 0);
  await phone.button('Shuffle and deal').click();
  await expect(result(phone)).toHaveAccessibleName(
    `Team A: Ada, Dev and ${CROWD[6]} Team B: Bo and ${CROWD[4]} Team C: Cleo and ${CROWD[5]}`,
  );
  await phone.review('order-teams');
  await phone.button('Keep score').click();
  await phone.button('Not now').click();
  await relaunchInto(phone, 'Score keeper');
  await expect(phone.field('Score for Bo')).toHaveValue('5');
});
