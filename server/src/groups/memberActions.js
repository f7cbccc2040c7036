import {
  actionApplies,
  mayTakeAction,
  MEMBER_ACTIONS,
} from '@tablemoot/rules/groups';
import {sql} from '../platform/database.js';
import {conflict, forbidden, notFound} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {approveRequests} from './joining.js';
import {banMember, dropMember} from './leaving.js';
import {lockGroupAsAdmin} from './membership.js';
import {tell, tellFormerMembers} from './notices.js';
import {handOver} from './ownership.js';

const FAREWELLS = {
  pending: 'Your request to join was declined.',
  active: 'An admin removed you from this group.',
};

const setRole =
  (role, news) =>
  async (tx, group, {userId}) => {
    await tx.run(sql`
    UPDATE group_members SET role = ${role} WHERE group_id = ${group.id} AND user_id = ${userId}`);
    await tell(tx, group, [userId], news);
  };

const withFarewell = end => async (tx, group, member, adminId) => {
  await end(tx, group, member, adminId);
  await tellFormerMembers(tx, group, [member.userId], FAREWELLS[member.status]);
};

const EFFECTS = {
  approve: (tx, group, {userId}) => approveRequests(tx, group, userId),
  decline: withFarewell(dropMember),
  promote: setRole('admin', 'You are now an admin.'),
  demote: setRole('member', 'You are no longer an admin.'),
  'hand-over': handOver,
  remove: withFarewell(dropMember),
  ban: withFarewell(banMember),
  unban: dropMember,
};

export async function actOnMember(tx, adminId, {id: groupId, userId, action}) {
  if (!Object.hasOwn(MEMBER_ACTIONS, action)) throw notFound('route');
  // Accounts are always locked before groups, and a hand-over needs the heir's.
  await tx.run(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
  const group = await lockGroupAsAdmin(tx, groupId, adminId);
  const member = await tx.one(sql`
    SELECT user_id, role, status FROM group_members
    WHERE group_id = ${groupId} AND user_id = ${userId}`);

  if (!member) throw notFound('member');
  if (!mayTakeAction(action, group.myRole, member)) {
    throw forbidden(
      member.role === 'owner'
        ? 'That cannot be done to the owner.'
        : "Only the group's owner can do that.",
    );
  }
  if (!actionApplies(action, member)) {
    throw conflict(
      'member_changed',
      "That no longer applies: this person's place in the group has changed.",
    );
  }
  await EFFECTS[action](tx, group, member, adminId);
  announceChange(tx, 'group', group.id);
}
