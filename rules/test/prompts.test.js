import assert from 'node:assert/strict';
import {test} from 'node:test';
import {nextPrompt, PROMPTS} from '../src/prompts.js';

test('the deck of 60 or more does not repeat until it is used up, nor straight away then', () => {
  const turned = [];
  while (turned.length < PROMPTS.length)
    turned.push(nextPrompt(turned, () => 12_345));
  assert.ok(turned.length >= 60);
  assert.equal(new Set(turned).size, PROMPTS.length);

  for (let value = 0; value < PROMPTS.length; value++)
    assert.notEqual(
      nextPrompt(turned, () => value),
      turned.at(-1),
    );
});
