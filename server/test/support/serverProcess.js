import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const SERVER = new URL('../../', import.meta.url);
const {scripts} = JSON.parse(readFileSync(new URL('package.json', SERVER)));
const [, ...PRODUCTION_ARGUMENTS] = scripts.start.split(' ');

/** Runs what `npm start` runs, or another entry, and resolves when it logs its address. */
export async function spawnServer(env, entry) {
  const child = spawn(
    process.execPath,
    entry ? [fileURLToPath(entry)] : PRODUCTION_ARGUMENTS,
    {
      cwd: SERVER,
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        PUBLIC_URL: 'https://tablemoot.example',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const log = [];
  const url = await new Promise((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      log.push(line);
      const address = line.match(/listening at (http:[^"]+)/)?.[1];
      if (address) resolve(address);
    });
    exited.then(() =>
      reject(
        new Error(`The server stopped while starting.\n${log.join('\n')}`),
      ),
    );
  });

  return {
    url,
    log,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
