import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import querystring from 'node:querystring';
import {test} from 'node:test';
import Fastify from 'fastify';
import features from '../../src/features.js';
import {startTestServer} from '../support/testServer.js';
import {buildPrivateWorld} from './privateWorld.js';

const WRONG_TYPE = ['a\0', 'b'];
const BAD_VALUES = [
  {toString: 1},
  {},
  [[{}]],
  [null],
  null,
  true,
  -1,
  1e21,
  '',
  '\ud800',
  'x'.repeat(6000),
];
// Ids that name something which any signed-in player may see, or their own copy of it.
const OPEN_TO_ALL =
  /^\/api\/(players\/:id$|blocks|games|barcodes|collection\/:gameId|group-invites)|^\/(g|toolbox)\//;

const server = await startTestServer();
const stranger = await server.signUp('Cy', {tier: 'pro'});

async function listRoutes() {
  const routes = [];
  const app = Fastify({exposeHeadRoutes: false}).addHook('onRoute', route =>
    routes.push(route),
  );
  for (const feature of features) {
    for (const add of [feature.publicRoutes, feature.routes])
      app.register(async scope => add?.(scope, server.context));
  }
  await app.ready();
  return routes;
}

function assertRefused({status, body}, what) {
  assert.ok(status >= 400 && status < 500, `${what} answered ${status}`);
  // A link page refuses with a page.
  if (typeof body !== 'string')
    assert.doesNotMatch(
      body.error.message,
      /^$|final value|cannot be null|undefined/,
      what,
    );
}

const assertHandled = (reply, what) =>
  reply.status < 400 || assertRefused(reply, what);

async function tryBadIds({owner, pathOf}, method, url, body) {
  for (const [, name] of url.matchAll(/:(\w+)/g)) {
    const send = value =>
      owner.send(method, pathOf(url, {[name]: value}), body);
    for (const value of ['not-an-id', 'a%00b', 'constructor'])
      assertRefused(await send(value), `${name} ${value}`);
    // Deleting what is already gone may succeed, so that a retry does.
    const check = method === 'DELETE' ? assertHandled : assertRefused;
    check(
      await send(name === 'gameId' ? 987654321 : randomUUID()),
      `unknown ${name}`,
    );
  }
}

/** Spoils every field to learn which ones the route reads, then each of those alone. */
async function tryBadFields(send, input, badValues) {
  const spoilt = Object.fromEntries(
    Object.keys(input).map(field => [field, WRONG_TYPE]),
  );
  const reply = await send(spoilt);
  assertHandled(reply, 'wrong types');
  const fieldsRead = Object.keys(reply.body.error?.fields ?? {}).map(
    path => path.split(/\W/)[0],
  );

  for (const field of new Set(fieldsRead)) {
    assertRefused(await send({...input, [field]: 'a\0b'}), `a NUL in ${field}`);
    for (const value of badValues) {
      assertHandled(
        await send({...input, [field]: value}),
        `${field} ${JSON.stringify(value).slice(0, 20)}`,
      );
    }
  }
}

async function tryBadQueries({owner, input}, path) {
  const send = query =>
    owner.send('GET', `${path}?${querystring.stringify(query)}`);
  await tryBadFields(send, input, ['', -1, 1e21, 'x'.repeat(6000)]);
  assertHandled(await send({...input, cursor: WRONG_TYPE}), 'two cursors');
  assertHandled(await send({toString: 1}), 'a reserved name');
}

async function tryBadBodies({owner, input}, method, path) {
  const send = body => owner.send(method, path, body);
  assertRefused(await send({notes: 'x'.repeat(101_000)}), 'an oversized body');
  assertRefused(await send(Buffer.from('{"broken":')), 'broken JSON');
  await tryBadFields(send, input, BAD_VALUES);
  for (const value of BAD_VALUES)
    assertHandled(await send(value), 'a body of the wrong type');
}

for (const {method, url} of await listRoutes()) {
  test(`${method} ${url} answers bad requests clearly`, async () => {
    const world = await buildPrivateWorld(server);
    const path = world.pathOf(url);
    const body = /POST|PUT|PATCH/.test(method) ? world.input : undefined;

    if (url.includes(':') && !OPEN_TO_ALL.test(url))
      assertRefused(
        await stranger.send(method, path, body && {...body, invite: null}),
        'a stranger',
      );
    await tryBadIds(world, method, url, body);
    if (method === 'GET') await tryBadQueries(world, path);
    if (body) await tryBadBodies(world, method, path);
  });
}
