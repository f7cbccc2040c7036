import {listBadges} from '../badges/list.js';
import {sql} from '../platform/database.js';
import {notFound} from '../platform/errors.js';
import {person} from './people.js';

/** A user as anyone signed in may see them. */
export async function findPlayer(db, playerId, viewerId) {
  const row = await db.one(sql`
    SELECT ${person('u')} AS player, u.collection_public,
      EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = u.id) AS blocked
    FROM users u WHERE u.id = ${playerId}`);
  if (!row) throw notFound('player');
  const {player, ...rest} = row;
  return {...player, ...rest};
}

export async function readPlayer(db, playerId, viewerId) {
  const player = await findPlayer(db, playerId, viewerId);
  const badges = (await listBadges(db, playerId))
    .filter(badge => badge.tier)
    .map(({category, tier}) => ({category, tier}));
  return {...player, badges};
}
