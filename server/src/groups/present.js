import {isAdmin} from '@tablemoot/rules/groups';
import {raw, sql} from '../platform/database.js';
import {person} from '../users/people.js';
import {findVisibleGroup} from './membership.js';

const countWith = status =>
  raw(`(SELECT count(*) FROM group_members
    WHERE group_id = g.id AND status = '${status}')`);

export const CARD_COLUMNS = sql`, ${countWith('active')} AS member_count`;

const DETAIL_COLUMNS = sql`${CARD_COLUMNS}, ${countWith('pending')} AS request_count,
  (SELECT ${person('u')} FROM users u WHERE u.id = g.owner_id) AS owner`;

export const presentGroupCard = group => ({
  id: group.id,
  name: group.name,
  description: group.description,
  joinPolicy: group.joinPolicy,
  ownerId: group.ownerId,
  memberCount: group.memberCount,
  myStatus: group.myStatus,
  myRole: group.myRole,
});

export const presentInvite = ({publicUrl}, inviteCode) => ({
  inviteCode,
  inviteUrl: `${publicUrl}/g/${inviteCode}`,
});

/** A group in full, as this user may see it. */
export async function readGroup({db, settings}, groupId, userId) {
  const group = await findVisibleGroup(db, groupId, userId, DETAIL_COLUMNS);
  return {
    ...presentGroupCard(group),
    owner: group.owner,
    createdAt: group.createdAt,
    ...(isAdmin(group.myRole) && {
      ...presentInvite(settings, group.inviteCode),
      requestCount: group.requestCount,
    }),
  };
}
