// Jest compiles what it loads for React Native, so the server runs beside it.
import {seed} from '../../dev/seed/index.mjs';
import {startDevServer} from '../../dev/server.mjs';
import {createTestDatabase} from '../../server/test/support/testDatabase.js';

const database = await createTestDatabase();
const server = await startDevServer({DATABASE_URL: database.url, PORT: '0'});
process.once('disconnect', async () => {
  await server.close();
  await database.drop();
});
await seed(server);
process.send(server.url);
