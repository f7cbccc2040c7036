// The tables of a locked event, and which going party sits at which.
import {randomInt} from 'node:crypto';
import {shuffle} from '@tablemoot/rules/draw';
import {MOST_TABLES, seatsOf} from '@tablemoot/rules/events';
import {seatAtTablesOf, seatEvenly} from '@tablemoot/rules/seating';
import {countOf} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {conflict, notFound} from '../platform/errors.js';
import {requireKnownGames} from './checks.js';

const listTables = (tx, event) =>
  tx.many(sql`
    SELECT id, seat_limit FROM event_tables WHERE event_id = ${event.id} ORDER BY index`);

/** `taken` leaves out the party that is asking for a place. */
async function findTable(tx, event, tableId, party) {
  const table = await tx.one(sql`
    SELECT id, index, seat_limit, (
      SELECT coalesce(sum(1 + guests), 0) FROM registrations
      WHERE table_id = t.id AND id IS DISTINCT FROM ${party?.id}) AS taken
    FROM event_tables t WHERE id = ${tableId} AND event_id = ${event.id}`);
  if (!table) throw notFound('table');
  return table;
}

/** Adds tables, each `{gameId?, seatLimit}`, after those that the event has. */
export async function addTables(tx, event, tables) {
  if (tables.length === 0) return;
  const gameIds = tables.map(table => table.gameId);
  await requireKnownGames(tx, 'gameId', gameIds);
  const {length: existing} = await listTables(tx, event);
  if (existing + tables.length > MOST_TABLES)
    throw conflict(
      'limit_reached',
      `An event can have at most ${MOST_TABLES} tables.`,
    );
  await tx.run(sql`
    INSERT INTO event_tables (event_id, index, game_id, seat_limit)
    SELECT ${event.id}, ${existing} + place - 1, game_id, seat_limit
    FROM unnest(${gameIds}::int[], ${tables.map(table => table.seatLimit)}::int[])
      WITH ORDINALITY added (game_id, seat_limit, place)`);
}

export async function replaceTable(tx, event, tableId, {gameId, seatLimit}) {
  const {taken} = await findTable(tx, event, tableId);
  await requireKnownGames(tx, 'gameId', [gameId]);
  if (seatLimit < taken)
    throw conflict(
      'not_enough_seats',
      `${taken} players already sit at this table.`,
    );
  await tx.run(sql`
    UPDATE event_tables SET game_id = ${gameId}, seat_limit = ${seatLimit} WHERE id = ${tableId}`);
}

/** Its players keep their seats at the event, and later tables move up. */
export async function removeTable(tx, event, tableId) {
  const {index} = await findTable(tx, event, tableId);
  await tx.run(sql`
    WITH removal AS (DELETE FROM event_tables WHERE id = ${tableId})
    UPDATE event_tables SET index = index - 1 WHERE event_id = ${event.id} AND index > ${index}`);
}

/** A null `tableId` gets the party up from its table. */
export async function moveToTable(tx, event, party, tableId) {
  if (tableId) {
    const {seatLimit, taken} = await findTable(tx, event, tableId, party);
    if (taken + seatsOf(party) > seatLimit)
      throw conflict(
        'table_full',
        `That table has ${countOf(seatLimit - taken, 'seat')} left.`,
      );
  }
  await tx.run(
    sql`UPDATE registrations SET table_id = ${tableId} WHERE id = ${party.id}`,
  );
}

/** Makes the event's tables `count` of one size. Those that stay keep their games. */
async function layTables(tx, event, count, seatLimit) {
  const kept = await tx.run(sql`
    WITH spare AS (DELETE FROM event_tables WHERE event_id = ${event.id} AND index >= ${count})
    UPDATE event_tables SET seat_limit = ${seatLimit} WHERE event_id = ${event.id} AND index < ${count}`);
  await addTables(tx, event, Array(count - kept).fill({seatLimit}));
}

async function planAtNewTables(tx, event, parties, tableSize) {
  const plan = seatAtTablesOf(parties, tableSize);
  if (!plan) {
    throw conflict(
      'table_full',
      `A player and their guests need more than ${tableSize} seats together.`,
    );
  }
  await layTables(tx, event, plan.length, tableSize);
  return plan;
}

async function planAtPresentTables(tx, event, parties) {
  const tables = await listTables(tx, event);
  const plan = seatEvenly(
    parties,
    tables.map(table => table.seatLimit),
  );
  if (!plan) {
    throw conflict(
      'table_full',
      'These tables have no room for everyone. Add a table or more seats.',
    );
  }
  return plan;
}

/** Seats everyone evenly and at random: at the present tables, or at tables of `tableSize`. */
export async function seatEveryone(tx, event, {tableSize}) {
  const going = await tx.many(sql`
    SELECT id, guests FROM registrations WHERE event_id = ${event.id} AND status = 'going'`);
  if (going.length === 0) throw conflict('not_going', 'Nobody is going yet.');
  const parties = shuffle(going, () => randomInt(2 ** 32));
  const plan = tableSize
    ? await planAtNewTables(tx, event, parties, tableSize)
    : await planAtPresentTables(tx, event, parties);
  const places = plan.flatMap((seated, index) =>
    seated.map(({id}) => ({id, index})),
  );
  await tx.run(sql`
    UPDATE registrations r SET table_id = t.id
    FROM json_to_recordset(${JSON.stringify(places)}) place (id uuid, index int)
    JOIN event_tables t ON t.event_id = ${event.id} AND t.index = place.index
    WHERE r.id = place.id`);
}
