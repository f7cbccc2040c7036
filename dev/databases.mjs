import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {createPool} from '../server/src/platform/database.js';
import {reachDatabase} from '../server/src/platform/migrate.js';
import {readEnvironment, readSettings} from '../server/src/settings.js';

const LOCAL_DATABASE = 'postgres://127.0.0.1:5432/tablemoot_dev';
const NO_SUCH_DATABASE = '3D000';

const configuredDatabaseUrl = () =>
  readSettings(readEnvironment()).databaseUrl ?? LOCAL_DATABASE;

const withName = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;

async function runOn(databaseUrl, statement) {
  const pool = createPool({databaseUrl, size: 1, log: console});
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Runs a statement on the configured server, outside the app's own database. */
export function administer(statement) {
  const databaseUrl = configuredDatabaseUrl();
  return reachDatabase(
    () => runOn(withName(databaseUrl, 'postgres'), statement),
    databaseUrl,
  );
}

const createDatabaseNamed = name =>
  administer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );

export async function ensureDevelopmentDatabase() {
  const databaseUrl = configuredDatabaseUrl();
  const failure = await runOn(databaseUrl, 'SELECT').catch(error => error);
  if (failure?.code === NO_SUCH_DATABASE) {
    await createDatabaseNamed(
      decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    );
  }
  return databaseUrl;
}

/** An empty database beside the configured one, for a test or a benchmark. */
export async function createScratchDatabase(purpose) {
  const name = `tablemoot_${purpose}_${randomBytes(5).toString('hex')}`;
  await createDatabaseNamed(name);
  return {
    url: withName(configuredDatabaseUrl(), name),
    // While autovacuum is at work only a superuser may force, but a plain drop stops it.
    drop: () =>
      administer(`DROP DATABASE ${name} WITH (FORCE)`).catch(() =>
        administer(`DROP DATABASE ${name}`),
      ),
  };
}
