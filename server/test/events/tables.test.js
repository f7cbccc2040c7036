import assert from 'node:assert/strict';
import {test} from 'node:test';
import {seatsOf} from '@tablemoot/rules/events';
import {sql} from '../../src/platform/database.js';
import {signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {hostEvent} from './support.js';

const server = await startTestServer();
const [host, bo, cy] = await signUpAll(server, ['Ada', 'Bo', 'Cy']);
await server.db.run(
  sql`INSERT INTO games (id, name) VALUES (13, 'Catan'), (822, 'Carcassonne')`,
);

const seatsByTable = ({tables, attendees}) =>
  tables.map(({id}) =>
    seatsOf(...attendees.filter(party => party.tableId === id)),
  );

test('an event is created with its games and tables, in order', async () => {
  const {games, tables} = await hostEvent(host, {
    gameIds: [822, 13, 822],
    tables: [{gameId: 13, seatLimit: 4}, {seatLimit: 2}],
  });
  assert.deepEqual(
    games.map(game => game.name),
    ['Carcassonne', 'Catan'],
  );
  assert.deepEqual(
    tables.map(({index, game, seatLimit}) => [index, game?.name, seatLimit]),
    [
      [0, 'Catan', 4],
      [1, undefined, 2],
    ],
  );
  for (const table of [{gameId: 5, seatLimit: 4}, {seatLimit: 0}, null, 'big'])
    await assert.rejects(hostEvent(host, {tables: [table]}), {status: 400});
});

test('29 players at tables of 4 make five of 4 and three of 3', async () => {
  const {path} = await hostEvent(host, {
    playerLimit: 30,
    tables: [{gameId: 13, seatLimit: 2}],
  });
  for (let i = 0; i < 28; i++)
    await host.post(`${path}/players`, {name: `Player ${i}`});
  await assert.rejects(host.post(`${path}/seating`), {status: 409});

  const seated = await host.post(`${path}/seating`, {tableSize: 4});
  assert.deepEqual(seatsByTable(seated), [4, 4, 4, 4, 4, 3, 3, 3]);
  assert.equal(seated.tables[0].game.name, 'Catan');
  assert.deepEqual(
    seatsByTable(await host.post(`${path}/seating`, {tableSize: 10})),
    [10, 10, 9],
  );
  assert.deepEqual(
    seatsByTable(await host.post(`${path}/seating`)),
    [10, 10, 9],
  );
});

test("two players choosing a table's last seat leave one there", async () => {
  const event = await hostEvent(host, {tables: [{seatLimit: 1}]}, [bo, cy]);
  const replies = await Promise.all(
    [bo, cy].map(player =>
      player.send('PATCH', event.seat, {tableId: event.tables[0].id}),
    ),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
});

test('a table is never overfilled, and leaving frees it', async () => {
  const event = await hostEvent(
    host,
    {maxGuests: 2, tables: [{seatLimit: 3}]},
    [bo, cy],
  );
  const [{id: tableId}] = event.tables;
  const taken = async () => seatsByTable(await host.get(event.path))[0];
  for (const player of [bo, cy]) await player.patch(event.seat, {tableId});
  await bo.put(event.seat, {guests: 1});
  assert.equal(await taken(), 3);
  await assert.rejects(
    host.put(`${event.path}/tables/${tableId}`, {seatLimit: 2}),
    {status: 409},
  );
  await bo.put(event.seat, {guests: 2});
  assert.equal(await taken(), 1);
  await cy.delete(event.seat);
  await cy.put(event.seat);
  assert.equal(await taken(), 0);
});

test('removing a table renumbers the rest and costs nobody their seat', async () => {
  const event = await hostEvent(
    host,
    {tables: [2, 3, 4].map(seatLimit => ({seatLimit}))},
    [bo],
  );
  const [{id: tableId}] = event.tables;
  await host.patch(await event.partyPath(bo), {tableId});
  const {tables, goingCount} = await host.delete(
    `${event.path}/tables/${tableId}`,
  );
  assert.deepEqual(
    tables.map(({index, seatLimit}) => [index, seatLimit]),
    [
      [0, 3],
      [1, 4],
    ],
  );
  assert.equal(goingCount, 2);
  await assert.rejects(bo.patch(event.seat, {tableId}), {status: 404});
});
