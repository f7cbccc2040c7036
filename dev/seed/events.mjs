import {sql} from '../../server/src/platform/database.js';
import {dayFromNow, sampleEvent} from '../samples.mjs';
import {SEED_EVENTS} from './eventList.mjs';

export async function seedEvents({db, people}) {
  for (const {host, players, when, ...fields} of SEED_EVENTS) {
    const isUpcoming = await db.one(sql`
      SELECT id FROM events
      WHERE host_id = ${people[host].id} AND title = ${fields.title} AND ends_at > now()`);
    if (isUpcoming) continue;

    const [days, start, end] = when;
    const event = await people[host].post(
      '/api/events',
      sampleEvent({
        ...fields,
        localStart: `${dayFromNow(days)}T${start}`,
        localEnd: `${dayFromNow(days)}T${end}`,
      }),
    );
    for (const player of players) {
      await people[player].put(`/api/events/${event.id}/registration`, {
        invite: event.inviteCode,
      });
    }
  }
}
