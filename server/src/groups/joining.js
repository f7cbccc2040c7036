import {recordActions} from '../badges/recordActions.js';
import {sql} from '../platform/database.js';
import {forbidden, Refusal} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {tidyInviteCode} from '../platform/secrets.js';
import {lockAnyGroup, requireVisible, selectGroups} from './membership.js';
import {tell, tellAdmins} from './notices.js';
import {CARD_COLUMNS} from './present.js';

const countTowardsBadges = (tx, group, userIds) =>
  recordActions(
    tx,
    'community',
    userIds.flatMap(userId => [
      {userId, ref: `group:${group.id}`},
      {userId: group.ownerId, ref: `member:${userId}`},
    ]),
  );

/** Lets in the one person who asked or, given nobody, everyone who did. */
export async function approveRequests(tx, group, userId = null) {
  const approved = await tx.many(sql`
    UPDATE group_members SET status = 'active', joined_at = now()
    WHERE group_id = ${group.id} AND status = 'pending' AND user_id = coalesce(${userId}, user_id)
    RETURNING user_id`);
  const userIds = approved.map(member => member.userId);
  await tell(tx, group, userIds, 'Your request to join was approved.');
  await countTowardsBadges(tx, group, userIds);
}

async function join(tx, group, user, {needsApproval}) {
  if (group.myStatus === 'banned')
    throw forbidden('You have been banned from this group.', 'banned');
  const mustWait = needsApproval && !group.myRole;
  const status = mustWait ? 'pending' : 'active';

  if (status !== group.myStatus) {
    await tx.run(sql`
      INSERT INTO group_members (group_id, user_id, status)
      VALUES (${group.id}, ${user.id}, ${status})
      ON CONFLICT (group_id, user_id) DO UPDATE SET status = excluded.status, joined_at = now()`);
    await tellAdmins(tx, group, user, mustWait ? 'asked to join' : 'joined');
    if (!mustWait) await countTowardsBadges(tx, group, [user.id]);
    announceChange(tx, 'group', group.id);
  }
  return {
    groupId: group.id,
    userId: user.id,
    role: group.myRole ?? 'member',
    status,
  };
}

/** Joins, or asks to join, a group found by search. A repeat changes nothing. */
export async function joinGroup(tx, groupId, user) {
  const group = await lockAnyGroup(tx, groupId, user.id);
  if (!group?.myStatus) requireVisible(group);
  // Someone still waiting when a group turns invite-only gets this far too.
  return join(tx, group, user, {needsApproval: group.joinPolicy !== 'open'});
}

/** The group that a code, or a pasted link, invites to. */
export function findGroupByInvite(db, typed) {
  const code = tidyInviteCode(typed.match(/\/g\/([\w-]+)/i)?.[1] ?? typed);
  return db.one(
    sql`${selectGroups(null, CARD_COLUMNS)} WHERE g.invite_code = ${code}`,
  );
}

export async function joinByInvite(tx, typed, user) {
  const invited = await findGroupByInvite(tx, typed);
  const group = invited && (await lockAnyGroup(tx, invited.id, user.id));
  // The link may have been replaced while this request waited for the lock.
  if (!group || group.inviteCode !== invited.inviteCode) {
    throw new Refusal(
      404,
      'not_found',
      'That invite does not work. Ask someone who runs the group for a new link.',
    );
  }
  return join(tx, group, user, {needsApproval: group.joinPolicy === 'request'});
}
