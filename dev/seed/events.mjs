import {sql} from '../../server/src/platform/database.js';
import {dayFromNow, sampleEvent} from '../samples.mjs';
import {SEED_EVENTS} from './eventList.mjs';

// Looking a game up stores it. One that BoardGameGeek will not give is left out.
async function storeGames(host, ids = []) {
  const replies = await Promise.all(
    ids.map(id => host.send('GET', `/api/games/${id}`)),
  );
  return ids.filter((_, index) => replies[index].status === 200);
}

async function seedEvent(
  host,
  players,
  {when, tableSize, bringItems = [], ...fields},
) {
  const [days, start, end] = when;
  const event = await host.post(
    '/api/events',
    sampleEvent({
      ...fields,
      gameIds: await storeGames(host, fields.gameIds),
      localStart: `${dayFromNow(days)}T${start}`,
      localEnd: `${dayFromNow(days)}T${end}`,
    }),
  );

  const path = `/api/events/${event.id}`;
  for (const player of players)
    await player.put(`${path}/registration`, {invite: event.inviteCode});
  if (tableSize) await host.post(`${path}/seating`, {tableSize});
  for (const name of bringItems) await host.post(`${path}/bring-items`, {name});
  const [firstItem] = (await host.get(path)).bringItems;
  if (firstItem)
    await players[0].put(`${path}/bring-items/${firstItem.id}/claim`);
}

export async function seedEvents({db, people}) {
  for (const {host, players, ...plan} of SEED_EVENTS) {
    const isUpcoming = await db.one(sql`
      SELECT id FROM events
      WHERE host_id = ${people[host].id} AND title = ${plan.title} AND ends_at > now()`);
    if (!isUpcoming)
      await seedEvent(
        people[host],
        players.map(player => people[player]),
        plan,
      );
  }
}
