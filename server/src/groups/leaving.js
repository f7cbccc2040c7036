import {releaseGroupSeats} from '../events/release.js';
import {sql} from '../platform/database.js';
import {conflict} from '../platform/errors.js';
import {announceChange, recheckAccess} from '../platform/liveRecords.js';
import {deleteRecurrences} from '../recurrence/records.js';
import {deactivateRecurrences} from '../recurrence/upcoming.js';
import {tellFormerMembers} from './notices.js';

/** Undoes what rested on a membership that has ended, however it ended. */
async function windUpMembership(tx, groupId, userId, doerId) {
  await deactivateRecurrences(
    tx,
    sql`r.group_id = ${groupId} AND r.host_id = ${userId}`,
    doerId,
  );
  await releaseGroupSeats(tx, userId, groupId);
  recheckAccess(tx, [userId]);
  // Their own events go with them, or a banned host could still write to the group's page.
  const events = await tx.many(sql`
    UPDATE events SET group_id = NULL, version = version + 1
    WHERE group_id = ${groupId} AND host_id = ${userId} AND status = 'scheduled' RETURNING id`);
  for (const {id} of events) announceChange(tx, 'event', id);
}

/** Ends a membership, a request or a ban in a locked group. */
export async function dropMember(tx, group, {userId, status}, doerId) {
  await tx.run(
    sql`DELETE FROM group_members WHERE group_id = ${group.id} AND user_id = ${userId}`,
  );
  if (status === 'active') await windUpMembership(tx, group.id, userId, doerId);
}

export async function banMember(tx, group, {userId, status}, doerId) {
  await tx.run(sql`
    UPDATE group_members SET status = 'banned', role = 'member'
    WHERE group_id = ${group.id} AND user_id = ${userId}`);
  if (status === 'active') await windUpMembership(tx, group.id, userId, doerId);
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
  await dropMember(tx, group, {userId, status: group.myStatus}, userId);
  announceChange(tx, 'group', group.id);
}

/** Events that members host themselves go on, for those who hold a seat or a link. */
export async function deleteGroup(tx, group) {
  const ofGroup = sql`r.group_id = ${group.id}`;
  await deactivateRecurrences(tx, ofGroup, group.ownerId);
  await deleteRecurrences(tx, ofGroup);
  const members = await tx.many(sql`
    SELECT user_id FROM group_members
    WHERE group_id = ${group.id} AND status <> 'banned' AND role <> 'owner'`);
  const memberIds = members.map(member => member.userId);
  await tellFormerMembers(
    tx,
    group,
    memberIds,
    'The owner deleted this group.',
  );
  await tx.run(sql`DELETE FROM groups WHERE id = ${group.id}`);
  recheckAccess(tx, [group.ownerId, ...memberIds]);
  announceChange(tx, 'group', group.id);
}
