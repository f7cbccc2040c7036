import {sql} from './database.js';

/**
 * Queues a job that runs only if the transaction commits. A job with the same
 * `key` is replaced, which is how a scheduled job is moved.
 */
export const addJob = (
  tx,
  name,
  payload,
  {runAt = null, key = null, maxAttempts = 25} = {},
) =>
  tx.run(sql`
    SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt}, job_key => ${key}, max_attempts => ${maxAttempts})`);
