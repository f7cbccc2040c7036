import {MOST_SUGGESTIONS} from '@tablemoot/rules/planning';
import {sendCollection} from '../collection/list.js';
import {requireKnownGames} from '../events/checks.js';
import {sql} from '../platform/database.js';
import {conflict, forbidden, notFound} from '../platform/errors.js';
import {requireCreator} from './access.js';

async function findSuggestion(tx, plan, gameId) {
  const suggestion = await tx.one(sql`
    SELECT id, suggested_by, table_index FROM game_suggestions
    WHERE session_id = ${plan.id} AND game_id = ${gameId}`);
  if (!suggestion) throw notFound('suggestion');
  return suggestion;
}

export async function suggestGame(tx, plan, {gameId, userId}) {
  await requireKnownGames(tx, 'gameId', [gameId]);
  await tx.run(sql`
    INSERT INTO game_suggestions (session_id, game_id, suggested_by)
    VALUES (${plan.id}, ${gameId}, ${userId}) ON CONFLICT DO NOTHING`);
  const {count} = await tx.one(
    sql`SELECT count(*) FROM game_suggestions WHERE session_id = ${plan.id}`,
  );
  if (count > MOST_SUGGESTIONS)
    throw conflict(
      'limit_reached',
      `A plan can have at most ${MOST_SUGGESTIONS} games.`,
    );
}

/** The creator removes any game; a member, their own until it has a table. */
export async function removeGame(tx, plan, {gameId, userId}) {
  const {id, suggestedBy, tableIndex} = await findSuggestion(tx, plan, gameId);
  if (suggestedBy !== userId || tableIndex !== null) requireCreator(plan);
  await tx.run(sql`DELETE FROM game_suggestions WHERE id = ${id}`);
}

export async function approveGame(tx, plan, {gameId, userId, approves}) {
  const {id} = await findSuggestion(tx, plan, gameId);
  await tx.run(
    approves
      ? sql`
        INSERT INTO game_votes (suggestion_id, user_id) VALUES (${id}, ${userId})
        ON CONFLICT DO NOTHING`
      : sql`DELETE FROM game_votes WHERE suggestion_id = ${id} AND user_id = ${userId}`,
  );
}

/** Each table runs a different game, so one that had a table moves. No game clears it. */
export async function assignTable(tx, plan, {index, gameId}) {
  if (index >= plan.tableCount) throw notFound('table');
  await tx.run(sql`
    UPDATE game_suggestions SET table_index = NULL
    WHERE session_id = ${plan.id} AND table_index = ${index}`);
  if (!gameId) return;
  const {id} = await findSuggestion(tx, plan, gameId);
  await tx.run(
    sql`UPDATE game_suggestions SET table_index = ${index} WHERE id = ${id}`,
  );
}

export async function shareHostCollection(tx, plan, isShared) {
  if (!plan.isHost)
    throw forbidden('Only the host can share their collection.');
  await tx.run(sql`
    UPDATE planning_sessions SET collection_shared_by = ${isShared ? plan.host.id : null}
    WHERE id = ${plan.id}`);
}

export function sendHostCollection(reply, db, plan) {
  if (plan.hostCollection === 'private' && !plan.isHost)
    throw forbidden(
      'The host has not shared their collection.',
      'collection_private',
    );
  return sendCollection(reply, db, plan.host.id);
}
