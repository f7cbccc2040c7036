import {countOf} from '@tablemoot/rules/text';
import {tierAllows} from '@tablemoot/rules/tiers';
import {sql} from '../platform/database.js';
import {conflict, requirePerk} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {deleteRecurrences} from '../recurrence/records.js';
import {lockAccount} from '../users/accounts.js';
import {nameOf} from '../users/people.js';
import {deleteGroup} from './leaving.js';
import {tell} from './notices.js';

async function countOwnedGroups(tx, userId) {
  const {count} = await tx.one(
    sql`SELECT count(*) FROM groups WHERE owner_id = ${userId}`,
  );
  return count;
}

/** Refuses unless the locked account's plan has room for one more group. */
export async function requireRoomForGroup(tx, account) {
  const owned = await countOwnedGroups(tx, account.id);
  requirePerk(account.tier, {
    perk: 'groups',
    amount: owned + 1,
    subject: `Owning more than ${countOf(owned, 'group')}`,
  });
}

async function passOn(tx, group, heirId) {
  await tx.run(sql`
    WITH roles AS (
      UPDATE group_members SET role = CASE user_id WHEN ${heirId} THEN 'owner' ELSE 'admin' END
      WHERE group_id = ${group.id} AND user_id IN (${heirId}, ${group.ownerId})
    )
    UPDATE groups SET owner_id = ${heirId} WHERE id = ${group.id}`);
  await tell(tx, group, [heirId], 'You now own this group.');
}

export async function handOver(tx, group, {userId}) {
  const heir = await lockAccount(tx, userId);
  // Not an upgrade prompt: the plan that is full is not the asker's.
  if (
    !tierAllows(heir.tier, 'groups', (await countOwnedGroups(tx, userId)) + 1)
  ) {
    throw conflict(
      'limit_reached',
      `${nameOf(heir)} already owns as many groups as their plan allows.`,
    );
  }
  await passOn(tx, group, userId);
}

// An heir's quota is not asked here: deleting an account cannot be refused.
async function bequeath(tx, group) {
  const heir = await tx.one(sql`
    SELECT user_id FROM group_members
    WHERE group_id = ${group.id} AND status = 'active' AND role <> 'owner'
    ORDER BY role_order, joined_at, user_id LIMIT 1`);
  await (heir ? passOn(tx, group, heir.userId) : deleteGroup(tx, group));
}

export async function eraseUser(tx, user) {
  // All their groups are locked, so that none passes to them in the meantime.
  const groups = await tx.many(sql`
    SELECT id, name, owner_id FROM groups
    WHERE id IN (SELECT group_id FROM group_members WHERE user_id = ${user.id})
    ORDER BY id FOR NO KEY UPDATE`);
  // The nights already made are cancelled with the other events that they host.
  await deleteRecurrences(tx, sql`r.host_id = ${user.id}`);
  for (const group of groups) {
    if (group.ownerId === user.id) await bequeath(tx, group);
    announceChange(tx, 'group', group.id);
  }
}
