import {bestTier} from '@tablemoot/rules/tiers';
import {sql} from '../platform/database.js';
import {lockAccount} from '../users/accounts.js';

/** Sets users.tier, which every limit reads, to the best that the user now holds. */
export async function settleTier(tx, userId) {
  const account = await lockAccount(tx, userId);
  const held = await tx.many(sql`
    SELECT tier FROM purchases WHERE user_id = ${userId} AND expires_at > now()
    UNION SELECT tier FROM tier_grants WHERE user_id = ${userId}`);
  const tier = bestTier(held.map(row => row.tier));
  await tx.run(sql`UPDATE users SET tier = ${tier} WHERE id = ${userId}`);
  return {...account, tier};
}

/** The operator's gift: a floor that no lapsing purchase lowers. */
export async function grantTier(tx, userId, tier) {
  await tx.run(sql`
    INSERT INTO tier_grants (user_id, tier) VALUES (${userId}, ${tier})
    ON CONFLICT (user_id) DO UPDATE SET tier = excluded.tier`);
  return settleTier(tx, userId);
}
