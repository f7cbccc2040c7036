import {randomInt} from 'node:crypto';
import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '@tablemoot/rules/accounts';
import {sql} from '../platform/database.js';
import {Refusal, unavailable} from '../platform/errors.js';
import {digest} from '../platform/secrets.js';

const TRIES_ALLOWED = 5;

const hashCode = (email, code) => digest(`${email}:${code}`);
const badCode = message =>
  new Refusal(400, 'invalid_code', message, {fields: {code: message}});

// Sent from the request, because a job's payload would store the code unhashed.
export async function sendCode({db, mailer, log}, email) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db.run(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at)
    VALUES (${email}, ${hashCode(email, code)},
      now() + make_interval(mins => ${CODE_LIFETIME_MINUTES}))
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);
  try {
    await mailer.send({
      to: email,
      subject: 'Your Tablemoot sign-in code',
      text: `Your Tablemoot code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    });
  } catch (error) {
    log.error({err: error}, 'sign-in mail failed');
    throw unavailable(
      'mail_unavailable',
      'We could not send the code. Check the address and try again.',
    );
  }
}

/** Uses the code up, or refuses. A try is counted before it is compared. */
export async function redeemCode(db, {email, code}) {
  const isLive = await db.run(sql`
    UPDATE sign_in_codes SET tries = tries + 1
    WHERE email = ${email} AND expires_at > now() AND tries < ${TRIES_ALLOWED}`);
  if (!isLive) throw badCode('That code no longer works. Ask for a new one.');

  const matched = await db.run(sql`
    DELETE FROM sign_in_codes
    WHERE email = ${email} AND code_hash = ${hashCode(email, code)}`);
  if (!matched)
    throw badCode('That code is not right. Check the newest email.');
}

export const forgetExpiredCodes = db =>
  db.run(sql`DELETE FROM sign_in_codes WHERE expires_at < now()`);
