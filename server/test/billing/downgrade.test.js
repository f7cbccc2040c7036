import assert from 'node:assert/strict';
import {test} from 'node:test';
import {historyPath, roomOf} from '../chat/support.js';
import {hostEvent} from '../events/support.js';
import {formGroup} from '../groups/support.js';
import {sampleRecurrence} from '../recurrence/support.js';
import {startTestServer} from '../support/testServer.js';
import {createBusyAccount} from '../users/busyAccount.js';
import {buyInstantly, letDaysPass, tierOf} from './support.js';

const server = await startTestServer();

test('a downgrade from Pro to Free', async t => {
  const {ada, cy, socket, group, emptyGroup, plan, hosted} =
    await createBusyAccount(server);
  socket.close();
  const chatPath = historyPath(await roomOf(ada, 'group', group));
  const idsAt = async path => (await ada.get(path)).items.map(item => item.id);
  const belongings = () =>
    Promise.all(
      [
        '/api/me/events?role=hosting',
        '/api/collection',
        '/api/decks',
        `${emptyGroup.path}/recurrences`,
        ...['members', 'events', 'plans', 'recurrences'].map(
          list => `${group.path}/${list}`,
        ),
      ].map(idsAt),
    );
  const before = await belongings();
  const messages = await idsAt(chatPath);
  assert.ok([...before, messages].every(ids => ids.length > 0));

  await letDaysPass(server.db, ada, 30);
  await server.jobsDone();
  assert.equal(await tierOf(ada), 'free');

  await t.test('loses nothing', async () => {
    assert.deepEqual(await belongings(), before);
  });

  await t.test(
    'lets a large event be edited and an open plan finish',
    async () => {
      const event = await ada.patch(hosted.path, {
        title: 'Still on',
        playerLimit: 120,
      });
      assert.equal(event.title, 'Still on');
      assert.equal(event.bringItems[0].claimedBy.id, cy.id);
      assert.equal((await plan.finalize()).status, 'finalized');
    },
  );

  await t.test('refuses new paid actions', async () => {
    for (const action of [
      () => formGroup(ada),
      () => hostEvent(ada, {playerLimit: 120}),
      () => ada.post(`${hosted.path}/bring-items`, {name: 'Dip'}),
      () => ada.post(`${group.path}/plans`, {title: 'Summer night'}),
      () => ada.post(`${group.path}/recurrences`, sampleRecurrence()),
      () => ada.get(chatPath),
    ])
      await assert.rejects(action, {code: 'upgrade_required'});
  });

  await t.test('gives the group chat back with the next plan', async () => {
    await buyInstantly(ada, 'basic');
    assert.deepEqual(await idsAt(chatPath), messages);
  });
});
