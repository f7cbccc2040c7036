import {inspect} from 'node:util';
import {codeRequestSchema} from '@tablemoot/rules/accounts';
import {choice, id} from '@tablemoot/rules/fields';
import {countOf} from '@tablemoot/rules/text';
import {TIERS} from '@tablemoot/rules/tiers';
import {object} from 'yup';
import {grantTier} from './billing/tiers.js';
import features from './features.js';
import {deleteReport, listReports} from './moderation/reports.js';
import {createDatabase, createPool, sql} from './platform/database.js';
import {notFound, Refusal, StartupError} from './platform/errors.js';
import {runCommand} from './platform/lifecycle.js';
import {migrate} from './platform/migrate.js';
import {parse} from './platform/validation.js';
import {readEnvironment, readSettings} from './settings.js';
import {deleteAccount} from './users/deleteAccount.js';

const USAGE = `Usage: npm run operator -w server -- <command>

  set-tier <email> <${Object.keys(TIERS).join('|')}>   give an account a plan that does not expire
  reports                             list open reports, oldest first
  close-report <id>                   delete a report that has been dealt with
  delete-account <email>              delete an account and its content, as its owner could`;

const grantSchema = codeRequestSchema.shape({
  tier: choice('Tier', Object.keys(TIERS)),
});

async function findAccount(db, email) {
  const user = await db.one(sql`SELECT id FROM users WHERE email = ${email}`);
  if (!user) throw notFound('account');
  return user;
}

async function setTier(db, email, tier) {
  const grant = parse(grantSchema, {email, tier});
  const user = await findAccount(db, grant.email);
  const account = await db.transaction(tx =>
    grantTier(tx, user.id, grant.tier),
  );
  const standing = `${account.email} is on ${TIERS[account.tier].label}`;
  return account.tier === grant.tier
    ? `${standing}.`
    : `${standing} until its subscription ends, and then on ${TIERS[grant.tier].label}.`;
}

async function showReports(db) {
  const reports = await listReports(db);
  // inspect escapes control characters, so users' text cannot drive the terminal.
  return [
    ...reports.map(report => inspect(report)),
    `${countOf(reports.length, 'open report')}.`,
  ].join('\n');
}

async function closeReport(db, reportId) {
  const report = parse(object({id: id('That')}), {id: reportId});
  if (!(await deleteReport(db, report.id))) throw notFound('report');
  return 'Closed.';
}

async function removeAccount(db, typed) {
  const {email} = parse(codeRequestSchema, {email: typed});
  await deleteAccount(db, (await findAccount(db, email)).id, features);
  return `Deleted ${email}.`;
}

const COMMANDS = new Map([
  ['set-tier', setTier],
  ['reports', showReports],
  ['close-report', closeReport],
  ['delete-account', removeAccount],
]);

async function run([name, ...words]) {
  if (['help', '--help', '-h'].includes(name)) return USAGE;
  const command = COMMANDS.get(name);
  // A command takes the database and then its words.
  if (command?.length !== words.length + 1) throw new StartupError(USAGE);

  const {databaseUrl} = readSettings(readEnvironment(), ['DATABASE_URL']);
  const pool = createPool({databaseUrl, size: 2, log: console});
  try {
    await migrate(pool, databaseUrl);
    return await command(createDatabase(pool), ...words);
  } catch (error) {
    throw error instanceof Refusal ? new StartupError(error.message) : error;
  } finally {
    await pool.end();
  }
}

process.stdout.write(`${await runCommand(() => run(process.argv.slice(2)))}\n`);
