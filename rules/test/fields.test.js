import assert from 'node:assert/strict';
import {test} from 'node:test';
import {text} from '../src/fields.js';

const title = text('Title', {max: 100});

test('text that shows nothing counts as missing', () => {
  for (const blank of ['', ' \n', '\u200b\u200b', '\u3164 \u2060'])
    assert.throws(() => title.validateSync(blank), /Title is required/);
});

test('tidying joins spaces and accents, and keeps the joiner inside an emoji', () => {
  assert.equal(
    title.validateSync(' Cafe\u0301 \n 🧙\u200d♀ '),
    'Café 🧙\u200d♀',
  );
});
