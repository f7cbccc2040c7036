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

  // The runner gives up for good if it loses its connection while finishing a job.
  function restartSoon(error) {
    runner = null;
    if (isStopped) return;
    log.warn({err: error}, 'job worker stopped; restarting');
    restart = setTimeout(
      () => (starting = start().catch(restartSoon)),
      RESTART_AFTER_MS,
    );
  }

  async function start() {
    runner = await run({
      pgPool: pool,
      taskList,
      parsedCronItems: parseCronItems(schedule),
      concurrency: 6,
      noHandleSignals: true,
      logger: silentWorkerLogger,
      events: new EventEmitter().on('job:error', logFailure),
    });
    runner.promise.then(restartSoon, restartSoon);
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
