import {countOf} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {requirePerk} from '../platform/errors.js';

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
