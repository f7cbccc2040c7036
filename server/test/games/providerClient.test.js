import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from '../../src/platform/database.js';
import {FAILURES, namesOf, startServerWithBgg} from './support.js';

const {server, bgg, startPeer} = await startServerWithBgg();
const ada = await server.signUp('Ada');

const personOn = async settings => (await startPeer(settings)).signUp('Ben');

async function refusalOf(person, title = 'anything') {
  const {status, body} = await person.send('GET', `/api/games?q=${title}`);
  assert.equal(status, 503);
  return body.error;
}

for (const [name, reply, message] of [
  ['a plain-text 401', FAILURES.refused, /refused this server.*Try again/],
  ['an HTML 502', FAILURES.gateway, /not answering.*Try again/],
  ['a web page sent as a 200', {body: '<html></html>'}, /not answering/],
  ['a redirect', {status: 302, headers: {location: '/moved'}}, /not answering/],
  ['a 429', FAILURES.throttled('30'), /busy. Try again in 30 seconds/],
  ['a 429 with no Retry-After', {status: 429}, /Try again in 10 seconds/],
]) {
  test(`${name} is explained, signs nobody out and leaves cached games`, async () => {
    await ada.get('/api/games/13');
    bgg.answer = () => reply;
    bgg.calls = [];
    assert.match((await refusalOf(ada)).message, message);
    await ada.put('/api/collection/13');
    assert.deepEqual(namesOf(await ada.get('/api/collection')), ['Catan']);
    assert.equal(bgg.calls.length, 1);
  });
}

test('a provider that hangs is given up on before the app gives up on us', async () => {
  assert.ok(server.context.settings.bgg.timeoutMs < 15_000);
  const ben = await personOn({BGG_TIMEOUT_MS: '100'});
  bgg.answer = () => new Promise(() => {});
  assert.match((await refusalOf(ben)).message, /took too long.*Try again/);
  assert.equal((await ben.get('/api/me')).id, ben.id);
});

test('a missing token is said plainly and stops nothing else', async () => {
  await ada.get('/api/games/822');
  bgg.calls = [];
  const ben = await personOn({BGG_TOKEN: undefined});
  assert.match((await refusalOf(ben)).message, /no BoardGameGeek token/);
  assert.equal((await ben.put('/api/collection/822')).name, 'Carcassonne');
  assert.deepEqual(bgg.calls, []);
});

test('Retry-After, here a date, stops the calls of every process', async () => {
  const ben = await personOn({});
  const inHalfAnHour = new Date(Date.now() + 1_800_000).toUTCString();
  bgg.answer = () => FAILURES.throttled(inHalfAnHour);
  await refusalOf(ada);
  const {code, retryAfterSeconds} = await refusalOf(ben, 'other');
  assert.equal(code, 'provider_busy');
  assert.ok(retryAfterSeconds > 1500 && retryAfterSeconds <= 1800);
  assert.equal(bgg.calls.length, 1);
});

test('a call that was already waiting obeys a pause', async () => {
  await server.db.run(sql`
    INSERT INTO provider_pacing VALUES ('bgg', now() + interval '4 seconds', now() + interval '1 hour')`);
  assert.equal((await refusalOf(ada)).code, 'provider_busy');
  assert.deepEqual(bgg.calls, []);
});

test('a call goes out only once its turn has come', async () => {
  const {turn} = await server.db.one(sql`
    INSERT INTO provider_pacing VALUES ('bgg', now() + interval '1 second')
    RETURNING next_turn_at AS turn`);
  await ada.get('/api/games?q=patience');
  assert.ok((await server.db.one(sql`SELECT now()`)).now >= turn);
});

test('processes share one queue, which refuses those who would wait too long', async () => {
  const anHourApart = {BGG_GAP_MS: '3600000'};
  const people = [await personOn(anHourApart), await personOn(anHourApart)];
  const replies = await Promise.all(
    [0, 1, 2, 3].map(i => people[i % 2].send('GET', `/api/games?q=none${i}`)),
  );
  assert.deepEqual(
    replies.map(reply => reply.status).sort(),
    [200, 503, 503, 503],
  );
  assert.equal(bgg.calls.length, 1);
  // Those refused took no place in the queue.
  assert.ok((await refusalOf(people[0])).retryAfterSeconds <= 3600);
});
