import {hostIn, TOWNS} from './support/discover.mjs';
import {fillEssentials, openEditor, saveEvent} from './support/editor.mjs';
import {openPicker} from './support/fields.mjs';
import {expect, test} from './support/test.mjs';

test('a pin shows its card, and reaches every event that shares it', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({
    person: await signUp('Ada', {homeCity: 'Portland, OR'}),
  });
  await phone.button('Map').click();
  await phone.locator('[data-name="Beaverton"]').waitFor({state: 'attached'});
  await phone.review('discover-map');

  await phone.button('Pokémon family league').click();
  await expect(phone.text(/km · Library community room/)).toBeVisible();
  await phone.button('Close card').click();

  await phone.button('2 events: Lantern Card House').click();
  await expect(phone.text('Casual Commander pods')).toBeVisible();
  await phone.review('discover-map-card');
  await phone.button('Next event here').click();
  await expect(phone.text('2 of 2 events here')).toBeVisible();
  await phone.button(/Duel night/).click();
  await expect(phone.heading('Duel night')).toBeVisible();

  await phone.relaunch();
  await expect(phone.button('2 events: Lantern Card House')).toBeVisible();
});

test('on a small phone the chosen pin stays clear of its card', async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({
    person: await signUp('Ada', {homeCity: 'Portland, OR'}),
    width: 320,
  });
  await phone.button('Map').click();
  const pin = phone.button('Pokémon family league');
  await pin.click();

  const card = await phone.button('Close card').boundingBox();
  await expect
    .poll(() => pin.boundingBox().then(({y, height}) => y + height))
    .toBeLessThan(card.y);
});

test("the preview's map keeps true positions as it pans and zooms", async ({
  openPhone,
  signUp,
}) => {
  const host = await signUp('Host');
  const places = {North: 2, Centre: 0, South: -4};
  for (const [title, kmNorth] of Object.entries(places))
    await hostIn(host, TOWNS.barstow, {title, kmNorth});
  const phone = await openPhone({
    person: await signUp('Ada', {homeCity: TOWNS.barstow.name}),
  });
  await phone.button('Map').click();
  const pins = () =>
    Promise.all(
      Object.keys(places).map(title => phone.button(title).boundingBox()),
    );

  const [north, centre, south] = await pins();
  expect(north.x).toBeCloseTo(south.x);
  expect((south.y - centre.y) / (centre.y - north.y)).toBeCloseTo(2, 1);

  await phone.button('Zoom in').click();
  const [northCloser, centreCloser] = await pins();
  expect(centreCloser.y - northCloser.y).toBeCloseTo(
    2 * (centre.y - north.y),
    0,
  );

  await phone.mouse.move(30, centre.y);
  await phone.mouse.down();
  await phone.mouse.move(110, centre.y, {steps: 16});
  await phone.mouse.up();
  await expect
    .poll(async () => (await pins())[1].x - centre.x)
    .toBeGreaterThan(60);
});

test("dragging the preview's pin to the right moves an event due east", async ({
  openPhone,
  signUp,
}) => {
  const town = TOWNS.barstow;
  const phone = await openPhone({person: await signUp('Ada')});
  await openEditor(phone);
  await fillEssentials(phone, {
    place: {address: `1 Main St, ${town.name}`, town: town.name},
  });

  await openPicker(phone, 'Place');
  const pin = phone.getByRole('img', {name: 'Pin', exact: true});
  await pin.hover();
  const {x, y, width, height} = await pin.boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(x + width / 2 + 50, y + height / 2, {steps: 10});
  await phone.mouse.up();
  await expect
    .poll(async () => (await pin.boundingBox()).x)
    .toBeCloseTo(x + 50, 0);
  await phone.review('map-pin');
  await phone.button('Confirm place').click();

  const {location} = await saveEvent(phone);
  expect(location.lat).toBeCloseTo(town.lat, 3);
  expect(location.lon).toBeGreaterThan(town.lon + 0.0005);
});
