import {releaseSeats} from '../events/seats.js';
import {sql} from '../platform/database.js';
import {conflict} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {deleteRecurrences} from '../recurrence/records.js';
import {deactivateRecurrences} from '../recurrence/upcoming.js';
import {tellFormerMembers} from './notices.js';

/** Each announcement checks its watchers anew, which closes the screens of those who lost access. */
async function recheckOpenScreens(tx, groupId) {
  const records = await tx.many(sql`
    SELECT 'event' AS type, id FROM events WHERE group_id = ${groupId} AND ends_at > now()
    UNION ALL
    SELECT 'plan', id FROM planning_sessions WHERE group_id = ${groupId} AND status = 'open'`);
  for (const {type, id} of records) announceChange(tx, type, id);
  announceChange(tx, 'group', groupId);
}

/** Undoes what rested on a membership that has ended, however it ended. */
async function windUpMembership(tx, groupId, userId) {
  await deactivateRecurrences(
    tx,
    sql`r.group_id = ${groupId} AND r.host_id = ${userId}`,
  );
  await releaseSeats(tx, userId, {groupId});
  await recheckOpenScreens(tx, groupId);
  // Their own events go with them, or a banned host could still write to the group's page.
  await tx.run(sql`
    UPDATE events SET group_id = NULL, version = version + 1
    WHERE group_id = ${groupId} AND host_id = ${userId} AND status = 'scheduled'`);
}

/** Ends a membership, a request or a ban in a locked group. */
export async function dropMember(tx, group, {userId, status}) {
  await tx.run(
    sql`DELETE FROM group_members WHERE group_id = ${group.id} AND user_id = ${userId}`,
  );
  if (status === 'active') await windUpMembership(tx, group.id, userId);
}

export async function banMember(tx, group, {userId, status}) {
  await tx.run(sql`
    UPDATE group_members SET status = 'banned', role = 'member'
    WHERE group_id = ${group.id} AND user_id = ${userId}`);
  if (status === 'active') await windUpMembership(tx, group.id, userId);
}

/** Leaves a locked group, or withdraws a request to join it. */
export async function leaveGroup(tx, group, userId) {
  if (group.myRole === 'owner') {
    throw conflict(
      'owner_must_hand_over',
      'Hand the group over to another member before you leave.',
    );
  }
  if (!group.myStatus) return;
  await dropMember(tx, group, {userId, status: group.myStatus});
  announceChange(tx, 'group', group.id);
}

/** Events that members host themselves go on, for those who hold a seat or a link. */
export async function deleteGroup(tx, group) {
  const ofGroup = sql`r.group_id = ${group.id}`;
  await deactivateRecurrences(tx, ofGroup);
  await deleteRecurrences(tx, ofGroup);
  await recheckOpenScreens(tx, group.id);
  const members = await tx.many(sql`
    SELECT user_id FROM group_members
    WHERE group_id = ${group.id} AND status <> 'banned' AND role <> 'owner'`);
  await tellFormerMembers(
    tx,
    group,
    members.map(member => member.userId),
    'The owner deleted this group.',
  );
  await tx.run(sql`DELETE FROM groups WHERE id = ${group.id}`);
}
