import {sql} from '../platform/database.js';
import {cancelEvent} from './cancel.js';
import {idsOfMyEvents} from './lists.js';
import {releaseSeats} from './seats.js';

/** Finished events keep their counts. Deleting the user's row takes the name off them. */
export async function eraseUser(tx, user) {
  // Joined events are locked along with hosted ones, in one order, so that two
  // people who are at each other's events can leave at the same moment.
  const unfinished = await tx.many(sql`
    SELECT id, host_id FROM events WHERE status = 'scheduled' AND id IN (${idsOfMyEvents(user.id)})
    ORDER BY id FOR NO KEY UPDATE`);
  // Free text goes too: it is where a host writes a door code or a phone number.
  await tx.run(sql`
    WITH homes AS (
      UPDATE locations l SET label = NULL, address = NULL, lat = e.lat, lon = e.lon
      FROM events e WHERE e.host_id = ${user.id} AND l.id = e.location_id AND l.kind = 'home'
    )
    UPDATE events SET notes = NULL, rules_text = NULL, cancel_reason = NULL
    WHERE host_id = ${user.id}`);
  for (const {id} of unfinished.filter(event => event.hostId === user.id))
    await cancelEvent(tx, id, {reason: 'The host deleted their account.'});
  await releaseSeats(tx, user.id);
  await tx.run(sql`
    DELETE FROM registrations WHERE user_id = ${user.id} AND status IN ('left', 'removed')`);
}
