import {storeMessage} from '../../server/src/chat/send.js';
import {sql} from '../../server/src/platform/database.js';
import {dayFromNow} from '../samples.mjs';

const PLAN_TITLE = 'Two-table night';
const GAME_IDS = [266192, 230802, 13];
const ANSWERS_BY_DATE = [
  ['yes', 'maybe', 'no'],
  ['yes', 'yes', 'maybe'],
  ['maybe', 'no', 'yes'],
];

const TALK = {
  group: [
    'Great night last week. I still think that last trade was a robbery.',
    'It was a fair price for sheep.',
    'Basil opened a plan for the next one. Vote when you get a minute!',
  ],
  planning: [
    'We have enough people for two tables this time.',
    'I can teach Wingspan if anyone is new to it.',
  ],
};

// Messages travel over sockets, so these go straight to the code behind them.
async function talk(db, speakers, kind, refId) {
  const room = await speakers[0].get(
    `/api/chat-rooms?kind=${kind}&refId=${refId}`,
  );
  if (room.lastPosition > 0) return;
  for (const [turn, body] of TALK[kind].entries()) {
    const {id} = speakers[turn % speakers.length];
    await storeMessage(db, id, {roomId: room.id, body});
  }
}

async function addPlan(db, groupId, members) {
  const [creator] = members;
  const plans = `/api/groups/${groupId}/plans`;
  if ((await creator.get(plans)).items.length > 0) return;

  const plan = await creator.post(plans, {
    title: PLAN_TITLE,
    tableCount: 2,
    dates: [9, 11, 16].map(days => `${dayFromNow(days)}T19:00`),
  });
  const path = `/api/plans/${plan.id}`;
  for (const [i, date] of plan.dates.entries()) {
    for (const [j, member] of members.entries()) {
      const value = ANSWERS_BY_DATE[i][j % ANSWERS_BY_DATE[i].length];
      await member.put(`${path}/dates/${date.id}/vote`, {value});
    }
  }
  await talk(db, members, 'planning', plan.id);

  // Only games that are stored already, so that seeding needs no provider.
  const games = await db.many(
    sql`SELECT id FROM games WHERE id = ANY(${GAME_IDS}) ORDER BY id DESC`,
  );
  for (const [i, game] of games.entries()) {
    await members[i % members.length].put(`${path}/games/${game.id}`);
    for (const member of members.slice(i))
      await member.put(`${path}/games/${game.id}/approval`);
  }
}

export async function seedChat({db, people}) {
  const owner = people.basic;
  const group = await db.one(sql`
    SELECT id, ARRAY(SELECT user_id FROM group_members
      WHERE group_id = id AND status = 'active' AND user_id <> owner_id) AS member_ids
    FROM groups WHERE owner_id = ${owner.id} ORDER BY created_at LIMIT 1`);
  if (!group) return;

  const members = [
    owner,
    ...Object.values(people).filter(({id}) => group.memberIds.includes(id)),
  ];
  await addPlan(db, group.id, members);
  await talk(
    db,
    members.filter(member => member.tier !== 'free'),
    'group',
    group.id,
  );
}
