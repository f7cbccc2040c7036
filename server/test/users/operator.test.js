import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buyInstantly, letDaysPass, tierOf} from '../billing/support.js';
import {startTestServer} from '../support/testServer.js';
import {runOperator} from './runOperator.js';

const server = await startTestServer();
const operator = (...words) => runOperator(server, ...words);

test('a granted tier outlasts a purchase, and taking it back spares one', async () => {
  const ada = await server.signUp('Ada');
  const granted = await operator('set-tier', ada.email.toUpperCase(), 'Basic');
  assert.equal(granted.stdout, `${ada.email} is on Basic.\n`);

  assert.equal((await buyInstantly(ada, 'pro')).tier, 'pro');
  await letDaysPass(server.db, ada, 30);
  await server.jobsDone();
  assert.equal(await tierOf(ada), 'basic');

  await buyInstantly(ada, 'pro');
  const withdrawn = await operator('set-tier', ada.email, 'free');
  assert.match(
    withdrawn.stdout,
    /on Pro until its subscription ends, and then on Free/,
  );
  await letDaysPass(server.db, ada, 30);
  await server.jobsDone();
  assert.equal(await tierOf(ada), 'free');
});

test('reports are listed as plain text until they are closed', async () => {
  const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben')];
  const {id} = await ada.post('/api/reports', {
    type: 'player',
    id: ben.id,
    reason: 'spam',
    details: 'Sells dice\u001b[2J',
  });

  const {stdout} = await operator('reports');
  for (const fact of [
    id,
    ada.email,
    ben.email,
    'spam',
    'Sells dice',
    '1 open report.',
  ])
    assert.ok(stdout.includes(fact), fact);
  assert.ok(!stdout.includes('\u001b'));

  await operator('close-report', id);
  assert.equal((await operator('reports')).stdout, '0 open reports.\n');
});

test('a mistake gets a plain message and a failing exit code', async () => {
  for (const [words, message] of [
    [[], /^Usage/],
    [['set-tier', 'nobody@example.test'], /^Usage/],
    [
      ['set-tier', 'nobody@example.test', 'pro'],
      /^That account could not be found.\n$/,
    ],
    [
      ['set-tier', 'nobody@example.test', 'gold'],
      /^Tier must be one of: free, basic, pro.\n$/,
    ],
    [['close-report', '7'], /^That is not a valid id.\n$/],
  ]) {
    const {code, stderr} = await operator(...words);
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
});

test('an account that breaks the terms can be deleted', async () => {
  const ben = await server.signUp('Ben');
  const {stdout} = await operator('delete-account', ben.email);
  assert.equal(stdout, `Deleted ${ben.email}.\n`);
  await assert.rejects(ben.get('/api/me'), {status: 401});
});
