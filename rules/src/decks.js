import {array, object} from 'yup';
import {choice, id, integer, optional, patterned, text} from './fields.js';
import {findFormat, MAGIC_FORMATS, NOT_A_MAGIC_FORMAT} from './gameSystems.js';

export const DECKS_PER_USER = 100;
export const ENTRIES_PER_DECK = 300;
export const TOO_MANY_ENTRIES = `A deck can list ${ENTRIES_PER_DECK} different cards.`;
export const CARD_QUANTITY = {min: 0, max: 250};

export const BOARDS = {main: {label: 'Main board'}, side: {label: 'Sideboard'}};

export const quantity = label => integer(label, CARD_QUANTITY);

const ENTRY_SHAPE = 'Each card needs a cardId and a qty.';

const entrySchema = object({
  cardId: text('Card', {max: 64}),
  board: choice('Board', Object.keys(BOARDS)).default('main'),
  qty: quantity('Quantity'),
})
  .typeError(ENTRY_SHAPE)
  .required(ENTRY_SHAPE);

export const deckSchema = object({
  name: text('Deck name', {max: 100}),
  format: patterned('Format', {
    tidy: typed => findFormat('mtg', typed) ?? typed.trim(),
    matches: format => MAGIC_FORMATS.includes(format),
    message: NOT_A_MAGIC_FORMAT,
  }),
  cards: array(entrySchema)
    .typeError('Cards must be a list.')
    .nonNullable('Cards must be a list.')
    .max(ENTRIES_PER_DECK, TOO_MANY_ENTRIES),
});

export const deckChangesSchema = deckSchema.partial();

export const cardSearchSchema = object({
  q: optional(text('Search', {max: 200})),
});

export const attachedDeckSchema = object({deckId: id('Deck')});
