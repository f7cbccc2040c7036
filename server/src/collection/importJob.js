import {countOf} from '@tablemoot/rules/text';
import {createBgg} from '../games/bgg.js';
import {saveUnknownGames} from '../games/catalogue.js';
import {sql} from '../platform/database.js';
import {conflict, toRefusal, unavailable} from '../platform/errors.js';
import {addJob} from '../platform/jobs.js';
import {addToCollection} from './items.js';

const RETRY_DELAYS_SECONDS = [1, 2, 4, 8, 16];
const LONGEST_DELAY_SECONDS = 60;

// The failures that may pass, with what the user reads meanwhile.
const WHILE_WAITING = {
  still_queued: 'BoardGameGeek is preparing the collection.',
  provider_busy: 'BoardGameGeek is busy.',
  provider_unavailable: 'BoardGameGeek did not answer.',
};

/** Each attempt is a job of its own, so waiting holds no worker and survives a restart. */
export const queueAttempt = (tx, attempt, runAt) =>
  addJob(tx, 'importCollection', attempt, {runAt});

// False once this attempt has had its effect, which makes a second run harmless.
const isAt = ({id, retries}) =>
  sql`id = ${id} AND status = 'running' AND retries = ${retries}`;

async function fetchOwnedGames(context, username) {
  const {state, games} = await createBgg(context).collection(username);
  if (state === 'queued') {
    throw unavailable(
      'still_queued',
      'That collection is still queued at BoardGameGeek. Try again in a few minutes.',
    );
  }
  if (state === 'unknown_user') {
    throw conflict(
      'unknown_user',
      `BoardGameGeek has no user named "${username}". Check the spelling.`,
    );
  }
  if (games.length === 0) {
    throw conflict(
      'empty_collection',
      `${username}'s collection is empty. Only games marked "Own" on BoardGameGeek are imported.`,
    );
  }
  return games;
}

const describeResult = (added, skipped) =>
  added === 0
    ? `Nothing new: ${countOf(skipped, 'game')} skipped, already in your collection.`
    : `${countOf(added, 'game')} added, ${countOf(skipped, 'duplicate')} skipped.`;

async function finish(db, attempt, {userId, username}, games) {
  const ids = [...new Set(games.map(game => game.id))];
  await saveUnknownGames(db, games);
  await db.transaction(async tx => {
    const added = await addToCollection(tx, userId, ids, 'import');
    const skipped = ids.length - added;
    await tx.run(sql`
      UPDATE collection_imports SET status = 'done', added = ${added}, skipped = ${skipped},
        message = ${describeResult(added, skipped)}
      WHERE ${isAt(attempt)}`);
    await tx.run(sql`
      UPDATE users SET bgg_username = ${username} WHERE id = ${userId}`);
  });
}

async function retryOrFail(tx, attempt, {code, message, details}) {
  const delaySeconds = Math.max(
    RETRY_DELAYS_SECONDS[attempt.retries] ?? Infinity,
    details?.retryAfterSeconds ?? 0,
  );
  if (!WHILE_WAITING[code] || delaySeconds > LONGEST_DELAY_SECONDS) {
    await tx.run(sql`
      UPDATE collection_imports SET status = 'failed', message = ${message}
      WHERE ${isAt(attempt)}`);
    return;
  }
  const retries = attempt.retries + 1;
  const progress = `${WHILE_WAITING[code]} Asking again (${retries} of ${RETRY_DELAYS_SECONDS.length}).`;
  const isFirstRun = await tx.run(sql`
    UPDATE collection_imports SET retries = ${retries}, message = ${progress}
    WHERE ${isAt(attempt)}`);
  if (isFirstRun) {
    const runAt = new Date(Date.now() + delaySeconds * 1000);
    await queueAttempt(tx, {...attempt, retries}, runAt);
  }
}

export async function importCollection(attempt, context) {
  const {db, log} = context;
  const request = await db.one(sql`
    SELECT user_id, username FROM collection_imports WHERE ${isAt(attempt)}`);
  if (!request) return;
  try {
    const games = await fetchOwnedGames(context, request.username);
    await finish(db, attempt, request, games);
  } catch (error) {
    await db.transaction(tx => retryOrFail(tx, attempt, toRefusal(error, log)));
  }
}
