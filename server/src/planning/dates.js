import {MOST_DATES} from '@tablemoot/rules/planning';
import {sql} from '../platform/database.js';
import {conflict, invalid, notFound} from '../platform/errors.js';

const LAST_ZONE_LAG_MS = 12 * 3_600_000;

/** A candidate date has no zone yet, so it has passed once it has everywhere. */
export const hasPassed = localStart =>
  Date.parse(`${localStart}Z`) + LAST_ZONE_LAG_MS <= Date.now();

/** A date that the plan already has is left as it is. `field` names a refusal. */
export async function addDates(tx, planId, localStarts, field) {
  if (localStarts.some(hasPassed))
    throw invalid({[field]: 'That date has already passed.'});
  await tx.run(sql`
    INSERT INTO date_options (session_id, local_start)
    SELECT ${planId}, unnest(${localStarts}::text[]) ON CONFLICT DO NOTHING`);
  const {count} = await tx.one(
    sql`SELECT count(*) FROM date_options WHERE session_id = ${planId}`,
  );
  if (count > MOST_DATES)
    throw conflict(
      'limit_reached',
      `A plan can have at most ${MOST_DATES} dates.`,
    );
}

export const removeDate = (tx, plan, dateId) =>
  tx.run(sql`
    DELETE FROM date_options WHERE id = ${dateId} AND session_id = ${plan.id}`);

/** A null `value` takes the vote back. */
export async function voteOnDate(tx, plan, {dateId, userId, value}) {
  const date = await tx.one(sql`
    SELECT id FROM date_options WHERE id = ${dateId} AND session_id = ${plan.id}`);
  if (!date) throw notFound('date');
  await tx.run(
    value
      ? sql`
        INSERT INTO date_votes (option_id, user_id, value) VALUES (${dateId}, ${userId}, ${value})
        ON CONFLICT (option_id, user_id) DO UPDATE SET value = excluded.value`
      : sql`DELETE FROM date_votes WHERE option_id = ${dateId} AND user_id = ${userId}`,
  );
}
