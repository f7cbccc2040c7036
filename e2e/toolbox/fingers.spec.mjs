import {expect, test} from '../support/test.mjs';
import {
  centreOf,
  fixRandomSource,
  handsOn,
  openToolbox,
  result,
  saved,
} from './support.mjs';

const SPOTS = [
  [0.25, 0.24],
  [0.75, 0.26],
  [0.3, 0.62],
  [0.75, 0.6],
  [0.2, 0.43],
  [0.5, 0.18],
  [0.52, 0.45],
  [0.82, 0.43],
];

// The page's clock is held still, so a slow machine cannot end a countdown early.
async function openChooser(openPhone, mode) {
  const phone = await openToolbox(openPhone, {ownClock: true});
  await phone.button('Finger chooser').click();
  if (mode) await phone.tab(mode).click();
  const {width, height} = phone.viewportSize();
  const spots = SPOTS.map(([x, y]) => ({
    x: Math.round(x * width),
    y: Math.round(y * height),
  }));
  const hands = handsOn(phone);
  const rings = phone.getByTestId('finger-ring');

  async function hold(count) {
    await phone.clock.pauseAt(await phone.evaluate(() => Date.now() + 60_000));
    for (let id = 0; id < count; id++) await hands.press(id, spots[id]);
    await expect(rings).toHaveCount(count);
  }
  async function holdOut() {
    await expect(phone.getByTestId('countdown')).toBeVisible();
    await phone.clock.resume();
    await expect(result(phone)).toBeVisible();
    await hands.liftAll();
    await phone.button('Again').waitFor();
  }
  return {phone, hands, spots, rings, hold, holdOut};
}

test('eight fingers get eight rings and one draw, which stays after they lift', async ({
  openPhone,
}) => {
  const {phone, hold, holdOut, hands, spots} = await openChooser(openPhone);
  await phone.review('fingers-idle');
  await fixRandomSource(phone, 7);
  await hold(8);
  await holdOut();

  await expect(result(phone)).toHaveAccessibleName('Aqua 8 goes first');
  await expect
    .poll(async () => (await phone.getByTestId('flood').boundingBox()).width)
    .toBeGreaterThan(2 * phone.viewportSize().height);
  await phone.review('fingers-winner');

  await hands.press(0, spots[0]);
  await expect(phone.text('Waiting for another finger')).toBeVisible();
  await hands.liftAll();
  await expect(result(phone)).toContainText('Aqua 8');
  expect(await saved(phone, 'drawHistory')).toHaveLength(1);
  expect(await saved(phone, 'toolUse')).toHaveLength(1);

  await phone.button('Track turns').click();
  await expect(phone.getByTestId('current-turn')).toContainText('Aqua 8');
  await expect(phone.getByTestId('player-row')).toHaveCount(8);
});

test('one finger moves while the others rest, and touch id 0 can win', async ({
  openPhone,
}) => {
  const {phone, hands, spots, rings, hold, holdOut} =
    await openChooser(openPhone);
  await fixRandomSource(phone, 0);
  await hold(3);
  await phone.clock.runFor(1100);
  await hands.move(0, spots[6]);
  await expect
    .poll(async () => {
      await phone.clock.runFor(32);
      return Promise.all([0, 1, 2].map(id => centreOf(rings.nth(id))));
    })
    .toEqual([spots[6], spots[1], spots[2]]);
  await expect(phone.getByTestId('countdown')).toHaveText('2');

  await holdOut();
  await expect(result(phone)).toHaveAccessibleName('Red 1 goes first');
  const [draw] = await saved(phone, 'drawHistory');
  expect(draw.players[0]).toMatchObject(spots[6]);
});

test('the countdown starts at two fingers and restarts when one joins or leaves', async ({
  openPhone,
}) => {
  const {phone, hands, spots, hold, holdOut} = await openChooser(openPhone);
  const countdown = phone.getByTestId('countdown');
  await hold(1);
  await phone.clock.fastForward(5000);
  await expect(phone.text('Waiting for another finger')).toBeVisible();

  for (const change of [
    () => hands.press(1, spots[1]),
    () => hands.press(2, spots[2]),
    () => hands.lift(0),
  ]) {
    await change();
    await expect(countdown).toHaveText('3');
    await phone.clock.runFor(2200);
    await expect(countdown).toHaveText('1');
  }
  await holdOut();
  const [draw] = await saved(phone, 'drawHistory');
  expect(draw.players.map(({name}) => name).sort()).toEqual([
    'Blue 2',
    'Yellow 3',
  ]);
});

test('a cancel with five down draws nobody and offers tap-in, and a good round follows', async ({
  openPhone,
}) => {
  const {phone, hands, rings, hold, holdOut} = await openChooser(openPhone);
  await hold(5);
  await hands.cancel();
  await expect(phone.button('Tap in instead')).toBeVisible();
  await phone.clock.runFor(4000);
  await phone.clock.resume();
  await expect(rings).toHaveCount(0);
  expect(await saved(phone, 'drawHistory')).toBeUndefined();
  await phone.review('fingers-cancelled');

  await hold(3);
  await holdOut();
  const [draw] = await saved(phone, 'drawHistory');
  expect(draw.players).toHaveLength(3);
});

test('seven people tap in, even on one spot, and one draw covers them all', async ({
  openPhone,
}) => {
  const {phone, spots} = await openChooser(openPhone, 'Tap in');
  const tokens = phone.getByTestId('tap-token');
  await expect(phone.button('Draw')).toBeDisabled();
  for (let count = 1; count <= 8; count++) {
    await phone.touchscreen.tap(spots[6].x, spots[6].y);
    await expect(tokens).toHaveCount(count);
  }
  await phone.button('Remove the last token').click();
  await expect(tokens).toHaveText([...'1234567']);
  await phone.review('fingers-tap-in');

  await fixRandomSource(phone, 6);
  await phone.button('Draw from 7').click();
  await expect(result(phone)).toHaveAccessibleName('Pink 7 goes first');
  const [{players}, ...others] = await saved(phone, 'drawHistory');
  expect(others).toEqual([]);
  expect(new Set(players.map(({x, y}) => `${x} ${y}`)).size).toBe(7);
});

for (const [mode, outcome] of Object.entries({
  Several: 'Red 1 and Blue 2 are chosen',
  Order: 'Red 1 goes first, then Blue 2, Yellow 3 and Green 4',
  Teams: 'Team A: Red 1 and Yellow 3 Team B: Blue 2 and Green 4',
})) {
  test(`four fingers in the mode ${mode}`, async ({openPhone}) => {
    const {phone, hold, holdOut} = await openChooser(openPhone, mode);
    await fixRandomSource(phone, 0);
    await hold(4);
    await holdOut();
    await expect(result(phone)).toHaveAccessibleName(outcome);
    await phone.button('Back').click();
    await expect(phone.heading('Toolbox')).toBeVisible();
  });
}
