// What creating and editing an event both require.
import {TIERS} from '@tablemoot/rules/tiers';
import {sql} from '../platform/database.js';
import {invalid, requirePerk} from '../platform/errors.js';

export const requireLimitInTier = (tier, playerLimit) =>
  requirePerk(tier, {
    perk: 'playerLimit',
    amount: playerLimit,
    subject: `A limit above ${TIERS[tier].playerLimit} players`,
  });

export async function requireOwnGroup(db, hostId, groupId) {
  if (!groupId) return;
  // The lock makes a ban wait, so that it finds the event.
  const membership = await db.one(sql`
    SELECT role FROM group_members
    WHERE group_id = ${groupId} AND user_id = ${hostId} AND status = 'active' FOR SHARE`);
  if (!membership)
    throw invalid({groupId: 'Choose a group that you belong to.'});
}

export function requireFutureStart({startsAt}) {
  if (startsAt <= new Date())
    throw invalid({localStart: 'That start time has already passed.'});
}

/** Refuses `field` unless each id that it holds is a game we have stored. */
export async function requireKnownGames(db, field, gameIds) {
  const ids = [...new Set(gameIds.filter(Boolean))];
  if (ids.length === 0) return;
  const {count} = await db.one(
    sql`SELECT count(*) FROM games WHERE id = ANY(${ids})`,
  );
  if (count < ids.length)
    throw invalid({[field]: 'Choose games from the search or a collection.'});
}
