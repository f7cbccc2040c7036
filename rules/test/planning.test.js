import assert from 'node:assert/strict';
import {test} from 'node:test';
import {rankDates, seatTables, suggestPlayerLimit} from '../src/planning.js';

const A = {name: 'A', votes: {yes: 2, maybe: 0, no: 1}};
const B = {name: 'B', votes: {yes: 1, maybe: 2, no: 0}};
const on = (date, day) => ({...date, localStart: `2027-03-${day}T19:00`});
const order = (...dates) =>
  rankDates(dates)
    .map(({name, score}) => `${name}${score}`)
    .join();

test('a tie goes to the earlier date, whichever was added first', () => {
  assert.equal(order(on(A, 17), on(B, 10)), 'B4,A4');
  assert.equal(order(on(B, 17), on(A, 10)), 'A4,B4');
  assert.equal(order(on(A, 10), on(B, 17)), 'A4,B4');
});

test('a higher score beats an earlier date', () => {
  const C = {name: 'C', votes: {yes: 2, maybe: 1, no: 9}};
  assert.equal(order(on(A, 10), on(C, 17)), 'C5,A4');
});

test('tables seat what their games take, and never more than the limit', () => {
  const games = [{id: 1, maxPlayers: 5}, {id: 2, maxPlayers: 999}, null];
  const tables = games.map(game => ({game}));
  assert.deepEqual(
    seatTables(tables, 10).map(table => table.seatLimit),
    [5, 10, 4],
  );
  assert.equal(suggestPlayerLimit({tables, memberCount: 3}), 50);
  assert.equal(suggestPlayerLimit({tables: [tables[0]], memberCount: 3}), 5);
  assert.equal(suggestPlayerLimit({tables: [tables[0]], memberCount: 7}), 7);
});
