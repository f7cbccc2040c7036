import assert from 'node:assert/strict';
import {test} from 'node:test';
import {latestCode} from '../../../dev/apiClient.mjs';
import {sql} from '../../src/platform/database.js';
import {eventually} from '../support/eventually.js';
import {startTestServer} from '../support/testServer.js';

const logLines = [];
const server = await startTestServer({
  env: {LOG_LEVEL: 'debug'},
  logStream: {write: line => logLines.push(line)},
});
const {visitor, db} = server;

async function askForCode(email) {
  await visitor.post('/api/auth/codes', {email});
  return latestCode(server.url, email);
}
const redeem = (email, code) =>
  visitor.post('/api/auth/sessions', {email, code});
const otherThan = code => (code === '000000' ? '000001' : '000000');

test('a code works once, with the address and code as people type them', async () => {
  const code = await askForCode('  Ada@Example.Test ');
  const {user} = await redeem(
    'ADA@example.test',
    ` ${code.slice(0, 3)} ${code.slice(3)} `,
  );
  assert.equal(user.email, 'ada@example.test');
  assert.equal(user.displayName, null);
  await assert.rejects(redeem('ada@example.test', code), {
    status: 400,
    code: 'invalid_code',
  });
  assert.equal(
    (await redeem('ada@example.test', await askForCode('ada@example.test')))
      .user.id,
    user.id,
  );
});

test('a code survives four wrong tries and dies at five', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const email = 'guess@example.test';
    const code = await askForCode(email);
    await Promise.allSettled(
      Array.from({length: wrongTries}, () => redeem(email, otherThan(code))),
    );
    assert.equal(
      (await visitor.send('POST', '/api/auth/sessions', {email, code})).status,
      status,
    );
  }
});

test('a code expires after ten minutes', async () => {
  const code = await askForCode('slow@example.test');
  await db.run(
    sql`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`,
  );
  await assert.rejects(redeem('slow@example.test', code), /no longer works/);
});

test('the 21st code of a day is refused, naming the limit', async () => {
  for (let i = 0; i < 20; i++) await askForCode('eager@example.test');
  await assert.rejects(askForCode('eager@example.test'), {
    status: 429,
    message: /20 sign-in codes a day/,
  });
});

test('an address that a mail header would misread is refused', async () => {
  for (const email of [
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b@example.test',
    'nobody',
    7,
  ]) {
    await assert.rejects(visitor.post('/api/auth/codes', {email}), {
      status: 400,
    });
  }
});

test('signing out ends the token and its socket', async () => {
  const bo = await server.signUp('Bo');
  const socket = await server.connect(bo);
  await bo.delete('/api/auth/sessions/current');
  await assert.rejects(bo.get('/api/me'), {status: 401});
  await eventually(() => socket.disconnected);
  await assert.rejects(server.connect(bo), /Sign in/);
});

test('neither the database nor the log holds a token or a code, and the log no address', async () => {
  const cy = await server.signUp('Cy');
  const code = await askForCode(cy.email);
  await cy.get('/api/places?q=12 Secret Lane');
  const stored = JSON.stringify([
    await db.many(sql`SELECT token_hash FROM sessions`),
    await db.many(sql`SELECT code_hash FROM sign_in_codes`),
  ]);
  const logged = logLines.join('');
  assert.match(logged, /api\/places/);
  for (const secret of [cy.token, `"${code}"`, cy.email, 'Secret'])
    assert.ok(!(stored + logged).includes(secret), secret);
});

test('a display name is 2 to 30 characters, and a typed home city is located', async () => {
  const di = await server.signUp('Di');
  await assert.rejects(di.patch('/api/me', {displayName: ' D '}), /2 to 30/);
  await assert.rejects(di.patch('/api/me', {displayName: ' '}), {status: 400});
  const account = await di.patch('/api/me', {homeCity: 'london'});
  assert.deepEqual([account.displayName, account.homeLat], ['Di', 51.50853]);
});
