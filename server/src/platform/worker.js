import {EventEmitter} from 'node:events';
import {Logger, parseCronItems, run} from 'graphile-worker';
import {watchForAbandonedJobs} from './abandonedJobs.js';

const RESTART_AFTER_MS = 1000;

// The worker's own lines quote error messages, which can hold addresses.
export const silentWorkerLogger = new Logger(() => () => {});

const entriesOf = (features, part) =>
  features.flatMap(feature => Object.entries(feature[part] ?? {}));

/** Runs the features' jobs and schedules until it is stopped. */
export async function startWorker(pool, context) {
  const {features, log} = context;
  const watch = watchForAbandonedJobs(context);
  const taskList = Object.fromEntries(
    entriesOf(features, 'jobs').map(([name, task]) => [
      name,
      (payload, {job}) => watch.vouchFor(job.id, () => task(payload, context)),
    ]),
  );
  const schedule = entriesOf(features, 'schedule').map(([task, match]) => ({
    task,
    match,
  }));
  const logFailure = ({job, error}) =>
    log.warn(
      {err: error, job: job.task_identifier, attempt: job.attempts},
      'job failed',
    );

  let runner;
  let starting;
  let restart;
  let isStopped = false;

  function restartSoon(error) {
    if (isStopped) return;
    log.warn({err: error}, 'job worker stopped; restarting');
    restart = setTimeout(
      () => (starting = start().catch(restartSoon)),
      RESTART_AFTER_MS,
    );
  }

  // A runner that cannot record a job's result shuts itself down, and may never
  // finish doing so. Its successor does not wait for it.
  function replaceRunner() {
    const failed = runner;
    runner = null;
    setImmediate(() => failed?.stop().catch(() => {}));
    restartSoon();
  }

  async function start() {
    runner = await run({
      pgPool: pool,
      taskList,
      parsedCronItems: parseCronItems(schedule),
      concurrency: 6,
      // Unbatched, a result lost with its connection would end the process.
      preset: {worker: {completeJobBatchDelay: 5, failJobBatchDelay: 5}},
      noHandleSignals: true,
      logger: silentWorkerLogger,
      events: new EventEmitter()
        .on('job:error', logFailure)
        .once('pool:gracefulShutdown', replaceRunner),
    });
  }

  await start();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(restart);
      await starting;
      await runner?.stop();
      watch.stop();
    },
  };
}
