import assert from 'node:assert/strict';
import {test} from 'node:test';
import {birthRange, formatAgeEntry, oldestOf, youngestOf} from '../src/ages.js';

const rangeOf = entry => birthRange(entry, new Date(2027, 2, 10));

test('ages compare as numbers, and a baby counts', () => {
  assert.deepEqual(youngestOf(['10', '9', '41'], rangeOf), ['9']);
  assert.deepEqual(youngestOf(['1', '0'], rangeOf), ['0']);
  assert.deepEqual(oldestOf(['100', '9', '41'], rangeOf), ['100']);
});

test('birthdays settle what ages cannot, and twins tie', () => {
  assert.deepEqual(youngestOf(['2017-06-01', '2017-06-02'], rangeOf), [
    '2017-06-02',
  ]);
  assert.equal(oldestOf(['2017-06-01', '2017-06-01'], rangeOf).length, 2);
});

test('an age ties with a birthday only while that birthday gives the same age', () => {
  assert.deepEqual(youngestOf(['9', '2018-03-10'], rangeOf), [
    '9',
    '2018-03-10',
  ]);
  assert.deepEqual(youngestOf(['9', '2018-03-11'], rangeOf), ['2018-03-11']);
  assert.deepEqual(youngestOf(['9', '2017-03-10'], rangeOf), ['9']);
});

test('what is no age and no birthday is refused', () => {
  for (const entry of [
    '',
    '121',
    '2015',
    '2015-03',
    '2015-02-29',
    '2027-03-11',
    '1403-19-90',
  ])
    assert.equal(rangeOf(entry), null, entry);
  assert.ok(rangeOf('2016-02-29'));
});

test('a birthday gains its dashes as it is typed', () => {
  assert.deepEqual(
    [' 9 ', '20150', '2015/03/14', '201503149'].map(formatAgeEntry),
    ['9', '2015-0', '2015-03-14', '2015-03-14'],
  );
});
