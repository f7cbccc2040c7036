import {seatsOf} from './events.js';

const emptiestFirst = (a, b) => a.taken - b.taken;
const tightestFirst = (a, b) => a.limit - a.taken - (b.limit - b.taken);

function place(parties, seatLimits, preferenceFor) {
  const tables = seatLimits.map(limit => ({limit, taken: 0, parties: []}));
  for (const party of [...parties].sort((a, b) => b.guests - a.guests)) {
    const [table] = tables
      .filter(({limit, taken}) => taken + seatsOf(party) <= limit)
      .sort(preferenceFor(party));
    if (!table) return null;
    table.taken += seatsOf(party);
    table.parties.push(party);
  }
  return tables.map(table => table.parties);
}

/**
 * Spreads whole parties over tables, and gives each table's parties, or null
 * when it finds no room for one. Where spreading the larger parties leaves gaps
 * too small to use, it packs those and spreads only the lone players.
 */
export const seatEvenly = (parties, seatLimits) =>
  place(parties, seatLimits, () => emptiestFirst) ??
  place(parties, seatLimits, party =>
    party.guests > 0 ? tightestFirst : emptiestFirst,
  );

/** The same, at as few tables of one size as will do. Null if a party outgrows a table. */
export function seatAtTablesOf(parties, tableSize) {
  if (parties.some(party => seatsOf(party) > tableSize)) return null;
  for (let count = Math.ceil(seatsOf(...parties) / tableSize); ; count++) {
    const tables = seatEvenly(parties, Array(count).fill(tableSize));
    if (tables) return tables;
  }
}
