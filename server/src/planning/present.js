import {rankDates, rankGames} from '@tablemoot/rules/planning';
import {gameJson} from '../games/present.js';
import {empty, raw, sql} from '../platform/database.js';
import {readCursor, toPage} from '../platform/paging.js';
import {person} from '../users/people.js';
import {findPlan, mayCancel} from './access.js';
import {hasPassed} from './dates.js';

const PAGE_SIZE = 5;
const VOTERS_NAMED = 5;

/** SQL that keeps only the votes of those who are still in the plan's group. */
export const byMembers = plan => sql`user_id IN (
  SELECT user_id FROM group_members WHERE group_id = ${plan.group.id} AND status = 'active')`;

export async function readDates(db, plan, userId) {
  const dates = await db.many(sql`
    SELECT o.id, o.local_start,
      json_build_object(
        'yes', count(*) FILTER (WHERE value = 'yes'),
        'maybe', count(*) FILTER (WHERE value = 'maybe'),
        'no', count(*) FILTER (WHERE value = 'no')) AS votes,
      min(value) FILTER (WHERE user_id = ${userId}) AS my_vote,
      coalesce(to_json((array_agg(${person('u')} ORDER BY u.display_name)
        FILTER (WHERE value = 'yes'))[1:${VOTERS_NAMED}]), '[]') AS yes_voters
    FROM date_options o
    LEFT JOIN date_votes ON option_id = o.id AND ${byMembers(plan)}
    LEFT JOIN users u ON u.id = user_id
    WHERE o.session_id = ${plan.id} GROUP BY o.id`);
  return rankDates(
    dates.map(date => ({...date, hasPassed: hasPassed(date.localStart)})),
  );
}

export async function readGamesAndTables(db, plan, userId) {
  const games = await db.many(sql`
    SELECT s.position, s.table_index, ${gameJson('g')} AS game,
      ${person('u')} AS suggested_by, approvals, approved_by_me
    FROM game_suggestions s
    JOIN games g ON g.id = s.game_id
    LEFT JOIN users u ON u.id = s.suggested_by,
    LATERAL (
      SELECT count(*) AS approvals, coalesce(bool_or(user_id = ${userId}), false) AS approved_by_me
      FROM game_votes WHERE suggestion_id = s.id AND ${byMembers(plan)}) tally
    WHERE s.session_id = ${plan.id}`);
  const tables = Array.from({length: plan.tableCount}, (_, index) => ({
    index,
    game: games.find(({tableIndex}) => tableIndex === index)?.game ?? null,
  }));
  return {games: rankGames(games), tables};
}

// Members may see the place of every event of their group.
const GROUP_FACTS = raw(`,
  (SELECT count(*) FROM group_members WHERE group_id = g.id AND status = 'active') AS member_count,
  (SELECT to_jsonb(l) - 'id' FROM events e JOIN locations l ON l.id = e.location_id
    WHERE e.group_id = g.id AND (e.host_id = host.id OR l.kind = 'venue')
    ORDER BY e.starts_at DESC LIMIT 1) AS usual_location`);

export async function readPlan(db, planId, userId) {
  const {myRole, ...plan} = await findPlan(db, planId, userId, GROUP_FACTS);
  const [dates, gamesAndTables] = await Promise.all([
    readDates(db, plan, userId),
    readGamesAndTables(db, plan, userId),
  ]);
  const canCancel = plan.status === 'open' && mayCancel({...plan, myRole});
  return {...plan, canCancel, dates, ...gamesAndTables};
}

/** Open plans first, and the newest first within each. */
export async function listPlans(db, groupId, query) {
  const cursor = readCursor(query, ['text', 'instant', 'id']);
  const afterCursor = cursor
    ? sql`AND (p.status = 'open', p.created_at, p.id)
        < (${cursor[0] === 'open'}, ${cursor[1]}, ${cursor[2]})`
    : empty;
  const rows = await db.many(sql`
    SELECT p.id, p.title, p.status, p.event_id, p.created_at, chosen.local_start AS final_start,
      (SELECT count(*) FROM date_options WHERE session_id = p.id) AS date_count,
      (SELECT count(*) FROM game_suggestions WHERE session_id = p.id) AS game_count
    FROM planning_sessions p LEFT JOIN date_options chosen ON chosen.id = p.final_date_option_id
    WHERE p.group_id = ${groupId} ${afterCursor}
    ORDER BY p.status = 'open' DESC, p.created_at DESC, p.id DESC LIMIT ${raw(String(PAGE_SIZE + 1))}`);
  return toPage(rows, {
    cursorOf: plan => [plan.status, plan.createdAt, plan.id],
    size: PAGE_SIZE,
  });
}
