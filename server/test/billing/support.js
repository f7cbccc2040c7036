import assert from 'node:assert/strict';
import {PRODUCT_IDS} from '@tablemoot/rules/billing';
import {sql} from '../../src/platform/database.js';

export const daysFromNow = days => new Date(Date.now() + days * 86_400_000);

export const tierOf = async person => (await person.get('/api/me')).tier;

export const buyInstantly = (person, tier, days = 30) =>
  person.post('/api/purchases', {
    store: 'dev',
    receipt: `${person.id} ${PRODUCT_IDS[tier]} ${daysFromNow(days).toISOString()}`,
  });

export async function assertRefused(person, receipt, status, message) {
  await assert.rejects(person.post('/api/purchases', receipt), {
    status,
    message,
  });
  assert.equal(await tierOf(person), 'free');
}

/** Ages a person's purchases, and the jobs that were scheduled for them. */
export const letDaysPass = (db, person, days) =>
  db.run(sql`
    WITH aged AS (
      UPDATE purchases SET expires_at = expires_at - make_interval(days => ${days})
      WHERE user_id = ${person.id} RETURNING id
    )
    SELECT graphile_worker.reschedule_jobs(
      ARRAY[job.id], run_at => job.run_at - make_interval(days => ${days}))
    FROM graphile_worker.jobs job JOIN aged ON job.key = 'lapse:' || aged.id`);
