import {createBggStandIn} from './bgg.mjs';
import {serveOnLoopback} from './loopback.mjs';
import {createScryfallStandIn} from './scryfall.mjs';

// A local server needs no pacing.
const STAND_INS = [
  {
    setting: 'BGG_BASE_URL',
    create: createBggStandIn,
    env: {BGG_TOKEN: 'development', BGG_GAP_MS: '0'},
  },
  {
    setting: 'SCRYFALL_BASE_URL',
    create: createScryfallStandIn,
    env: {SCRYFALL_GAP_MS: '0'},
  },
];

/**
 * Starts a local server for each provider whose address `env` leaves unset.
 * Returns the settings that point the real clients at them.
 */
export async function startProviderStandIns(env) {
  const servers = [];
  const settings = {};
  for (const standIn of STAND_INS.filter(({setting}) => !env[setting])) {
    const server = await serveOnLoopback(standIn.create());
    servers.push(server);
    Object.assign(settings, standIn.env, {[standIn.setting]: server.url});
  }
  return {
    env: settings,
    close: () => Promise.all(servers.map(server => server.close())),
  };
}
