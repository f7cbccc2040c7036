import {sql} from './database.js';

const HEARTBEAT_MS = 10_000;
const LEASE = sql`interval '20 seconds'`;

async function freeAbandonedJobs(db, runningIds) {
  await db.run(sql`
    WITH stale AS (
      DELETE FROM job_heartbeats WHERE seen_at < now() - ${LEASE} AND id <> ALL(${runningIds})
    )
    INSERT INTO job_heartbeats (id) SELECT unnest(${runningIds}::bigint[])
    ON CONFLICT (id) DO UPDATE SET seen_at = now()`);
  await db.run(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - ${LEASE} AND id NOT IN (SELECT id FROM job_heartbeats)
    HAVING count(*) > 0`);
}

/**
 * Graphile Worker leaves a dead process's jobs locked for four hours, which is
 * too late for a promotion. This frees those that nobody vouches for.
 */
export function watchForAbandonedJobs({db, log}) {
  const running = new Set();
  const timer = setInterval(
    () =>
      freeAbandonedJobs(db, [...running]).catch(error =>
        log.warn({err: error}, 'abandoned jobs not checked'),
      ),
    HEARTBEAT_MS,
  );
  return {
    async vouchFor(jobId, work) {
      running.add(jobId);
      try {
        await work();
      } finally {
        running.delete(jobId);
      }
    },
    stop: () => clearInterval(timer),
  };
}
