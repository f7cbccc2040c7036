import {eventSchema} from '@tablemoot/rules/events';
import {seatTables} from '@tablemoot/rules/planning';
import {recordActions} from '../badges/recordActions.js';
import {createEvent} from '../events/create.js';
import {sql} from '../platform/database.js';
import {conflict, invalid} from '../platform/errors.js';
import {parse} from '../platform/validation.js';
import {lockPlan, requireCreator, requireOpen} from './access.js';
import {tellMembers} from './notices.js';
import {byMembers, readDates, readGamesAndTables} from './present.js';

function chooseDate(dates, dateOptionId) {
  const date = dates.find(({id, hasPassed}) =>
    dateOptionId ? id === dateOptionId : !hasPassed,
  );
  if (date) return date;
  throw dateOptionId
    ? invalid({dateOptionId: "Choose one of the plan's dates."})
    : conflict('no_date', 'Add a date that is still to come, then finalize.');
}

// An event's refusals name its own fields, and take whoever asked for its host.
function inPlanTerms(error, plan) {
  const {localStart, localEnd} = error.details?.fields ?? {};
  if (localStart) return invalid({dateOptionId: localStart});
  if (localEnd) return invalid({endTime: localEnd});
  if (error.code === 'upgrade_required' && !plan.isHost)
    return invalid({
      playerLimit: `${error.message} The host does not have it.`,
    });
  return error;
}

async function createPlannedEvent(tx, plan, date, {endTime, ...details}) {
  const {tables} = await readGamesAndTables(tx, plan, plan.creator.id);
  const fields = parse(eventSchema, {
    ...details,
    title: plan.title,
    groupId: plan.group.id,
    visibility: 'private',
    localStart: date.localStart,
    localEnd: `${date.localStart.slice(0, 10)}T${endTime}`,
    gameIds: tables.flatMap(({game}) => game?.id ?? []),
    tables: seatTables(tables, details.playerLimit),
  });
  const origin = {planningSessionId: plan.id};
  return createEvent(tx, plan.host.id, fields, origin).catch(error => {
    throw inPlanTerms(error, plan);
  });
}

async function creditPlanners(tx, plan) {
  const planners = await tx.many(sql`
    SELECT user_id FROM (
      SELECT user_id FROM date_votes JOIN date_options o ON o.id = option_id
      WHERE o.session_id = ${plan.id}
      UNION SELECT user_id FROM game_votes JOIN game_suggestions s ON s.id = suggestion_id
      WHERE s.session_id = ${plan.id}
      UNION SELECT ${plan.creator.id}
    ) planner WHERE ${byMembers(plan)}`);
  await recordActions(
    tx,
    'planning',
    planners.map(({userId}) => ({userId, ref: plan.id})),
  );
}

/** Makes the plan's event. Sent again, it changes nothing. */
export async function finalizePlan(
  tx,
  planId,
  actor,
  {dateOptionId, ...details},
) {
  // Creating the event locks its host. Deleting an account takes that lock before
  // the plan's, so this does too.
  await tx.run(sql`
    SELECT FROM users u JOIN planning_sessions p ON u.id IN (p.host_id, p.creator_id)
    WHERE p.id = ${planId} AND p.creator_id = ${actor.id}
    ORDER BY u.id FOR NO KEY UPDATE OF u`);
  const plan = await lockPlan(tx, planId, actor.id);
  requireCreator(plan);
  if (plan.status === 'finalized') return;
  requireOpen(plan);

  const date = chooseDate(await readDates(tx, plan, actor.id), dateOptionId);
  const eventId = await createPlannedEvent(tx, plan, date, details);
  await tx.run(sql`
    UPDATE planning_sessions
    SET status = 'finalized', final_date_option_id = ${date.id}, event_id = ${eventId}
    WHERE id = ${plan.id}`);
  await creditPlanners(tx, plan);
  await tellMembers(tx, {
    plan,
    actor,
    deed: 'finalized the plan. The event is open for registration.',
    target: {type: 'event', id: eventId},
  });
}
