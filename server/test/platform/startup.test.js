import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';

const run = (script, env) =>
  spawnSync(
    process.execPath,
    [fileURLToPath(new URL(script, import.meta.url))],
    {env, encoding: 'utf8'},
  );

test('the production entry names every missing setting', () => {
  const {status, stderr} = run('../../src/main.js', {
    DATABASE_URL: '',
    PUBLIC_URL: 'example',
    SMTP_URL: '',
  });
  assert.equal(status, 1);
  assert.match(
    stderr,
    /DATABASE_URL is missing.*\n.*PUBLIC_URL must look like.*\n.*SMTP_URL is missing/,
  );
});

for (const script of [
  '../../../dev/start.mjs',
  '../support/checkDatabase.js',
]) {
  test(`${script} stops with one plain line when PostgreSQL is unreachable`, () => {
    // A socket folder that does not exist, so that nothing real is dialled.
    const {status, stdout, stderr} = run(script, {
      DATABASE_URL: 'postgres://me:secret@localhost/app?host=/nonexistent',
    });
    assert.equal(status, 1);
    assert.match(
      stdout + stderr,
      /^Cannot use PostgreSQL at postgres:\/\/localhost\/app .*DATABASE_URL.*\n$/,
    );
  });
}
