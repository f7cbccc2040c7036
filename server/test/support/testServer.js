import {after} from 'node:test';
import {createApiClient} from '../../../dev/apiClient.mjs';
import {startDevServer} from '../../../dev/server.mjs';
import {sql} from '../../src/platform/database.js';
import {eventually} from './eventually.js';
import {signUp} from './people.js';
import {connectSocket} from './sockets.js';
import {createTestDatabase} from './testDatabase.js';

async function startInstance(databaseUrl, {env, ...services} = {}) {
  const server = await startDevServer(
    {DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'error', ...env},
    services,
  );
  const {url} = server;
  const {db} = server.context;
  return {
    ...server,
    db,
    databaseUrl,
    visitor: createApiClient(url),
    signUp: (name, options) => signUp({url, db}, name, options),
    connect: person => connectSocket(url, person.token),
    /** Resolves when no job is due or running. */
    jobsDone: () =>
      eventually(
        async () =>
          !(await db.one(
            sql`SELECT id FROM graphile_worker.jobs WHERE run_at <= now() AND attempts < max_attempts OR locked_at IS NOT NULL`,
          )),
      ),
  };
}

/**
 * The real server on a database of its own, both gone when the test file ends.
 * `startPeer` adds a second server on the same database.
 */
export async function startTestServer({
  createDatabase = createTestDatabase,
  ...options
} = {}) {
  const database = await createDatabase();
  const instances = [];
  after(async () => {
    await Promise.all(instances.map(instance => instance.close()));
    await database.drop();
  });
  async function startPeer(peerOptions = options) {
    const instance = await startInstance(database.url, peerOptions);
    instances.push(instance);
    return instance;
  }
  return {...(await startPeer()), startPeer};
}
