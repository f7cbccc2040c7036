import {BADGE_CATEGORIES, BADGE_TIERS} from '@tablemoot/rules/badges';
import {notify} from '../notifications/notify.js';
import {sql} from '../platform/database.js';

/**
 * Counts qualifying actions, each `{userId, ref}`, and awards what they earn.
 * `ref` names the thing done (an event, a game), and the same one counts once.
 */
export async function recordActions(tx, category, actions) {
  if (actions.length === 0) return;
  const earned = await tx.many(sql`
    WITH counted AS (
      INSERT INTO badge_actions (user_id, category, ref)
      SELECT user_id, ${category}, ref FROM unnest(
        ${actions.map(action => action.userId)}::uuid[],
        ${actions.map(action => String(action.ref))}::text[]) action (user_id, ref)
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

  for (const {userId, tier} of earned) {
    await notify(tx, [userId], {
      kind: 'badge',
      title: 'You earned a badge',
      body: `${BADGE_CATEGORIES[category].label}: ${BADGE_TIERS[tier].label}`,
      target: {type: 'badges'},
    });
  }
}
