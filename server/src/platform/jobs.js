import {Logger, parseCronItems, run} from 'graphile-worker';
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

// The worker's own lines quote error messages, which can hold addresses.
export const silentWorkerLogger = new Logger(() => () => {});

export async function startWorker(pool, context) {
  const {features, log} = context;
  const taskList = Object.fromEntries(
    features
      .flatMap(feature => Object.entries(feature.jobs ?? {}))
      .map(([name, job]) => [name, payload => job(payload, context)]),
  );
  const schedule = features
    .flatMap(feature => Object.entries(feature.schedule ?? {}))
    .map(([task, match]) => ({task, match}));

  const runner = await run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(schedule),
    concurrency: 6,
    noHandleSignals: true,
    logger: silentWorkerLogger,
  });
  runner.events.on('job:error', ({job, error}) =>
    log.warn(
      {err: error, job: job.task_identifier, attempt: job.attempts},
      'job failed',
    ),
  );
  return runner;
}
