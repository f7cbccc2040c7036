import {sql} from './database.js';

/** `addJob` as an SQL expression, for queueing inside a larger statement. */
export const jobCall = (
  name,
  payload,
  {runAt = null, key = null, maxAttempts = 25} = {},
) => sql`
  graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
    run_at => ${runAt}, job_key => ${key}, max_attempts => ${maxAttempts})`;

/**
 * Queues a job that runs only if the transaction commits. A job with the same
 * `key` is replaced, which is how a scheduled job is moved.
 */
export const addJob = (tx, ...job) =>
  tx.run(sql`SELECT FROM ${jobCall(...job)}`);
