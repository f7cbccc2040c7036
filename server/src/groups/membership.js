// The one module that decides who may see and run a group.
import {isAdmin} from '@tablemoot/rules/groups';
import {empty, sql} from '../platform/database.js';
import {forbidden, notFound} from '../platform/errors.js';

/** The user's role in a group. 404 unless they are an active member. */
export async function requireMember(db, groupId, userId) {
  const member = await db.one(sql`
    SELECT role FROM group_members
    WHERE group_id = ${groupId} AND user_id = ${userId} AND status = 'active'`);
  if (!member) throw notFound('group');
  return member.role;
}

export function requireAdmin(role) {
  if (!isAdmin(role)) throw forbidden("Only the group's admins can do that.");
}

/** SQL that reads groups, as `g`, with one user's membership, as `mine`. */
export const selectGroups = (userId, extraColumns = empty) => sql`
  SELECT g.id, g.name, g.description, g.join_policy, g.invite_code, g.owner_id,
    g.sort_name, g.created_at, mine.status AS my_status,
    CASE WHEN mine.status = 'active' THEN mine.role END AS my_role ${extraColumns}
  FROM groups g
  LEFT JOIN group_members mine ON mine.group_id = g.id AND mine.user_id = ${userId}`;

export function requireVisible(group) {
  const isVisible = group?.myStatus
    ? group.myStatus !== 'banned'
    : group && group.joinPolicy !== 'invite';
  if (!isVisible) throw notFound('group');
  return group;
}

const findGroup = (db, groupId, userId, extraColumns) =>
  db.one(sql`${selectGroups(userId, extraColumns)} WHERE g.id = ${groupId}`);

/** The stored group, for the server's own use. 404 unless the user may see it. */
export const findVisibleGroup = async (...lookUp) =>
  requireVisible(await findGroup(...lookUp));

/** Makes changes to one group take turns, then reads it whoever is asking. */
export async function lockAnyGroup(tx, groupId, userId) {
  // Two statements: a join made before the wait would show a stale membership.
  await tx.run(sql`SELECT FROM groups WHERE id = ${groupId} FOR NO KEY UPDATE`);
  return findGroup(tx, groupId, userId);
}

export const lockGroup = async (tx, groupId, userId) =>
  requireVisible(await lockAnyGroup(tx, groupId, userId));

export async function lockGroupAsAdmin(tx, groupId, userId) {
  const group = await lockGroup(tx, groupId, userId);
  requireAdmin(group.myRole);
  return group;
}
