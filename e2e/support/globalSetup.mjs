import {fileURLToPath} from 'node:url';
import {createScratchDatabase} from '../../dev/databases.mjs';
import {buildPreview, serveBuiltPreview} from '../../dev/preview.mjs';
import {seed} from '../../dev/seed/index.mjs';
import {startDevServer} from '../../dev/server.mjs';

const outDir = fileURLToPath(new URL('../../build/preview', import.meta.url));

/** The real server on a new seeded database, behind the built preview. */
export default async function globalSetup() {
  const database = await createScratchDatabase('e2e');
  try {
    const [server] = await Promise.all([
      startDevServer({DATABASE_URL: database.url, PORT: '0'}),
      buildPreview(outDir),
    ]);
    await seed(server);
    const preview = await serveBuiltPreview({serverUrl: server.url, outDir});
    Object.assign(process.env, {
      E2E_SERVER_URL: server.url,
      E2E_PREVIEW_URL: preview.url,
      E2E_DATABASE_URL: database.url,
    });

    return async () => {
      await preview.close();
      await server.close();
      await database.drop();
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
