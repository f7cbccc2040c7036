import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from '../platform/database.js';
import {busy, tooSlow} from './failures.js';

const LONGEST_WAIT_MS = 5000;
const LONGEST_PAUSE_MS = 3_600_000;
// A timer can fire a little early, which would look like a pause still running.
const TIMER_SLACK_MS = 5;

const interval = ms => sql`${ms}::float8 * interval '1 millisecond'`;
const msUntil = instant =>
  sql`extract(epoch FROM ${instant} - clock_timestamp()) * 1000`;

const readDelays = (db, provider) =>
  db.one(sql`
    SELECT ${msUntil(sql`next_turn_at`)} AS queue_ms, ${msUntil(sql`paused_until`)} AS pause_ms
    FROM provider_pacing WHERE provider = ${provider.id}`);

/**
 * Waits for this call's turn among those of all processes. When the queue is
 * too long it refuses at once, and books nothing.
 */
export async function waitForTurn(db, provider, deadline) {
  const gap = interval(provider.gapMs);
  const turn = await db.one(sql`
    INSERT INTO provider_pacing AS p (provider, next_turn_at)
    VALUES (${provider.id}, clock_timestamp() + ${gap})
    ON CONFLICT (provider) DO UPDATE
      SET next_turn_at = greatest(p.next_turn_at, clock_timestamp()) + ${gap}
      WHERE p.next_turn_at <= clock_timestamp() + ${interval(LONGEST_WAIT_MS)}
    RETURNING ${msUntil(sql`next_turn_at - ${gap}`)} AS wait_ms`);
  if (!turn) throw busy(provider, (await readDelays(db, provider)).queueMs);
  if (turn.waitMs <= 0) return;

  await sleep(turn.waitMs + TIMER_SLACK_MS, null, {signal: deadline}).catch(
    () => {
      throw tooSlow(provider);
    },
  );
  // A call ahead of this one may have been told to stop.
  const {pauseMs} = await readDelays(db, provider);
  if (pauseMs > 0) throw busy(provider, pauseMs);
}

/** Stops every process's calls for as long as Retry-After asks. Returns that time. */
export async function pauseCalls(db, provider, retryAfter) {
  const askedMs = /^\d+(\.\d+)?$/.test(retryAfter)
    ? retryAfter * 1000
    : Date.parse(retryAfter) - Date.now();
  const pauseMs = Number.isNaN(askedMs)
    ? provider.defaultPauseMs
    : Math.min(askedMs, LONGEST_PAUSE_MS);
  const until = sql`now() + ${interval(pauseMs)}`;
  await db.run(sql`
    UPDATE provider_pacing
    SET paused_until = greatest(paused_until, ${until}), next_turn_at = greatest(next_turn_at, ${until})
    WHERE provider = ${provider.id}`);
  return pauseMs;
}
