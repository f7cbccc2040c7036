// The one module that decides who may see and change a plan.
import {isAdmin} from '@tablemoot/rules/groups';
import {empty, raw, sql} from '../platform/database.js';
import {conflict, forbidden, notFound} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {person} from '../users/people.js';

// Hosting falls back to the creator when the chosen host is no longer a member.
const CURRENT_HOST = raw(`(
  SELECT user_id FROM group_members
  WHERE group_id = p.group_id AND status = 'active' AND user_id IN (p.host_id, p.creator_id)
  ORDER BY user_id = p.host_id DESC LIMIT 1)`);

/** The stored plan, for the server's own use. 404 unless the user is in its group. */
export async function findPlan(db, planId, userId, extraColumns = empty) {
  const plan = await db.one(sql`
    SELECT p.id, p.title, p.status, p.table_count, p.final_date_option_id, p.event_id,
      p.created_at, json_build_object('id', g.id, 'name', g.name) AS "group",
      ${person('creator')} AS creator, ${person('host')} AS host, mine.role AS my_role,
      coalesce(p.creator_id = ${userId}, false) AS is_creator,
      coalesce(host.id = ${userId}, false) AS is_host,
      CASE WHEN host.collection_public THEN 'public'
        WHEN p.collection_shared_by = host.id AND p.status = 'open' THEN 'shared'
        ELSE 'private' END AS host_collection
      ${extraColumns}
    FROM planning_sessions p
    JOIN groups g ON g.id = p.group_id
    JOIN group_members mine
      ON mine.group_id = g.id AND mine.user_id = ${userId} AND mine.status = 'active'
    LEFT JOIN users creator ON creator.id = p.creator_id
    LEFT JOIN users host ON host.id = ${CURRENT_HOST}
    WHERE p.id = ${planId}`);
  if (!plan) throw notFound('plan');
  return plan;
}

/** Makes changes to one plan take turns, and tells its watchers once they commit. */
export async function lockPlan(tx, planId, userId) {
  await tx.run(
    sql`SELECT FROM planning_sessions WHERE id = ${planId} FOR NO KEY UPDATE`,
  );
  const plan = await findPlan(tx, planId, userId);
  announceChange(tx, 'plan', plan.id);
  return plan;
}

export function requireOpen(plan) {
  if (plan.status !== 'open') {
    throw conflict(
      'plan_closed',
      `This plan has been ${plan.status}, so voting and changes are closed.`,
    );
  }
}

export function requireCreator(plan) {
  if (!plan.isCreator) throw forbidden("Only the plan's creator can do that.");
}

// Admins too, or a plan whose creator left the group would stay open for ever.
export const mayCancel = plan => plan.isCreator || isAdmin(plan.myRole);
