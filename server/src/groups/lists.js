import {foldText} from '@tablemoot/rules/text';
import {empty, sql} from '../platform/database.js';
import {ROWS_A_PAGE, singlePage, toPage} from '../platform/paging.js';
import {person} from '../users/people.js';
import {selectGroups} from './membership.js';
import {CARD_COLUMNS, presentGroupCard} from './present.js';

export const GROUP_CURSOR = ['text', 'id'];
export const MEMBER_CURSOR = ['integer', 'instant', 'id'];

async function pageOfGroups(db, userId, condition, cursor) {
  const rows = await db.many(sql`
    ${selectGroups(userId, CARD_COLUMNS)}
    WHERE ${condition}
      ${cursor ? sql`AND (g.sort_name, g.id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY g.sort_name, g.id LIMIT ${ROWS_A_PAGE}`);
  return toPage(rows, {
    cursorOf: group => [group.sortName, group.id],
    present: presentGroupCard,
  });
}

export const listMyGroups = (db, userId, cursor) =>
  pageOfGroups(db, userId, sql`mine.status IN ('active', 'pending')`, cursor);

function holdsEveryWord(words) {
  const patterns = words
    .split(' ')
    .sort((a, b) => b.length - a.length)
    .map(word => `%${word}%`);
  // LIKE ALL cannot use the trigram index, so the longest word also goes alone.
  return sql`AND g.search_text LIKE ${patterns[0]} AND g.search_text LIKE ALL(${patterns})`;
}

/** Open and request groups that hold every typed word, or all of them. */
export function searchGroups(db, userId, typed, cursor) {
  // Folding drops punctuation, and LIKE's wildcards with it.
  const words = foldText(typed ?? '');
  if (typed && !words) return singlePage([]);
  const condition = sql`g.join_policy <> 'invite' AND mine.status IS DISTINCT FROM 'banned'
    ${words ? holdsEveryWord(words) : empty}`;
  return pageOfGroups(db, userId, condition, cursor);
}

/** The owner, then admins, then members, each longest-serving first. */
export async function listMembers(db, groupId, status, cursor) {
  const after = cursor
    ? sql`AND (m.role_order, m.joined_at, m.user_id) > (${cursor[0]}::bigint, ${cursor[1]}, ${cursor[2]})`
    : empty;
  const rows = await db.many(sql`
    SELECT ${person('u')} AS person, m.role, m.role_order, m.joined_at
    FROM group_members m JOIN users u ON u.id = m.user_id
    WHERE m.group_id = ${groupId} AND m.status = ${status} ${after}
    ORDER BY m.role_order, m.joined_at, m.user_id LIMIT ${ROWS_A_PAGE}`);
  return toPage(rows, {
    cursorOf: row => [row.roleOrder, row.joinedAt, row.person.id],
    present: row => ({
      ...row.person,
      role: row.role,
      status,
      joinedAt: row.joinedAt,
    }),
  });
}
