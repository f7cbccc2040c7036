import {sql} from '../platform/database.js';
import {cancelEvent} from './cancel.js';
import {releaseSeats} from './seats.js';

/** Finished events keep their counts. Deleting the user's row takes the name off them. */
export async function eraseUser(tx, user) {
  const unfinished = await tx.many(sql`
    SELECT id FROM events WHERE host_id = ${user.id} AND status = 'scheduled' ORDER BY id`);
  // Free text goes too: it is where a host writes a door code or a phone number.
  await tx.run(sql`
    WITH homes AS (
      UPDATE locations l SET label = NULL, address = NULL, lat = e.lat, lon = e.lon
      FROM events e WHERE e.host_id = ${user.id} AND l.id = e.location_id AND l.kind = 'home'
    )
    UPDATE events SET notes = NULL, rules_text = NULL, cancel_reason = NULL
    WHERE host_id = ${user.id}`);
  for (const {id} of unfinished)
    await cancelEvent(tx, id, {reason: 'The host deleted their account.'});
  await releaseSeats(tx, user.id);
  await tx.run(sql`
    DELETE FROM registrations WHERE user_id = ${user.id} AND status IN ('left', 'removed')`);
}
