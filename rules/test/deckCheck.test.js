import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkDeck, ownCopyLimit} from '../src/deckCheck.js';
import {MAGIC_FORMATS} from '../src/gameSystems.js';

const card = (qty, legalities, fields) => ({
  name: 'Opt',
  board: 'main',
  qty,
  legalities,
  ...fields,
});
const land = (qty, fields) =>
  card(
    qty,
    {modern: 'legal', commander: 'legal'},
    {
      name: 'Island',
      copyLimit: ownCopyLimit({
        typeLine: 'Basic Snow Land — Island',
        oracleText: '',
      }),
      ...fields,
    },
  );
const faultsOf = (format, ...cards) =>
  checkDeck({format, cards}).cards.map(({flag}) =>
    flag?.isProblem ? flag.code : null,
  );

test('each legality gives its flag, and a missing one is never taken as legal', () => {
  assert.deepEqual(faultsOf('Modern', card(4, {modern: 'legal'})), [null]);
  assert.deepEqual(faultsOf('Modern', card(1, {modern: 'banned'})), ['banned']);
  assert.deepEqual(faultsOf('Modern', card(1, {modern: 'not_legal'})), [
    'not_legal',
  ]);
  assert.deepEqual(faultsOf('Modern', card(1, {legacy: 'legal'})), ['unknown']);
  assert.deepEqual(faultsOf('Vintage', card(1, {vintage: 'restricted'})), [
    null,
  ]);
  assert.deepEqual(faultsOf('Vintage', card(2, {vintage: 'restricted'})), [
    'restricted',
  ]);
});

test('copies count across both boards, and as one problem', () => {
  const cards = [
    card(3, {modern: 'legal'}),
    card(2, {modern: 'legal'}, {board: 'side'}),
    land(57),
  ];
  assert.deepEqual(faultsOf('Modern', ...cards), [
    'too_many',
    'too_many',
    null,
  ]);
  assert.equal(checkDeck({format: 'Modern', cards}).problemCount, 1);
  assert.deepEqual(faultsOf('Commander', card(2, {commander: 'legal'})), [
    'too_many',
  ]);
});

test("a card's own text overrules the format's copy limit", () => {
  const withText = (qty, oracleText) =>
    faultsOf(
      'Commander',
      card(
        qty,
        {commander: 'legal'},
        {copyLimit: ownCopyLimit({typeLine: 'Creature', oracleText})},
      ),
    );

  assert.deepEqual(
    withText(40, 'A deck can have any number of cards named Opt.'),
    [null],
  );
  assert.deepEqual(withText(9, 'A deck can have up to nine cards named Opt.'), [
    null,
  ]);
  assert.deepEqual(
    withText(8, 'A deck can have up to seven cards named Opt.'),
    ['too_many'],
  );
  assert.deepEqual(
    withText(2, 'Search your library for any number of cards named Opt.'),
    ['too_many'],
  );
});

test("Explorer uses Pioneer's list and says so; Draft has no list", () => {
  assert.deepEqual(faultsOf('Explorer', card(1, {pioneer: 'banned'})), [
    'banned',
  ]);
  assert.match(
    checkDeck({format: 'Explorer', cards: []}).checked[0],
    /Pioneer/,
  );

  const draft = checkDeck({
    format: 'Draft',
    cards: [card(40, {}), card(30, {}, {board: 'side'})],
  });
  assert.deepEqual([draft.problemCount, draft.checked], [0, ['deck size']]);
});

test('sizes are a minimum, or exact in the singleton formats', () => {
  const problems = (format, main, side) =>
    checkDeck({format, cards: [land(main), land(side, {board: 'side'})]})
      .sizeProblems;

  assert.deepEqual(problems('Modern', 61, 15), []);
  assert.deepEqual(problems('Modern', 59, 16), [
    'The main board has 59 cards. Modern needs at least 60.',
    'The sideboard has 16 cards. Modern allows 15.',
  ]);
  assert.deepEqual(problems('Commander', 100, 1), []);
  assert.deepEqual(problems('Commander', 101, 2), [
    'The main board has 101 cards. Commander needs exactly 100.',
    'The sideboard has 2 cards. Commander allows only a companion.',
  ]);
});

test('every format names what it leaves unchecked', () => {
  assert.equal(MAGIC_FORMATS.length, 14);
  for (const format of MAGIC_FORMATS)
    assert.ok(checkDeck({format, cards: []}).notChecked.length > 0, format);
});
