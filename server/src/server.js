import {createAuthenticator} from './auth/sessions.js';
import productFeatures from './features.js';
import {createDatabase, createPool, sql} from './platform/database.js';
import {StartupError, unavailable} from './platform/errors.js';
import {createHttpApp} from './platform/http.js';
import {serveLiveRecords} from './platform/liveRecords.js';
import {migrate} from './platform/migrate.js';
import {createRealtime} from './platform/realtime.js';
import {startWorker} from './platform/worker.js';

// Jobs and socket fan-out have their own connections, two of which only listen,
// so that a burst of requests cannot starve them.
const BACKGROUND_POOL_SIZE = 5;

function addRoutes(app, context) {
  const {db, features, authenticate} = context;
  app.get('/health', async () => {
    await db.one(sql`SELECT 1`).catch(() => {
      throw unavailable(
        'database_unavailable',
        'The database is not answering.',
      );
    });
    return {status: 'ok'};
  });
  app.decorateRequest('user', null);
  for (const feature of features) {
    app.register(async open => feature.publicRoutes?.(open, context));
    app.register(async guarded => {
      guarded.addHook('onRequest', async request => {
        request.user = await authenticate(request.headers.authorization);
      });
      feature.routes?.(guarded, context);
    });
  }
}

/**
 * Starts the API, its sockets and its job worker. An entry point hands in what
 * reaches the outside (`mailer` and any others), and features find it on the context.
 */
export async function startServer({
  settings,
  extraFeatures = [],
  logStream,
  ...services
}) {
  const app = createHttpApp(settings, logStream);
  const {log} = app;
  const {databaseUrl, host, port} = settings;
  const pool = createPool({databaseUrl, size: settings.poolSize, log});
  const backgroundPool = createPool({
    databaseUrl,
    size: BACKGROUND_POOL_SIZE,
    log,
  });
  await migrate(backgroundPool, databaseUrl);

  const db = createDatabase(pool);
  const features = [...productFeatures, ...extraFeatures];
  const context = {
    ...services,
    settings,
    db,
    log,
    features,
    authenticate: createAuthenticator(db),
  };
  const io = createRealtime(app.server, backgroundPool, context);
  context.io = io;
  for (const feature of features) await feature.prepare?.(context);

  addRoutes(app, context);
  serveLiveRecords(context);
  io.on('connection', socket =>
    features.forEach(feature => feature.sockets?.(socket, context)),
  );
  const worker = await startWorker(backgroundPool, context);

  // Closing the transports, not the sockets, lets clients reconnect elsewhere.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await worker.stop();
    await io.of('/').adapter.close();
    await Promise.all([pool.end(), backgroundPool.end()]);
  });

  const url = await app.listen({host, port}).catch(error => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Set PORT to a free port.`,
    );
  });
  settings.publicUrl ??= url;
  return {url, context, log, close: () => app.close()};
}
