import {after, beforeEach} from 'node:test';
import {createBggStandIn} from '../../../dev/providers/bgg.mjs';
import {serveOnLoopback} from '../../../dev/providers/loopback.mjs';
import {sql} from '../../src/platform/database.js';
import {startTestServer} from '../support/testServer.js';

export const FAILURES = {
  refused: {status: 401, body: 'Unauthorized. See the API terms.'},
  gateway: {status: 502, body: '<html><h1>Bad Gateway</h1></html>'},
  throttled: seconds => ({
    status: 429,
    headers: {'retry-after': seconds},
    body: '<error><message>Slow down.</message></error>',
  }),
};

export const namesOf = ({items}) => items.map(game => game.name);

/**
 * A server whose BoardGameGeek records its `calls`, and acts as the stand-in
 * unless `bgg.answer(call)` gives a reply. Both are reset before each test.
 */
export async function startServerWithBgg() {
  const standIn = createBggStandIn();
  const bgg = {};
  const provider = await serveOnLoopback(request => {
    const call = {
      endpoint: request.url.pathname.replace('/xmlapi2/', ''),
      params: Object.fromEntries(request.url.searchParams),
      headers: request.headers,
    };
    bgg.calls.push(call);
    return bgg.answer?.(call) ?? standIn(request);
  });
  after(provider.close);

  const env = {
    BGG_BASE_URL: provider.url,
    BGG_TOKEN: 'test-token',
    BGG_GAP_MS: '0',
    LOG_LEVEL: 'silent',
  };
  const server = await startTestServer({env});
  beforeEach(() => {
    Object.assign(bgg, {calls: [], answer: null});
    return server.db.run(sql`DELETE FROM provider_pacing`);
  });
  return {
    server,
    bgg,
    startPeer: changes => server.startPeer({env: {...env, ...changes}}),
  };
}
