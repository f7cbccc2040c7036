import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {serveOnLoopback} from '../../../dev/providers/loopback.mjs';
import {createScryfallStandIn} from '../../../dev/providers/scryfall.mjs';
import {sql} from '../../src/platform/database.js';
import {addJob} from '../../src/platform/jobs.js';
import {startTestServer} from '../support/testServer.js';
import {findCard} from './support.js';

let answer;
let requests;
const scryfall = await serveOnLoopback(request => {
  requests.push(request);
  return answer(request);
});
after(scryfall.close);
const env = {
  SCRYFALL_BASE_URL: scryfall.url,
  SCRYFALL_GAP_MS: '0',
  LOG_LEVEL: 'fatal',
};
const server = await startTestServer({env});
const ada = await server.signUp('Ada');

const card = (name, fields) => ({
  id: `id of ${name}`,
  name,
  legalities: {commander: 'legal'},
  ...fields,
});
const numbered = (name, length) =>
  Array.from({length}, (_, index) => card(`${name} ${1000 + index}`));
const stock = cards => (answer = createScryfallStandIn(cards));

beforeEach(async () => {
  requests = [];
  await server.db.run(sql`DELETE FROM provider_pacing`);
});

test('a search names the app, puts the best match first and is cached however it is typed', async () => {
  stock([card('Aftershock'), card('Shock Troops'), card('Shock')]);
  const {items} = await ada.get('/api/cards?q=shock');

  assert.deepEqual(
    items.map(({name}) => name),
    ['Shock', 'Shock Troops', 'Aftershock'],
  );
  assert.deepEqual((await ada.get('/api/cards?q=%20SHOCK%20')).items, items);
  assert.equal(requests.length, 1);
  assert.match(requests[0].headers['user-agent'], /^Tablemoot\//);
  assert.equal(requests[0].headers.accept, 'application/json');
});

test('no match is an empty list, and an unusable search says why', async () => {
  stock([]);
  for (const q of ['xyzzy', ''])
    assert.deepEqual(await ada.get(`/api/cards?q=${q}`), {
      items: [],
      nextCursor: null,
    });
  await assert.rejects(ada.get('/api/cards?q=nonsense:1'), {
    status: 400,
    message: /terms were ignored/,
  });
  await assert.rejects(ada.get('/api/cards?q=a%00b'), {status: 400});
});

test('results past the first 175 follow the cursor', async () => {
  stock(numbered('Goblin', 180));
  const first = await ada.get('/api/cards?q=goblin');
  const second = await ada.get(
    `/api/cards?q=goblin&cursor=${first.nextCursor}`,
  );

  assert.deepEqual(
    [first.items.length, second.items.length, second.nextCursor],
    [175, 5, null],
  );
  assert.equal(second.items[0].name, 'Goblin 1175');
});

test('double-faced and reversible cards are read from their faces', async () => {
  const face = (name, type_line, mana_cost = '') => ({
    name,
    type_line,
    mana_cost,
    image_uris: {normal: `${name}.jpg`},
  });
  stock([
    card('Monk // Wolf', {
      card_faces: [
        face('Monk', 'Creature — Human', '{G}'),
        face('Wolf', 'Creature — Wolf'),
      ],
    }),
    card('Vents // Vents', {
      card_faces: [face('Vents', 'Land'), face('Vents', 'Land')],
    }),
  ]);
  const read = async typed => {
    const {name, typeLine, manaCost, imageUrl} = await findCard(ada, typed);
    return [name, typeLine, manaCost, imageUrl];
  };

  assert.deepEqual(await read('monk'), [
    'Monk // Wolf',
    'Creature — Human // Creature — Wolf',
    '{G}',
    'Monk.jpg',
  ]);
  assert.deepEqual(await read('vents'), ['Vents', 'Land', '', 'Vents.jpg']);
});

test('a card with only a name can be added, and is not taken as legal', async () => {
  stock([{name: 'Bare Bones'}]);
  const cards = [{cardId: (await findCard(ada, 'bare')).id, qty: 1}];
  const deck = await ada.post('/api/decks', {
    name: 'Bare',
    format: 'Modern',
    cards,
  });

  assert.equal(deck.cards[0].flag.code, 'unknown');
  await ada.delete(`/api/decks/${deck.id}`);
});

for (const [name, reply, message] of [
  ['a plain-text 401', {status: 401, body: 'Unauthorized'}, /Scryfall refused/],
  [
    'an HTML 502',
    {status: 502, body: '<h1>Bad gateway</h1>'},
    /not answering.*Try again/,
  ],
  [
    'an HTML 404',
    {status: 404, body: '<h1>Not found</h1>'},
    /not answering.*Try again/,
  ],
  [
    'a 200 that lists no cards',
    {body: '{"data":[{}]}'},
    /not answering.*Try again/,
  ],
  ['a 429', {status: 429}, /Try again in 60 seconds/],
]) {
  test(`${name} is a 503 that says what to do`, async () => {
    answer = () => reply;
    await assert.rejects(ada.get('/api/cards?q=anything'), {
      status: 503,
      message,
    });
  });
}

test('a Scryfall that hangs is given up on', async () => {
  answer = () => new Promise(() => {});
  const impatient = await server.startPeer({
    env: {...env, SCRYFALL_TIMEOUT_MS: '200'},
  });
  const ben = await impatient.signUp('Ben');
  await assert.rejects(ben.get('/api/cards?q=anything'), {
    status: 503,
    message: /took too long/,
  });
  await impatient.close();
});

test('a new ban reaches decks and cached searches, 75 cards to a call', async () => {
  const elves = numbered('Elf', 81);
  stock(elves);
  await ada.get('/api/cards?q=elf');
  const {id} = await ada.post('/api/decks', {
    name: 'Elves',
    format: 'Commander',
    cards: elves.slice(0, 80).map(elf => ({cardId: elf.id, qty: 1})),
  });
  const longAgo = '2020-01-01T00:00:00.000Z';
  await server.db.run(
    sql`UPDATE cards SET fetched_at = ${longAgo}, asked_at = ${longAgo}`,
  );

  const [banned, withdrawn, ...rest] = elves;
  stock([{...banned, legalities: {commander: 'banned'}}, ...rest]);
  requests = [];
  await addJob(server.db, 'refreshDeckCards', {});
  await server.jobsDone();

  assert.deepEqual(
    requests.map(({body}) => JSON.parse(body).identifiers.length),
    [75, 5],
  );
  const deck = await ada.get(`/api/decks/${id}`);
  assert.equal(deck.cards[0].flag.code, 'banned');
  const {items} = await ada.get('/api/decks');
  assert.equal(items.find(listed => listed.id === id).problemCount, 2);
  assert.equal((await findCard(ada, 'elf')).legalities.commander, 'banned');
  // The printing that Scryfall no longer has stays, and the deck owns up to its age.
  assert.deepEqual(
    [deck.cards[1].name, deck.legalitiesAsOf],
    [withdrawn.name, longAgo],
  );
});
