import {CARD_QUANTITY, ENTRIES_PER_DECK} from './decks.js';
import {countOf} from './text.js';

const constructed = legalityKey => ({
  legalityKey,
  copies: 4,
  size: 60,
  sideboard: 15,
  notChecked: ['companion conditions'],
});

// The one card that may wait outside such a deck is a companion.
const singleton = (legalityKey, size, leader) => ({
  legalityKey,
  copies: 1,
  size,
  isExactSize: true,
  sideboard: 1,
  notChecked: [
    `the choice of ${leader}`,
    'colour identity',
    'companion conditions',
  ],
});

const limited = {
  legalityKey: null,
  size: 40,
  sideboard: Infinity,
  notChecked: ['which cards were in the packs'],
};

// `legalityKey` names an entry in a Scryfall card's `legalities`.
const FORMAT_RULES = {
  Standard: constructed('standard'),
  Pioneer: constructed('pioneer'),
  Modern: constructed('modern'),
  Legacy: constructed('legacy'),
  Vintage: constructed('vintage'),
  Pauper: constructed('pauper'),
  Commander: singleton('commander', 100, 'commander'),
  Brawl: singleton('brawl', 100, 'commander'),
  Historic: constructed('historic'),
  // Scryfall dropped Explorer's list when the format became Pioneer.
  Explorer: {...constructed('pioneer'), listName: 'Pioneer'},
  Timeless: constructed('timeless'),
  Oathbreaker: singleton('oathbreaker', 60, 'oathbreaker and signature spell'),
  Draft: limited,
  Sealed: limited,
};

// As many as a deck can hold: unlike Infinity, it survives JSON and SQL.
const ANY_NUMBER = CARD_QUANTITY.max * ENTRIES_PER_DECK;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(
  ' ',
);

/** The copy limit that a card sets for itself, or null where the format's holds. */
export function ownCopyLimit({typeLine, oracleText}) {
  if (/\bBasic\b.*\bLand\b/.test(typeLine)) return ANY_NUMBER;
  if (/a deck can have any number of cards named/i.test(oracleText))
    return ANY_NUMBER;
  const [, word] =
    /a deck can have (?:up to|only) (\w+) cards? named/i.exec(oracleText) ?? [];
  return NUMBER_WORDS.indexOf(word) + 1 || null;
}

/**
 * What to say beside a card of which a deck holds `copies`, as
 * `{code, isProblem, message}`, or null when there is nothing to say.
 */
export function flagCard({legalities, copyLimit}, format, copies = 1) {
  const rules = FORMAT_RULES[format];
  if (!rules.legalityKey) return null;
  const flag = (code, message, isProblem = true) => ({
    code,
    isProblem,
    message,
  });
  const limit = copyLimit ?? rules.copies;

  switch (legalities[rules.legalityKey]) {
    case 'legal':
      return copies > limit
        ? flag(
            'too_many',
            `Too many copies: ${copies}, and the limit is ${limit}`,
          )
        : null;
    case 'restricted':
      return flag(
        'restricted',
        `Restricted in ${format}: one copy only`,
        copies > 1,
      );
    case 'banned':
      return flag('banned', `Not legal: banned in ${format}`);
    case 'not_legal':
      return flag('not_legal', `Not legal in ${format}`);
    default:
      return flag('unknown', `Legality in ${format} is not known`);
  }
}

export const countCards = cards =>
  cards.reduce((sum, card) => sum + card.qty, 0);

function sizeProblems(format, mainCount, sideCount) {
  const {size, isExactSize, sideboard} = FORMAT_RULES[format];
  const problems = [];
  if (isExactSize ? mainCount !== size : mainCount < size)
    problems.push(
      `The main board has ${countOf(mainCount, 'card')}. ${format} needs ${isExactSize ? 'exactly' : 'at least'} ${size}.`,
    );
  if (sideCount > sideboard)
    problems.push(
      `The sideboard has ${sideCount} cards. ${format} allows ${isExactSize ? 'only a companion' : sideboard}.`,
    );
  return problems;
}

/**
 * Flags each card and sizes the deck. It gives no verdict of "legal", since
 * every format has rules that it cannot see: `notChecked` names them.
 */
export function checkDeck({format, cards}) {
  const {legalityKey, listName = format, notChecked} = FORMAT_RULES[format];
  // Copies count by name, across printings and both boards.
  const copies = new Map();
  for (const {name, qty} of cards)
    copies.set(name, (copies.get(name) ?? 0) + qty);
  const flagged = cards.map(card => ({
    ...card,
    flag: flagCard(card, format, copies.get(card.name)),
  }));
  const namesAtFault = new Set(
    flagged.filter(card => card.flag?.isProblem).map(card => card.name),
  );

  const mainCount = countCards(cards.filter(card => card.board === 'main'));
  const sideCount = countCards(cards) - mainCount;
  const ofSize = sizeProblems(format, mainCount, sideCount);
  const cardChecks = [`the ${listName} card pool and bans`, 'copy limits'];

  return {
    cards: flagged,
    mainCount,
    sideCount,
    sizeProblems: ofSize,
    problemCount: namesAtFault.size + ofSize.length,
    checked: [...(legalityKey ? cardChecks : []), 'deck size'],
    notChecked,
  };
}
