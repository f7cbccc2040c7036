import {
  BADGE_CATEGORIES,
  BADGE_TIERS,
  TOP_THRESHOLD,
} from '@tablemoot/rules/badges';
import {notify} from '../notifications/notify.js';
import {sql} from '../platform/database.js';

// An import can pass several tiers at once, which is one piece of news.
async function tellOfBest(tx, category, earned) {
  const told = new Set();
  for (const [tier, {label}] of Object.entries(BADGE_TIERS).reverse()) {
    const userIds = earned
      .filter(badge => badge.tier === tier && !told.has(badge.userId))
      .map(badge => badge.userId);
    userIds.forEach(userId => told.add(userId));
    await notify(tx, userIds, {
      kind: 'badge',
      title: 'You earned a badge',
      body: `${BADGE_CATEGORIES[category].label}: ${label}`,
      target: {type: 'badges'},
    });
  }
}

/**
 * Counts qualifying actions, each `{userId, ref}`, and awards what they earn.
 * `ref` names the thing done (an event, a game), and the same one counts once.
 * Counting stops at the top tier, which keeps a user's rows bounded.
 */
export async function recordActions(tx, category, actions) {
  if (actions.length === 0) return;
  const earned = await tx.many(sql`
    WITH counted AS (
      INSERT INTO badge_actions (user_id, category, ref)
      SELECT user_id, ${category}, ref FROM unnest(
        ${actions.map(action => action.userId)}::uuid[],
        ${actions.map(action => String(action.ref))}::text[]) action (user_id, ref)
      WHERE NOT EXISTS (
        SELECT FROM badge_progress p
        WHERE p.user_id = action.user_id AND p.category = ${category} AND p.count >= ${TOP_THRESHOLD})
      ORDER BY user_id, ref
      ON CONFLICT DO NOTHING RETURNING user_id, category
    ), progress AS (
      INSERT INTO badge_progress (user_id, category, count)
      SELECT user_id, category, count(*) FROM counted GROUP BY 1, 2 ORDER BY 1
      ON CONFLICT (user_id, category) DO UPDATE SET count = badge_progress.count + excluded.count
      RETURNING user_id, category, count
    )
    INSERT INTO badges (user_id, category, tier)
    SELECT user_id, category, tier FROM progress JOIN unnest(
      ${Object.keys(BADGE_TIERS)}::text[],
      ${Object.values(BADGE_TIERS).map(tier => tier.threshold)}::int[]
    ) step (tier, threshold) ON count >= threshold
    ON CONFLICT DO NOTHING RETURNING user_id, tier`);

  await tellOfBest(tx, category, earned);
}
