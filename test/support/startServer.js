import {fork} from 'node:child_process';

export default async function startServer() {
  const child = fork(require.resolve('./serverProcess.mjs'));
  globalThis.serverProcess = child;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    child
      .once('message', resolve)
      .once('exit', () => reject(new Error('The test server did not start.')));
  });
}
