import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  ALWAYS_QUEUED,
  inventGames,
} from '../../../dev/providers/bggCatalogue.mjs';
import {collectionReply} from '../../../dev/providers/bggReplies.mjs';
import {importCollection} from '../../src/collection/importJob.js';
import {sql} from '../../src/platform/database.js';
import {FAILURES, namesOf, startServerWithBgg} from '../games/support.js';
import {eventually} from '../support/eventually.js';

const {server, bgg} = await startServerWithBgg();
const {db, signUp} = server;
const IMPORTS = '/api/collection/imports';

/** Makes waiting retries due now, and gives the seconds that each was to wait. */
async function skipWaits() {
  const jobs = await db.many(sql`
    SELECT ceil(extract(epoch FROM j.run_at - j.created_at)) AS seconds, pg_notify('jobs:insert', '{"count":1}')
    FROM graphile_worker.jobs j, graphile_worker.reschedule_jobs(ARRAY[j.id], run_at => j.created_at)
    WHERE j.task_identifier = 'importCollection' AND j.run_at > now()`);
  return jobs.map(job => job.seconds);
}

const resultOf = (person, id, waits = []) =>
  eventually(async () => {
    waits.push(...(await skipWaits()));
    const progress = await person.get(`${IMPORTS}/${id}`);
    return progress.status !== 'running' && progress;
  });

const runImport = async (person, username, waits) =>
  resultOf(person, (await person.post(IMPORTS, {username})).id, waits);

test('a queued import adds what is new, and a second one adds nothing', async () => {
  const ada = await signUp('Ada');
  await ada.put('/api/collection/421');
  bgg.calls = [];

  const first = await runImport(ada, ' MeepleFan ');
  assert.deepEqual(
    [first.status, first.retries, first.added, first.skipped],
    ['done', 1, 10, 1],
  );
  const asked = {
    username: 'MeepleFan',
    own: '1',
    stats: '1',
    excludesubtype: 'boardgameexpansion',
  };
  assert.deepEqual(
    bgg.calls.map(call => call.params),
    [asked, asked],
  );
  assert.equal((await ada.get('/api/me')).bggUsername, 'MeepleFan');
  assert.deepEqual((await ada.get(`/api/players/${ada.id}`)).badges, [
    {category: 'collecting', tier: 'silver'},
  ]);

  const second = await runImport(ada, 'meeplefan');
  assert.deepEqual([second.added, second.skipped], [0, 11]);
  assert.equal((await ada.get('/api/collection')).items.length, 11);
});

test("two copies are one game, and someone's edition renames nothing", async () => {
  const [ada, ben] = await Promise.all([signUp('Ada'), signUp('Ben')]);
  await ben.put('/api/collection/13');
  const edition = {id: 13, name: 'Los Colonos'};
  bgg.answer = () =>
    collectionReply([
      edition,
      edition,
      {id: 77, name: 'Évora'},
      {id: 78, name: 'fable'},
    ]);
  assert.equal((await runImport(ada, 'ana')).added, 3);
  assert.deepEqual(namesOf(await ada.get('/api/collection')), [
    'Catan',
    'Évora',
    'fable',
  ]);
});

test('a collection that stays queued is asked for five more times, with backoff', async () => {
  const waits = [];
  const result = await runImport(await signUp('Ada'), ALWAYS_QUEUED, waits);
  assert.deepEqual([result.status, result.retries], ['failed', 5]);
  assert.match(result.message, /still queued/);
  assert.equal(bgg.calls.length, 6);
  assert.ok(waits.at(-1) >= 16 && waits[0] < waits.at(-1), `${waits}`);
});

test('an unknown user and an empty collection each say what they are', async () => {
  const ada = await signUp('Ada');
  for (const [username, message] of [
    ['no one&own=0', /no user named "no one&own=0"/],
    ['emptyshelf', /collection is empty/],
  ]) {
    const result = await runImport(ada, username);
    assert.deepEqual([result.status, result.added], ['failed', null]);
    assert.match(result.message, message);
  }
});

test('a passing failure is retried', async () => {
  const replies = [
    FAILURES.gateway,
    FAILURES.throttled('0'),
    collectionReply(inventGames(2)),
  ];
  bgg.answer = () => replies.shift();
  assert.equal((await runImport(await signUp('Ada'), 'ana')).added, 2);
});

test('a refused token or a long pause ends the import at once, with the reason', async () => {
  const ada = await signUp('Ada');
  bgg.answer = () => FAILURES.refused;
  assert.match((await runImport(ada, 'ana')).message, /refused this server/);
  bgg.answer = () => FAILURES.throttled('600');
  assert.match(
    (await runImport(ada, 'ana')).message,
    /Try again in 10 minutes/,
  );
  assert.equal(bgg.calls.length, 2);
});

test('asking twice, or running the job twice, makes one import', async () => {
  const ada = await signUp('Ada');
  let release;
  const held = new Promise(resolve => (release = resolve));
  bgg.answer = () => held;
  const [one, two] = await Promise.all(
    ['ana', 'ANA'].map(username => ada.post(IMPORTS, {username})),
  );
  assert.deepEqual([one.status, one.id], ['running', two.id]);
  release(collectionReply(inventGames(3)));
  const result = await resultOf(ada, one.id);

  await importCollection({id: one.id, retries: 0}, server.context);
  assert.deepEqual(await resultOf(ada, one.id), result);
  assert.equal(result.added, 3);
  assert.equal(bgg.calls.length, 1);
});

test("a bad username and someone else's import are refused", async () => {
  const [ada, ben] = await Promise.all([signUp('Ada'), signUp('Ben')]);
  for (const username of [undefined, ' ', 7, ['a'], 'a\0', 'a'.repeat(51)])
    await assert.rejects(ada.post(IMPORTS, {username}), {status: 400});
  const {id} = await runImport(ada, 'nobody');
  await assert.rejects(ben.get(`${IMPORTS}/${id}`), {status: 404});
});
