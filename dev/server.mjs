import {startServer} from '../server/src/server.js';
import {readSettings} from '../server/src/settings.js';
import {createMailbox} from './mailbox.mjs';
import {mapTowns} from './mapTowns.mjs';
import {startProviderStandIns} from './providers/index.mjs';
import {devReceiptVerifiers} from './receiptVerifiers.mjs';

/** The real server on loopback, with stand-ins for all that lies outside it. */
export async function startDevServer(env, {onMail, ...services} = {}) {
  const mailbox = createMailbox({onMessage: onMail});
  const providers = await startProviderStandIns(env);
  const server = await startServer({
    settings: readSettings({
      HOST: '127.0.0.1',
      LOG_LEVEL: 'warn',
      SUPPORT_EMAIL: 'support@tablemoot.example',
      ...providers.env,
      ...env,
    }),
    mailer: mailbox,
    receiptVerifiers: devReceiptVerifiers,
    extraFeatures: [mailbox.feature, mapTowns],
    ...services,
  });
  return {
    ...server,
    mailbox,
    async close() {
      await server.close();
      await providers.close();
    },
  };
}
