import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gamesThatFit, readBarcode} from '../src/collection.js';
import {createNameFilter} from '../src/games.js';

test('every way of writing one barcode gives the same 13 digits', () => {
  for (const printed of [
    '610585962435',
    '0610585962435',
    '00610585962435',
    ' 6-10585 96243-5 ',
  ])
    assert.equal(readBarcode(printed), '0610585962435');
  assert.equal(readBarcode('96385074'), '0000096385074');
});

test('any one wrong digit is noticed, and so is anything but a code', () => {
  const code = '3760175510588';
  for (let at = 0; at < code.length; at++) {
    for (const digit of '0123456789') {
      const typed = code.slice(0, at) + digit + code.slice(at + 1);
      assert.equal(readBarcode(typed), typed === code ? code : null);
    }
  }
  for (const typed of ['', '0', 'catan', '37601755105880'])
    assert.equal(readBarcode(typed), null);
});

test('a game fits up to its limits, and unknown figures fit only "any"', () => {
  const games = [
    {id: 1, minPlayers: 2, maxPlayers: 4, playTime: 60},
    {id: 2, minPlayers: 4, maxPlayers: null, playTime: 61},
    {id: 3, minPlayers: null, maxPlayers: null, playTime: null},
  ];
  const fit = (players, minutes) =>
    gamesThatFit(games, {players, minutes}).map(game => game.id);
  assert.deepEqual(fit(null, null), [1, 2, 3]);
  assert.deepEqual(fit(1, null), []);
  assert.deepEqual(fit(2, null), [1]);
  assert.deepEqual(fit(4, null), [1, 2]);
  assert.deepEqual(fit(5, null), [2]);
  assert.deepEqual(fit(null, 60), [1]);
  assert.deepEqual(fit(5, 60), []);
});

test('names are found without case, accents, punctuation or word order', () => {
  const names = [
    'Orléans',
    "It's a Wonderful World",
    'Brass: Birmingham',
    '囲碁',
  ];
  const filter = createNameFilter(names.map(name => ({name})));
  const find = typed => filter(typed).map(game => game.name);
  assert.deepEqual(find(' ORLEANS '), ['Orléans']);
  assert.deepEqual(find('it’s a won'), ["It's a Wonderful World"]);
  assert.deepEqual(find('birm brass'), ['Brass: Birmingham']);
  assert.deepEqual(find('碁'), ['囲碁']);
  assert.deepEqual(find('  '), names);
  assert.deepEqual(find('chess'), []);
});
