import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {PRODUCT_IDS} from '@tablemoot/rules/billing';
import {createGoogleVerifier} from '../../src/billing/google.js';
import {eventually} from '../support/eventually.js';
import {startTestServer} from '../support/testServer.js';
import {startPlayMock} from './playMock.js';
import {assertRefused, daysFromNow, letDaysPass, tierOf} from './support.js';

const play = await startPlayMock();
const {apiUrl, serviceAccount} = play;
const server = await startTestServer({
  env: {LOG_LEVEL: 'silent'},
  receiptVerifiers: {
    google: createGoogleVerifier({
      appId: 'app.tablemoot',
      apiUrl,
      serviceAccount,
    }),
  },
});

const basicUntil = days => [
  {productId: PRODUCT_IDS.basic, expiryTime: daysFromNow(days).toISOString()},
];
const inState = state => ({subscriptionState: `SUBSCRIPTION_STATE_${state}`});

async function subscriber(changes) {
  const person = await server.signUp('Ada');
  const token = `abc.AO-J1_${randomUUID()}`;
  const subscription = {
    ...inState('ACTIVE'),
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: {obfuscatedExternalAccountId: person.id},
    lineItems: basicUntil(30),
    ...changes,
  };
  play.subscriptions.set(token, subscription);
  return {person, subscription, receipt: {store: 'google', receipt: token}};
}

async function paidSubscriber(changes) {
  const bought = await subscriber(changes);
  const account = await bought.person.post('/api/purchases', bought.receipt);
  assert.equal(account.tier, 'basic');
  await server.jobsDone();
  return bought;
}

test('a subscription that is active, in grace or cancelled but paid for is granted and acknowledged', async () => {
  for (const state of ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED']) {
    const {subscription} = await paidSubscriber(inState(state));
    assert.equal(
      subscription.acknowledgementState,
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    );
  }
});

test('one that is unpaid, paused or over is refused', async () => {
  for (const state of ['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED']) {
    const {person, receipt} = await subscriber(inState(state));
    await assertRefused(person, receipt, 400, /not active/);
  }
  const {person, receipt} = await subscriber({
    ...inState('CANCELED'),
    lineItems: basicUntil(-1),
  });
  await assertRefused(person, receipt, 400, /expired/);
});

test("another account's token is refused, and so is one that names no account", async () => {
  const bought = await paidSubscriber();
  const {person, receipt} = await subscriber({
    externalAccountIdentifiers: undefined,
  });
  await assertRefused(person, bought.receipt, 409, /another Tablemoot account/);
  await assertRefused(person, receipt, 409, /another Tablemoot account/);
});

test('a token that Play does not hold for this app is refused', async () => {
  const {person, receipt} = await subscriber();
  for (const token of ['made.up', `../tokens/${receipt.receipt}`])
    await assertRefused(
      person,
      {...receipt, receipt: token},
      400,
      /does not know/,
    );
});

test('at expiry a renewed subscription carries on, and an ended one lapses', async () => {
  const {person, subscription} = await paidSubscriber();
  await letDaysPass(server.db, person, 30);
  await server.jobsDone();
  assert.equal(await tierOf(person), 'basic');

  Object.assign(subscription, inState('EXPIRED'));
  await letDaysPass(server.db, person, 30);
  await server.jobsDone();
  assert.equal(await tierOf(person), 'free');
});

test('while Play is down nothing is granted, and a renewal is picked up afterwards', async () => {
  const {person, receipt} = await paidSubscriber();
  play.isDown = true;
  await letDaysPass(server.db, person, 30);
  await eventually(async () => (await tierOf(person)) === 'free');
  await assertRefused(person, receipt, 503, /not answering/);

  play.isDown = false;
  await eventually(async () => (await tierOf(person)) === 'basic');
});
