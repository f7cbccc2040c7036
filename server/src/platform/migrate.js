import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import {StartupError} from './errors.js';
import {silentWorkerLogger} from './worker.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Connects, or explains in one line why it could not. */
export async function reachDatabase(connect, databaseUrl) {
  try {
    return await connect();
  } catch (error) {
    const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
    throw new StartupError(
      `Cannot use PostgreSQL at ${address} (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`,
    );
  }
}

export async function migrate(pool, databaseUrl) {
  const client = await reachDatabase(() => pool.connect(), databaseUrl);
  try {
    // Processes that start together take turns.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({pgPool: pool, logger: silentWorkerLogger});
    await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => {},
    });
  } finally {
    // Closing the connection frees its lock.
    client.release(true);
  }
}
