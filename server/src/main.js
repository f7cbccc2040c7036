import {createReceiptVerifiers} from './billing/verifiers.js';
import {runUntilStopped} from './platform/lifecycle.js';
import {createSmtpMailer} from './platform/smtpMailer.js';
import {startServer} from './server.js';
import {readEnvironment, readSettings} from './settings.js';

await runUntilStopped(() => {
  const settings = readSettings(readEnvironment(), [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
  ]);
  return startServer({
    settings,
    mailer: createSmtpMailer(settings),
    receiptVerifiers: createReceiptVerifiers(settings),
  });
});
