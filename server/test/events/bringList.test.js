import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MOST_BRING_ITEMS} from '@tablemoot/rules/events';
import {signUpAll} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {hostEvent} from './support.js';

const server = await startTestServer();
const pro = await server.signUp('Ada', {tier: 'pro'});
const [bo, cy, di] = await signUpAll(server, ['Bo', 'Cy', 'Di']);

async function eventNeedingSnacks() {
  const event = await hostEvent(pro, {playerLimit: 3}, [bo, cy, di]);
  const items = `${event.path}/bring-items`;
  const {bringItems} = await pro.post(items, {name: 'Snacks'});
  const item = `${items}/${bringItems[0].id}`;
  const bringer = async () =>
    (await pro.get(event.path)).bringItems[0].claimedBy?.displayName;
  return {...event, items, item, claim: `${item}/claim`, bringer};
}

test('a bring list needs a Pro host', async () => {
  const {path} = await hostEvent(bo);
  await assert.rejects(bo.post(`${path}/bring-items`, {name: 'Snacks'}), {
    status: 403,
    code: 'upgrade_required',
  });
});

test('two people claiming one item at once leaves one claim', async () => {
  const {claim, bringer} = await eventNeedingSnacks();
  const [first, second] = await Promise.all(
    [bo, cy].map(player => player.send('PUT', claim)),
  );
  assert.deepEqual([first.status, second.status].sort(), [200, 409]);
  assert.equal(await bringer(), first.status === 200 ? 'Bo' : 'Cy');
});

test('leaving releases a claim, and otherwise only its holder or the host can', async () => {
  const {seat, claim, bringer} = await eventNeedingSnacks();
  await assert.rejects(di.put(claim), {status: 403});
  await bo.put(claim);
  await assert.rejects(cy.delete(claim), {status: 403});
  await bo.delete(seat);
  assert.equal(await bringer(), undefined);
  await cy.put(claim);
  await pro.delete(claim);
  assert.equal(await bringer(), undefined);
});

test('a full list refuses more until an item is removed', async () => {
  const {items, item} = await eventNeedingSnacks();
  for (let i = 1; i < MOST_BRING_ITEMS; i++)
    await pro.post(items, {name: 'Chair'});
  await assert.rejects(pro.post(items, {name: 'Cake'}), /at most 50 items/);
  await pro.delete(item);
  assert.equal(
    (await pro.post(items, {name: 'Cake'})).bringItems.at(-1).name,
    'Cake',
  );
});
