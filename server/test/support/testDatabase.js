import {createScratchDatabase} from '../../../dev/databases.mjs';
import {loadGazetteer} from '../../src/places/load.js';
import {createDatabase, createPool} from '../../src/platform/database.js';
import {migrate} from '../../src/platform/migrate.js';
import {smallGazetteer} from './smallGazetteer.js';

/** A migrated scratch database whose gazetteer holds a few towns. */
export async function createTestDatabase() {
  const database = await createScratchDatabase('test');
  const pool = createPool({databaseUrl: database.url, size: 2, log: console});
  await migrate(pool, database.url);
  await loadGazetteer(createDatabase(pool), smallGazetteer);
  await pool.end();
  return database;
}
