import assert from 'node:assert/strict';
import {test} from 'node:test';
import {raw, sql} from '../../src/platform/database.js';
import {HOME, namesOf} from '../events/support.js';
import {rosterOf} from '../groups/support.js';
import {eventually} from '../support/eventually.js';
import {noticesOf} from '../support/people.js';
import {startTestServer} from '../support/testServer.js';
import {createBusyAccount} from './busyAccount.js';

// With one connection, any feature that asked for a second inside a transaction would fail.
const server = await startTestServer({env: {DATABASE_POOL_SIZE: '1'}});
const {db} = server;

/** The tables of any schema with a row that holds this text, as text or as bytes. */
async function tablesHolding(text) {
  const tables = await db.many(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const patterns = [text, Buffer.from(text).toString('hex')].map(
    form => `%${form}%`,
  );
  const found = [];
  for (const {name} of tables) {
    if (
      await db.run(
        sql`SELECT FROM ${raw(name)} whole WHERE whole::text ILIKE ANY(${patterns})`,
      )
    )
      found.push(name);
  }
  return found;
}

async function userColumnsWithout(userId) {
  const columns = await db.many(sql`
    SELECT conrelid::regclass::text AS relation, attname AS name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE confrelid = 'users'::regclass`);
  const unused = [];
  for (const {relation, name} of columns) {
    if (
      !(await db.run(
        sql`SELECT FROM ${raw(relation)} WHERE ${raw(name)} = ${userId}`,
      ))
    )
      unused.push(`${relation}.${name}`);
  }
  return unused;
}

test('deleting an account that used every feature', async t => {
  const {
    ada,
    ben,
    cy,
    socket,
    group,
    emptyGroup,
    plan,
    hosted,
    finished,
    joined,
  } = await createBusyAccount(server);
  const account = await ada.get('/api/me');
  const socketElsewhere = await (await server.startPeer()).connect(ada);
  const traces = [
    ...['id', 'email', 'displayName', 'homeCity', 'pushToken', 'photoId'].map(
      field => account[field],
    ),
    HOME.label,
    HOME.address,
    String(HOME.lat),
    String(HOME.lon),
  ];
  assert.deepEqual(
    await userColumnsWithout(ada.id),
    [],
    'createBusyAccount must use every column that refers to a user',
  );
  for (const trace of traces)
    assert.notDeepEqual(await tablesHolding(trace), [], trace);

  await ada.delete('/api/me');

  await t.test(
    'kills its token, its photo and its sockets on every server',
    async () => {
      await eventually(
        () => socket.disconnected && socketElsewhere.disconnected,
      );
      await assert.rejects(ada.get('/api/me'), {status: 401});
      await assert.rejects(server.connect(ada), /Sign in/);
      await assert.rejects(ben.get(`/api/photos/${account.photoId}`), {
        status: 404,
      });
    },
  );

  await t.test('leaves no trace of the person in any table', async () => {
    // A closing socket takes itself off this list a moment later.
    await eventually(
      async () => !(await db.run(sql`SELECT FROM chat_listeners`)),
    );
    for (const trace of traces)
      assert.deepEqual({[trace]: await tablesHolding(trace)}, {[trace]: []});
  });

  await t.test(
    'cancels its events and plans, and tells the players',
    async () => {
      assert.equal((await cy.get(hosted.path)).status, 'cancelled');
      assert.equal((await noticesOf(cy, 'event_cancelled', hosted)).length, 1);
      assert.deepEqual((await cy.get(`${group.path}/events`)).items, []);
      assert.equal((await cy.get(plan.path)).status, 'cancelled');
    },
  );

  await t.test(
    'keeps a finished event for its players, with no host',
    async () => {
      const {status, host} = await ben.get(finished.path);
      assert.deepEqual([status, host], ['completed', null]);
    },
  );

  await t.test('passes on its seat and frees its claim', async () => {
    const {attendees, bringItems} = await ben.get(joined.path);
    assert.deepEqual(namesOf(attendees), ['Ben', 'Cy']);
    assert.equal(bringItems[0].claimedBy, null);
    assert.equal((await noticesOf(cy, 'promotion', joined)).length, 1);
  });

  await t.test(
    'leaves its group to an admin, and deletes an empty one',
    async () => {
      assert.deepEqual(await rosterOf(cy, group), ['Ben: owner', 'Cy: member']);
      assert.deepEqual(await tablesHolding(emptyGroup.inviteCode), []);
    },
  );

  await t.test('fails no job, and lets the address start afresh', async () => {
    await server.jobsDone();
    assert.deepEqual(
      await db.many(
        sql`SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL`,
      ),
      [],
    );
    const again = await server.signUp('Ada', {email: ada.email});
    assert.notEqual(again.id, ada.id);
    assert.deepEqual((await again.get('/api/collection')).items, []);
  });
});
