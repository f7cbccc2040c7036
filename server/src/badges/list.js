import {BADGE_CATEGORIES, badgeStanding} from '@tablemoot/rules/badges';
import {sql} from '../platform/database.js';

/** Every category, with the user's progress and when each tier was earned. */
export async function listBadges(db, userId) {
  const rows = await db.many(sql`
    SELECT category, count, tier, earned_at
    FROM badge_progress JOIN badges USING (user_id, category)
    WHERE user_id = ${userId}`);
  return Object.keys(BADGE_CATEGORIES).map(category => {
    const earned = rows.filter(row => row.category === category);
    const count = earned[0]?.count ?? 0;
    return {
      category,
      count,
      ...badgeStanding(count),
      earnedAt: Object.fromEntries(earned.map(row => [row.tier, row.earnedAt])),
    };
  });
}
