import {foldText} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {cancelEvent} from './cancel.js';
import {idsOfMyEvents} from './lists.js';
import {eraseNotices} from './notices.js';
import {releaseAllSeats} from './release.js';
import {PLAIN_TITLE} from './wording.js';

// Folding leaves nothing that a pattern would misread, and makes "Ada's" into "adas".
const mentions = (title, phrase) =>
  new RegExp(`(?<![a-z])${phrase}s?(?![a-z])`).test(foldText(title));

const givesHostAway = ({title, label, address}, {displayName}) =>
  [...foldText(displayName ?? '').split(' '), label, address?.split(',')[0]]
    .map(phrase => foldText(phrase ?? ''))
    .some(phrase => phrase && mentions(title, phrase));

/** Players must be able to tell which of their coming events is off. */
async function idsKeepingTitle(tx, host) {
  const coming = await tx.many(sql`
    SELECT e.id, e.title, l.label, l.address
    FROM events e LEFT JOIN locations l ON l.id = e.location_id AND l.kind = 'home'
    WHERE e.host_id = ${host.id} AND e.ends_at > now()`);
  return coming.filter(event => !givesHostAway(event, host)).map(({id}) => id);
}

/** Whatever a host typed can hold their name, a door code or a phone number. */
async function eraseHostsWords(tx, host) {
  const hosted = sql`SELECT id FROM events WHERE host_id = ${host.id}`;
  const events = await tx.many(sql`
    WITH places AS (
      UPDATE locations l SET label = NULL, lat = e.lat, lon = e.lon,
        address = CASE WHEN l.kind = 'venue' THEN l.address END
      FROM events e WHERE e.host_id = ${host.id} AND l.id = e.location_id
    ), items AS (
      DELETE FROM bring_items WHERE event_id IN (${hosted})
    ), walk_ins AS (
      UPDATE registrations SET name = NULL WHERE event_id IN (${hosted}) AND name IS NOT NULL
    )
    UPDATE events SET notes = NULL, rules_text = NULL, format = NULL, cancel_reason = NULL,
      title = CASE WHEN id = ANY(${await idsKeepingTitle(tx, host)}) THEN title ELSE ${PLAIN_TITLE} END
    WHERE host_id = ${host.id} RETURNING id`);
  await eraseNotices(
    tx,
    events.map(({id}) => id),
  );
}

/** Finished events keep their counts. Deleting the user's row takes the name off them. */
export async function eraseUser(tx, user) {
  // Joined events are locked along with hosted ones, in one order, so that two
  // people who are at each other's events can leave at the same moment.
  const unfinished = await tx.many(sql`
    SELECT id, host_id FROM events
    WHERE status = 'scheduled' AND id IN (${idsOfMyEvents(user.id)})
    ORDER BY id FOR NO KEY UPDATE`);

  await eraseHostsWords(tx, user);
  for (const {id} of unfinished.filter(event => event.hostId === user.id))
    await cancelEvent(tx, id, {reason: 'The host deleted their account.'});
  await releaseAllSeats(tx, user.id);
  await tx.run(sql`
    DELETE FROM registrations WHERE user_id = ${user.id} AND status IN ('left', 'removed')`);
}
