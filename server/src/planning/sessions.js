import {MOST_OPEN_PLANS} from '@tablemoot/rules/planning';
import {lockGroupAsAdmin} from '../groups/membership.js';
import {sql} from '../platform/database.js';
import {conflict, forbidden, invalid, requirePerk} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {findPlan, mayCancel, requireOpen} from './access.js';
import {addDates} from './dates.js';
import {tell, tellMembers} from './notices.js';

async function appointHost(tx, plan, actor, hostId) {
  if (!hostId) return;
  const isMember = await tx.run(sql`
    UPDATE planning_sessions p SET host_id = m.user_id FROM group_members m
    WHERE p.id = ${plan.id} AND m.group_id = p.group_id
      AND m.user_id = ${hostId} AND m.status = 'active'`);
  if (!isMember) throw invalid({hostId: 'The host must be in the group.'});
  if (hostId !== plan.host.id)
    await tell(tx, [hostId], {plan, actor, deed: 'chose you as the host.'});
}

export async function openPlan(tx, groupId, creator, fields) {
  const group = await lockGroupAsAdmin(tx, groupId, creator.id);
  requirePerk(creator.tier, {perk: 'planning', subject: 'A planning session'});
  const {count} = await tx.one(sql`
    SELECT count(*) FROM planning_sessions WHERE group_id = ${group.id} AND status = 'open'`);
  if (count >= MOST_OPEN_PLANS) {
    throw conflict(
      'limit_reached',
      `A group can have at most ${MOST_OPEN_PLANS} open plans. Finalize or cancel one first.`,
    );
  }

  const {id} = await tx.one(sql`
    INSERT INTO planning_sessions (group_id, creator_id, host_id, title, table_count)
    VALUES (${group.id}, ${creator.id}, ${creator.id}, ${fields.title}, ${fields.tableCount})
    RETURNING id`);
  await addDates(tx, id, fields.dates, 'dates');
  const plan = await findPlan(tx, id, creator.id);
  await tellMembers(tx, {
    plan,
    actor: creator,
    deed: `opened a plan in ${group.name}. Vote on dates and games.`,
  });
  await appointHost(tx, plan, creator, fields.hostId);
  announceChange(tx, 'group', group.id);
  return id;
}

export async function updatePlan(tx, plan, creator, {hostId, ...changes}) {
  const next = {...plan, ...changes};
  await tx.run(sql`
    UPDATE planning_sessions SET title = ${next.title}, table_count = ${next.tableCount}
    WHERE id = ${plan.id}`);
  await tx.run(sql`
    UPDATE game_suggestions SET table_index = NULL
    WHERE session_id = ${plan.id} AND table_index >= ${next.tableCount}`);
  await appointHost(tx, next, creator, hostId);
  if (next.title !== plan.title) announceChange(tx, 'group', plan.group.id);
}

export async function cancelPlan(tx, plan, actor) {
  if (!mayCancel(plan))
    throw forbidden("Only the plan's creator or an admin can cancel it.");
  if (plan.status === 'cancelled') return;
  requireOpen(plan);
  await tx.run(
    sql`UPDATE planning_sessions SET status = 'cancelled' WHERE id = ${plan.id}`,
  );
  await tellMembers(tx, {plan, actor, deed: 'cancelled this plan.'});
  announceChange(tx, 'group', plan.group.id);
}
