import {notify} from '../notifications/notify.js';
import {sql} from '../platform/database.js';
import {nameOf} from '../users/people.js';

export const tell = (tx, group, userIds, body, options) =>
  notify(tx, userIds, {
    kind: 'group',
    title: group.name,
    body,
    target: {type: 'group', id: group.id},
    ...options,
  });

/** For people who can no longer open the group: a tap leads to their list. */
export const tellFormerMembers = (tx, group, userIds, body) =>
  tell(tx, group, userIds, body, {target: {type: 'group'}});

export async function tellAdmins(tx, group, user, deed) {
  const admins = await tx.many(sql`
    SELECT user_id FROM group_members
    WHERE group_id = ${group.id} AND status = 'active' AND role_order < 2`);
  await tell(
    tx,
    group,
    admins.map(admin => admin.userId),
    `${nameOf(user)} ${deed}.`,
    // Asking and withdrawing over and over leaves one notice, not a flood.
    {actorId: user.id, foldKey: `group:${group.id}:${user.id}`},
  );
}
