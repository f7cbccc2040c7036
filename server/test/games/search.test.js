import assert from 'node:assert/strict';
import {test} from 'node:test';
import {inventGames} from '../../../dev/providers/bggCatalogue.mjs';
import {searchReply, thingsReply} from '../../../dev/providers/bggReplies.mjs';
import {addToCollection} from '../../src/collection/items.js';
import {saveUnknownGames} from '../../src/games/catalogue.js';
import games from '../../src/games/index.js';
import {sql} from '../../src/platform/database.js';
import {FAILURES, namesOf, startServerWithBgg} from './support.js';

const {server, bgg} = await startServerWithBgg();
const {db} = server;
const ada = await server.signUp('Ada');
const search = q => ada.get(`/api/games?q=${encodeURIComponent(q)}`);

const answerFrom =
  catalogue =>
  ({endpoint, params}) =>
    endpoint === 'search'
      ? searchReply(catalogue)
      : thingsReply(
          catalogue.filter(game => params.id.split(',').includes(`${game.id}`)),
        );

test('a search sends the token and asks for board games with their figures', async () => {
  const {items} = await search('Catan');
  assert.deepEqual(items, [
    {
      id: 13,
      name: 'Catan',
      year: 1995,
      minPlayers: 3,
      maxPlayers: 4,
      playTime: 120,
      rating: 7.1,
      thumbUrl: null,
    },
  ]);
  assert.deepEqual(
    bgg.calls.map(call => call.params),
    [
      {query: 'catan', type: 'boardgame'},
      {id: '13', stats: '1'},
    ],
  );
  for (const {headers} of bgg.calls) {
    assert.equal(headers.authorization, 'Bearer test-token');
    assert.match(headers['user-agent'], /^Tablemoot\//);
  }
});

test('the best match comes first, from far down a long list, in two calls', async () => {
  bgg.answer = answerFrom([
    ...Array.from({length: 40}, (_, i) => ({
      id: 8_000_000 + i,
      name: `Big Moot ${i}`,
      ratingCount: 9000,
    })),
    {id: 8_000_100, name: 'Moot', ratingCount: 3},
    {id: 8_000_101, name: 'The Moot', ratingCount: 500},
    {id: 8_000_101, name: 'The Moot', ratingCount: 500},
    {id: 8_000_102, name: 'Moot: Dice', ratingCount: 20},
    {id: 8_000_103, name: 'Mooters of Mars', ratingCount: 800},
  ]);
  const names = namesOf(await search('moot'));
  assert.deepEqual(names.slice(0, 4), [
    'The Moot',
    'Moot',
    'Mooters of Mars',
    'Moot: Dice',
  ]);
  assert.equal(names.length, 20);
  assert.equal(bgg.calls.length, 2);
});

test("another language's title finds the game, and no hit is an empty list", async () => {
  assert.deepEqual(namesOf(await search('Flügelschlag')), ['Wingspan']);
  assert.deepEqual(namesOf(await search('zzz&type=videogame')), []);
  assert.equal(bgg.calls.at(-1).params.type, 'boardgame');
});

test('the same search, however typed and by however many at once, is made once', async () => {
  const replies = await Promise.all(
    ['ticket to', ' Ticket  To ', 'TICKET TO'].map(search),
  );
  replies.forEach(reply => assert.equal(reply.items.length, 2));
  assert.equal(bgg.calls.filter(call => call.endpoint === 'search').length, 1);

  bgg.calls = [];
  assert.deepEqual(await search('ticket to'), replies[0]);
  assert.deepEqual(bgg.calls, []);
});

test('an old search is served while the provider fails, until it is cleaned up', async () => {
  const found = await search('azul');
  await db.run(
    sql`UPDATE provider_cache SET fetched_at = now() - interval '40 days'`,
  );
  await db.run(sql`UPDATE games SET fetched_at = now() - interval '40 days'`);
  bgg.calls = [];
  bgg.answer = () => FAILURES.gateway;
  assert.deepEqual(await search('azul'), found);
  assert.equal(bgg.calls[0].endpoint, 'search');

  await games.jobs.forgetOldProviderReplies({}, server.context);
  await assert.rejects(search('azul'), {code: 'provider_unavailable'});
});

test('45 owned games are refreshed as 20, 20 and 5, and not again', async () => {
  const owned = inventGames(45);
  await saveUnknownGames(db, owned);
  await db.transaction(tx =>
    addToCollection(
      tx,
      ada.id,
      owned.map(game => game.id),
      'import',
    ),
  );
  // The first has since been dropped by BoardGameGeek.
  bgg.answer = answerFrom(owned.slice(1).map(game => ({...game, rating: 9.9})));

  await games.jobs.refreshOwnedGames({}, server.context);
  await games.jobs.refreshOwnedGames({}, server.context);
  assert.deepEqual(
    bgg.calls.map(call => call.params.id.split(',').length),
    [20, 20, 5],
  );
  const {items} = await ada.get('/api/collection');
  assert.equal(items.length, 45);
  assert.equal(items.filter(game => game.rating === 9.9).length, 44);
});

test('a bad search is refused without a call', async () => {
  for (const query of [
    '',
    'q=%20',
    'q=a%00',
    'q=a&q=b',
    `q=${'a'.repeat(101)}`,
  ])
    await assert.rejects(ada.get(`/api/games?${query}`), {status: 400});
  await assert.rejects(server.visitor.get('/api/games?q=go'), {status: 401});
  assert.deepEqual(bgg.calls, []);
});
