// Jest compiles what it loads for React Native, so the server runs beside it.
import {signIn} from '../../dev/apiClient.mjs';
import {seed} from '../../dev/seed/index.mjs';
import {TEST_LOGINS} from '../../dev/seed/people.mjs';
import {startDevServer} from '../../dev/server.mjs';
import {createTestDatabase} from '../../server/test/support/testDatabase.js';

const database = await createTestDatabase();
const server = await startDevServer({DATABASE_URL: database.url, PORT: '0'});
process.once('disconnect', async () => {
  await server.close();
  await database.drop();
});
await seed(server);

// Signed in once, since workers that each asked for a code would void one another's.
const {email} = TEST_LOGINS.find(login => login.tier === 'pro');
const {id, token} = await signIn(server.url, {email});
process.send({
  TEST_SERVER_URL: server.url,
  TEST_PRO_SESSION: JSON.stringify({id, token}),
});
