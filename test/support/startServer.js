import {fork} from 'node:child_process';

export default async function startServer() {
  const child = fork(require.resolve('./serverProcess.mjs'));
  globalThis.serverProcess = child;
  const variables = await new Promise((resolve, reject) => {
    child
      .once('message', resolve)
      .once('exit', () => reject(new Error('The test server did not start.')));
  });
  Object.assign(process.env, variables);
}
