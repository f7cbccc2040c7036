import {countCards} from '@tablemoot/rules/deckCheck';

/** How many cards of this name the deck holds, in any printing and on both boards. */
export const copiesIn = (deck, {name}) =>
  countCards(deck.cards.filter(card => card.name === name));

/** How many of this very printing are on one board. */
export const quantityOn = (deck, board, {cardId}) =>
  deck.cards.find(card => card.cardId === cardId && card.board === board)
    ?.qty ?? 0;
