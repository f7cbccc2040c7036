import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MAX_COLLECTION_SIZE} from '@tablemoot/rules/collection';
import {BOX_CODES, inventGames} from '../../../dev/providers/bggCatalogue.mjs';
import {addToCollection} from '../../src/collection/items.js';
import {saveUnknownGames} from '../../src/games/catalogue.js';
import {sql} from '../../src/platform/database.js';
import {namesOf} from '../games/support.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const {db, signUp} = server;
const [CATAN, AZUL, EVERDELL, CONDOTTIERE] = [13, 230802, 199792, 112];

const add = (person, gameId, body) =>
  person.put(`/api/collection/${gameId}`, body);
const shelfOf = async person => namesOf(await person.get('/api/collection'));
const scan = async (person, code) =>
  (await person.get(`/api/barcodes/${encodeURIComponent(code)}`)).game?.name;

test('games are added once, listed by name and removed only for their owner', async () => {
  const [ada, ben] = await Promise.all([signUp('Ada'), signUp('Ben')]);
  await Promise.all([
    add(ada, CATAN),
    add(ada, CATAN),
    add(ada, AZUL),
    add(ben, CATAN),
  ]);
  assert.deepEqual(await shelfOf(ada), ['Azul', 'Catan']);

  await ada.delete(`/api/collection/${CATAN}`);
  await ada.delete(`/api/collection/${CATAN}`);
  assert.deepEqual(await shelfOf(ada), ['Azul']);
  assert.deepEqual(await shelfOf(ben), ['Catan']);
});

test('a game counts once towards the collecting badge, however often it returns', async () => {
  const ada = await signUp('Ada');
  await add(ada, CATAN);
  await ada.delete(`/api/collection/${CATAN}`);
  await add(ada, CATAN);
  const {items} = await ada.get('/api/badges');
  const {count, tier} = items.find(badge => badge.category === 'collecting');
  assert.deepEqual({count, tier}, {count: 1, tier: 'bronze'});
});

test('others see a collection only while it is public', async () => {
  const [ada, ben] = await Promise.all([signUp('Ada'), signUp('Ben')]);
  await add(ada, AZUL);
  const path = `/api/players/${ada.id}/collection`;
  await assert.rejects(ben.get(path), {code: 'collection_private'});
  assert.deepEqual(namesOf(await ada.get(path)), ['Azul']);

  await ada.patch('/api/me', {collectionPublic: true});
  assert.deepEqual(namesOf(await ben.get(path)), ['Azul']);
  await assert.rejects(server.visitor.get(path), {status: 401});
  await ada.patch('/api/me', {collectionPublic: false});
  await assert.rejects(ben.get(path), {status: 403});
});

test('a confirmed barcode is known to everyone, as UPC-A and as EAN-13', async () => {
  const [ada, ben] = await Promise.all([signUp('Ada'), signUp('Ben')]);
  assert.equal(await scan(ada, '610585962435'), undefined);
  await add(ada, EVERDELL, {barcode: '610585962435'});
  assert.equal(await scan(ben, '0610585962435'), 'Everdell');
  assert.equal(await scan(ben, '6 10585 96243 5'), 'Everdell');

  const items = () =>
    db.many(sql`SELECT source FROM collection_items WHERE user_id = ${ada.id}`);
  assert.deepEqual(await items(), [{source: 'scan'}]);
  await ada.delete('/api/me');
  assert.deepEqual(await items(), []);
  assert.equal(await scan(ben, '610585962435'), 'Everdell');
});

test('one wrong match can be corrected, and cannot overrule several right ones', async () => {
  const barcode = BOX_CODES.Condottiere;
  const [ada, ben, cy, dee] = await Promise.all(
    ['Ada', 'Ben', 'Cy', 'Dee'].map(name => signUp(name)),
  );
  await add(ada, CATAN, {barcode});
  assert.equal(await scan(dee, barcode), 'Catan');
  await add(ben, CONDOTTIERE, {barcode});
  assert.equal(await scan(dee, barcode), 'Condottiere');

  await add(ada, CONDOTTIERE, {barcode});
  for (let i = 0; i < 3; i++) await add(cy, CATAN, {barcode});
  assert.equal(await scan(dee, barcode), 'Condottiere');
  assert.equal(await scan(cy, barcode), 'Condottiere');
});

test('a full collection refuses another game by naming the limit', async () => {
  const ada = await signUp('Ada');
  const games = inventGames(MAX_COLLECTION_SIZE);
  await saveUnknownGames(db, games);
  await db.transaction(tx =>
    addToCollection(
      tx,
      ada.id,
      games.map(game => game.id),
      'import',
    ),
  );
  await assert.rejects(add(ada, CATAN), {status: 409, message: /10,000 games/});
  assert.equal((await shelfOf(ada)).length, MAX_COLLECTION_SIZE);
});

test('bad input is refused clearly and adds nothing', async () => {
  const ada = await signUp('Ada');
  for (const id of ['0', '-1', 'catan', '99999999999', '424242'])
    await assert.rejects(add(ada, id), {status: 404});
  for (const barcode of [610585962435, '610585962436', '12', 'a\0', []])
    await assert.rejects(add(ada, CATAN, {barcode}), {status: 400});
  await assert.rejects(scan(ada, 'hello'), {status: 400});
  await assert.rejects(ada.get(`/api/players/${randomUUID()}/collection`), {
    status: 404,
  });
  assert.deepEqual(await shelfOf(ada), []);
});
