import assert from 'node:assert/strict';
import {test} from 'node:test';
import {signIn} from '../../../dev/apiClient.mjs';
import {seed} from '../../../dev/seed/index.mjs';
import {raw, sql} from '../../src/platform/database.js';
import {startTestServer} from '../support/testServer.js';

const SEEDED_TABLES = [
  'users',
  'collection_items',
  'barcodes',
  'events',
  'registrations',
  'event_tables',
  'bring_items',
  'groups',
  'group_members',
  'recurrences',
  'planning_sessions',
  'date_votes',
  'game_votes',
  'chat_messages',
];

const server = await startTestServer();

async function countRows() {
  const counts = {};
  for (const table of SEEDED_TABLES)
    counts[table] = (
      await server.db.one(sql`SELECT count(*) FROM ${raw(table)}`)
    ).count;
  return counts;
}

test('starting development again seeds nothing twice, even after a group is renamed', async () => {
  await seed(server);
  const first = await countRows();
  assert.deepEqual(
    SEEDED_TABLES.filter(table => !(first[table] > 0)),
    [],
  );

  const basil = await signIn(server.url, {email: 'basic@tablemoot.test'});
  const {items} = await basil.get('/api/me/groups');
  const owned = items.find(group => group.myRole === 'owner');
  await basil.patch(`/api/groups/${owned.id}`, {name: 'Soup Club'});

  await seed(server);
  assert.deepEqual(await countRows(), first);
});
