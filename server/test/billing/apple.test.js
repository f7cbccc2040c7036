import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {PRODUCT_IDS} from '@tablemoot/rules/billing';
import {createReceiptVerifiers} from '../../src/billing/verifiers.js';
import {readSettings} from '../../src/settings.js';
import {startTestServer} from '../support/testServer.js';
import {
  assertRefused,
  buyInstantly,
  daysFromNow,
  letDaysPass,
  tierOf,
} from './support.js';
import {AUTHORITY, createTestChain, END_ENTITY} from './testChain.js';

const store = await createTestChain();
const impostor = await createTestChain();
const {root} = store;
// The verifiers that the production entry point builds.
const server = await startTestServer({
  receiptVerifiers: createReceiptVerifiers(
    readSettings({APPLE_ROOT_CERTIFICATE_FILE: root.file}),
  ),
});

const transactionFor = (person, changes) => ({
  transactionId: randomUUID(),
  bundleId: 'app.tablemoot',
  environment: 'Production',
  productId: PRODUCT_IDS.pro,
  appAccountToken: person.id.toUpperCase(),
  signedDate: +daysFromNow(0.5),
  expiresDate: +daysFromNow(30),
  ...changes,
});

const receiptFor = async (person, changes) => ({
  store: 'apple',
  receipt: await store.sign(transactionFor(person, changes)),
});

test('a signed transaction sets the tier, restores, and works for nobody else', async () => {
  const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben')];
  const receipt = await receiptFor(ada);

  await assertRefused(ben, receipt, 409, /another Tablemoot account/);
  assert.equal((await ada.post('/api/purchases', receipt)).tier, 'pro');
  assert.equal((await ada.post('/api/purchases', receipt)).tier, 'pro');
  await assertRefused(ben, receipt, 409, /another Tablemoot account/);
});

test('the tier is the best unexpired purchase, and lapses with the last', async () => {
  const ada = await server.signUp('Ada');
  const longBasic = {
    productId: PRODUCT_IDS.basic,
    expiresDate: +daysFromNow(60),
  };
  await ada.post('/api/purchases', await receiptFor(ada));
  await ada.post('/api/purchases', await receiptFor(ada, longBasic));

  for (const [days, tier] of [
    [29, 'pro'],
    [1, 'basic'],
    [30, 'free'],
  ]) {
    await letDaysPass(server.db, ada, days);
    await server.jobsDone();
    assert.equal(await tierOf(ada), tier);
  }
});

for (const [name, changes, message] of [
  ['for another app', {bundleId: 'com.example.other'}, /another app/],
  ['from the sandbox', {environment: 'Sandbox'}, /only Production/],
  ['that has expired', {expiresDate: +daysFromNow(-1)}, /expired/],
  ['with no expiry', {expiresDate: undefined}, /expired/],
  ['that was refunded', {revocationDate: Date.now()}, /refunded/],
  ['for another product', {productId: 'coins'}, /not a Tablemoot plan/],
  [
    'signed after its certificate ended',
    {signedDate: +daysFromNow(3)},
    /not signed/,
  ],
]) {
  test(`a transaction ${name} is refused`, async () => {
    const ada = await server.signUp('Ada');
    await assertRefused(ada, await receiptFor(ada, changes), 400, message);
  });
}

const encode = part => Buffer.from(JSON.stringify(part)).toString('base64url');

for (const [name, sign] of Object.entries({
  'a wrong root': impostor.sign,
  'a wrong root, claiming to be a local test': sold =>
    impostor.sign({...sold, environment: 'Xcode'}),
  'our root shown above a foreign chain': sold =>
    impostor.sign(sold, [impostor.leaf, impostor.intermediate, root]),
  'a leaf that the intermediate did not issue': sold =>
    impostor.sign(sold, [impostor.leaf, store.intermediate, root]),
  'the right chain and a wrong key': sold =>
    impostor.sign(sold, [store.leaf, store.intermediate, root]),
  'a leaf that is not for receipts': (
    await createTestChain({root, leafExtensions: END_ENTITY})
  ).sign,
  "an intermediate that is not the store's": (
    await createTestChain({root, intermediateExtensions: AUTHORITY})
  ).sign,
  'a short chain': sold => store.sign(sold, [store.leaf]),
  'no signature': sold => `${encode({alg: 'none'})}.${encode(sold)}.`,
  'no structure at all': () => 'paid, honest',
})) {
  test(`a receipt with ${name} is refused`, async () => {
    const ada = await server.signUp('Ada');
    const receipt = await sign(transactionFor(ada));
    await assertRefused(
      ada,
      {store: 'apple', receipt},
      400,
      /not signed by the App Store/,
    );
  });
}

test('production refuses development receipts and stores with no settings', async () => {
  const ada = await server.signUp('Ada');
  await assert.rejects(buyInstantly(ada, 'pro'), {code: 'unknown_store'});
  for (const name of ['google', 'constructor'])
    await assertRefused(
      ada,
      {store: name, receipt: 'token'},
      400,
      /does not take purchases/,
    );
  await assertRefused(ada, {store: 'apple', receipt: 7}, 400, /must be text/);
  assert.equal((await ada.patch('/api/me', {tier: 'pro'})).tier, 'free');
});

test('a store file that cannot be used stops the start and names its setting', () => {
  const start = env => () => createReceiptVerifiers(readSettings(env));
  assert.throws(
    start({APPLE_ROOT_CERTIFICATE_FILE: `${root.file}.gone`}),
    /APPLE_ROOT_CERTIFICATE_FILE.*ENOENT/,
  );
  assert.throws(
    start({GOOGLE_SERVICE_ACCOUNT_FILE: root.file}),
    /GOOGLE_SERVICE_ACCOUNT_FILE/,
  );
});
