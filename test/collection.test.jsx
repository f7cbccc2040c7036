import {act, screen, userEvent} from '@testing-library/react-native';
import {BOX_CODES} from '../dev/providers/bggCatalogue.mjs';
import {press, renderApp, signUp} from './support/renderApp';

const [CATAN, PATCHWORK, GO] = [13, 163412, 188];

async function collector(profile) {
  const person = await signUp('Ada', profile);
  for (const id of [CATAN, PATCHWORK])
    await person.put(`/api/collection/${id}`);
  return person;
}

const openScreen = async (name, params) =>
  renderApp({person: await signUp('Ben'), open: {name, params}});

test('the Collection tab lists games with their figures', async () => {
  await renderApp({person: await collector()});
  await press('Collection', 'tab');
  expect(
    await screen.findByText('3–4 players · 120 min · ★ 7.1'),
  ).toBeOnTheScreen();
});

test('a game is found and added', async () => {
  await openScreen('AddGame', {title: 'azul'});
  await press('Add Azul');
  expect(await screen.findByText('Owned')).toBeOnTheScreen();
});

test("a game's page shows its facts and links to BoardGameGeek", async () => {
  const {links} = await openScreen('Game', {id: GO});
  expect(await screen.findByText('2200 BCE')).toBeOnTheScreen();
  await press('Powered by BGG', 'link');
  expect(links.open).toHaveBeenCalledWith(
    'https://boardgamegeek.com/boardgame/188',
  );
});

test('a box seen in many frames is looked up once, and not again after it is added', async () => {
  const {haptics} = await openScreen('ScanGame');
  async function holdUp(codes) {
    await screen.findByText('Scan a box');
    const {onScan} = screen.UNSAFE_getByType('BarcodeCamera').props;
    await act(async () => codes.forEach(onScan));
  }

  await holdUp(['misread', BOX_CODES.Everdell, `0${BOX_CODES.Everdell}`]);
  expect(await screen.findByText('Everdell')).toBeOnTheScreen();
  await press('Yes, add it');
  await holdUp([BOX_CODES.Everdell]);
  expect(haptics.success).toHaveBeenCalledTimes(1);
});

test('an import shows its result', async () => {
  await openScreen('ImportCollection');
  await userEvent.paste(
    await screen.findByLabelText('BoardGameGeek username'),
    'meeplefan',
  );
  await press('Import games');
  expect(await screen.findByText(/^11 games added/)).toBeOnTheScreen();
});

test("a player's public collection is listed", async () => {
  const {id} = await collector({collectionPublic: true});
  await openScreen('PlayerCollection', {id});
  expect(await screen.findByText("Ada's games")).toBeOnTheScreen();
  expect(await screen.findByText('Patchwork')).toBeOnTheScreen();
});

test('the random game follows the random source and does not repeat itself', async () => {
  await renderApp({person: await collector(), randomUint32: () => 1});
  await press('Toolbox', 'tab');
  await press('Random game');
  await press('Pick a game');
  expect(await screen.findByText('Patchwork')).toBeOnTheScreen();
  await press('Pick another');
  expect(await screen.findByText('Catan')).toBeOnTheScreen();
});
