import {queueEventJob} from '../../src/events/timers.js';
import {raw, sql} from '../../src/platform/database.js';
import {eventually} from './eventually.js';

const MOMENTS = {
  reminder: raw("starts_at - interval '24 hours'"),
  start: raw('starts_at'),
  end: raw('ends_at'),
};

const wallClock = column =>
  raw(
    `to_char((${column} + gap) AT TIME ZONE timezone, 'YYYY-MM-DD"T"HH24:MI')`,
  );

/**
 * Moves an event, and the jobs that the server queued for it, so that its
 * `reminder`, `start` or `end` has just passed. Resolves once the jobs that
 * this made due have run.
 */
export async function shiftEvent(db, id, moment) {
  const itsJobs = sql`key = ANY(${[`remindEvent:${id}`, `completeEvent:${id}`]})`;
  await db.transaction(async tx => {
    const {seconds} = await tx.one(sql`
      SELECT floor(extract(epoch FROM now() - (${MOMENTS[moment]}))) - 1 AS seconds
      FROM events WHERE id = ${id}`);
    await tx.run(sql`
      UPDATE events SET starts_at = starts_at + gap, ends_at = ends_at + gap,
        remind_at = remind_at + gap,
        local_start = ${wallClock('starts_at')}, local_end = ${wallClock('ends_at')}
      FROM make_interval(secs => ${seconds}) gap WHERE id = ${id}`);
    const jobs = await tx.many(sql`
      SELECT task_identifier AS name, run_at + make_interval(secs => ${seconds}) AS run_at
      FROM graphile_worker.jobs WHERE ${itsJobs}`);
    for (const {name, runAt} of jobs) await queueEventJob(tx, name, id, runAt);
  });
  await eventually(
    async () =>
      !(await db.one(sql`
    SELECT id FROM graphile_worker.jobs WHERE ${itsJobs} AND run_at <= now()`)),
  );
}
