import {releaseSeatsWithHost} from '../events/release.js';
import {sql} from '../platform/database.js';
import {conflict, invalid} from '../platform/errors.js';
import {findPlayer} from '../users/players.js';
import {person} from '../users/people.js';

const MAX_BLOCKS = 1000;

export async function listBlocked(db, userId) {
  const rows = await db.many(sql`
    SELECT ${person('u')} AS player FROM blocks b JOIN users u ON u.id = b.blocked_id
    WHERE b.blocker_id = ${userId} ORDER BY b.created_at DESC`);
  return rows.map(row => row.player);
}

export async function blockPlayer(tx, userId, playerId) {
  const player = await findPlayer(tx, playerId, userId);
  if (player.id === userId) throw invalid({id: 'You cannot block yourself.'});
  if (player.blocked) return;
  const {count} = await tx.one(
    sql`SELECT count(*) FROM blocks WHERE blocker_id = ${userId}`,
  );
  if (count >= MAX_BLOCKS)
    throw conflict(
      'limit_reached',
      `You can block at most ${MAX_BLOCKS} players.`,
    );

  await tx.run(sql`
    INSERT INTO blocks (blocker_id, blocked_id) VALUES (${userId}, ${player.id})
    ON CONFLICT DO NOTHING`);
  await releaseSeatsWithHost(tx, player.id, userId);
}

export const unblockPlayer = (db, userId, playerId) =>
  db.run(sql`
    DELETE FROM blocks WHERE blocker_id = ${userId} AND blocked_id = ${playerId}`);
