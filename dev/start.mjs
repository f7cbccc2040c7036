import {runUntilStopped} from '../server/src/platform/lifecycle.js';
import {readEnvironment} from '../server/src/settings.js';
import {ensureDevelopmentDatabase} from './databases.mjs';
import {startLivePreview} from './preview.mjs';
import {TEST_LOGINS} from './seed/people.mjs';
import {seed} from './seed/index.mjs';
import {startDevServer} from './server.mjs';

const printMail = ({to, subject, text}) =>
  console.log(`\nMail to ${to}: ${subject}\n  ${text.split('\n')[0]}`);

await runUntilStopped(async () => {
  const env = readEnvironment();
  let isSeeded = false;
  const server = await startDevServer(
    {...env, DATABASE_URL: await ensureDevelopmentDatabase()},
    {onMail: message => isSeeded && printMail(message)},
  );
  await seed(server);
  isSeeded = true;

  const preview = process.argv.includes('--no-preview')
    ? null
    : await startLivePreview({
        serverUrl: server.url,
        port: Number(env.PREVIEW_PORT ?? 5173),
      });

  console.log(`Tablemoot is running.\n  API      ${server.url}`);
  if (preview) console.log(`  Preview  ${preview.url}`);
  console.log('Test logins (each code arrives here and beside the preview):');
  for (const {email, tier} of TEST_LOGINS)
    console.log(`  ${email.padEnd(22)} ${tier}`);

  return {
    log: server.log,
    close: () => Promise.all([preview?.close(), server.close()]),
  };
});
