import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';

const SCRIPT = fileURLToPath(new URL('../../src/operator.js', import.meta.url));

/** Runs the operator's command against a test server's database. */
export const runOperator = ({databaseUrl}, ...words) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [SCRIPT, ...words],
      {env: {...process.env, DATABASE_URL: databaseUrl}},
      (error, stdout, stderr) =>
        resolve({code: error?.code ?? 0, stdout, stderr}),
    );
  });
