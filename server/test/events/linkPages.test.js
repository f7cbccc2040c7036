import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {startTestServer} from '../support/testServer.js';
import {hostEvent, readCalendar} from './support.js';

const server = await startTestServer({
  env: {
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
  },
});
const {visitor} = server;
const host = await server.signUp('Ada');

test("a public page shows the facts, and the host's text stays text", async () => {
  const event = await hostEvent(host, {title: '"><script>alert(1)</script>'});
  const {body, headers} = await visitor.send('GET', `/e/${event.id}`);
  for (const text of [
    '&lt;script&gt;',
    'at 19:00 until 22:00',
    'Portland',
    '1 of 6 taken',
    `href="tablemoot://e/${event.id}"`,
  ])
    assert.ok(body.includes(text), text);
  assert.doesNotMatch(body, /<script|noindex/);
  assert.match(headers.get('content-security-policy'), /^default-src 'none'/);
});

test('a private page is unlisted, and its links carry the invite', async () => {
  const {id, inviteCode, title} = await hostEvent(host, {
    visibility: 'private',
  });
  const {body, headers} = await visitor.send(
    'GET',
    `/e/${id}?invite=${inviteCode}`,
  );
  assert.deepEqual(
    [headers.get('x-robots-tag'), headers.get('referrer-policy')],
    ['noindex', 'no-referrer'],
  );
  const [inApp, calendar] = body.match(/(?<=href=")[^"]+/g);
  assert.equal(inApp, `tablemoot://e/${id}?invite=${inviteCode}`);
  assert.equal(readCalendar(await visitor.get(calendar)).summary, title);
});

test('a wrong invite looks the same as an event that never was', async () => {
  const event = await hostEvent(host, {visibility: 'private'});
  const pageOf = async id => {
    const {status, body} = await visitor.send('GET', `/e/${id}?invite=WRONG`);
    return [status, body.replaceAll(id, '')];
  };
  assert.deepEqual(await pageOf(event.id), await pageOf(randomUUID()));
  const [status, body] = await pageOf('cut-short');
  assert.equal(status, 404);
  assert.match(body, /private or gone/);
});

test('the association files name the app and its paths', async () => {
  const {applinks} = await visitor.get(
    '/.well-known/apple-app-site-association',
  );
  const [{appIDs, components}] = applinks.details;
  assert.deepEqual(appIDs, ['TEAM123456.app.tablemoot']);
  assert.deepEqual(
    components.filter(rule => !rule.exclude).map(rule => rule['/']),
    ['/e/*', '/g/*', '/toolbox/*'],
  );
  const [{target}] = await visitor.get('/.well-known/assetlinks.json');
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    ['app.tablemoot', ['AA:BB', 'CC:DD']],
  );
});

test('a toolbox link has a page only for a tool that the app can open', async () => {
  assert.match(
    await visitor.get('/toolbox/spin'),
    /tablemoot:\/\/toolbox\/spin/,
  );
  assert.equal((await visitor.send('GET', '/toolbox/dice')).status, 404);
});
