// Seats that a player loses through something outside the event.
import {sql} from '../platform/database.js';
import {lockEventsOfPlayer} from './lock.js';
import {tellHostOfDeparture, tellRemoved} from './notices.js';
import {dropParty} from './seats.js';

const IS_UNFINISHED = sql`e.status = 'scheduled'`;
const IS_TO_COME = sql`${IS_UNFINISHED} AND e.starts_at > now()`;

// Also those where the player has no seat yet: they may be taking one right now.
const lockEvents = (tx, condition) =>
  tx.run(
    sql`SELECT FROM events e WHERE ${condition} ORDER BY e.id FOR NO KEY UPDATE`,
  );

async function release(tx, userId, condition) {
  const events = await lockEventsOfPlayer(tx, userId, condition);
  const user = await tx.one(
    sql`SELECT id, display_name FROM users WHERE id = ${userId}`,
  );
  for (const event of events) {
    await dropParty(tx, event, event.myParty);
    await tellHostOfDeparture(tx, event, user);
  }
  return events;
}

export const releaseAllSeats = (tx, userId) =>
  release(tx, userId, IS_UNFINISHED);

/** Releases the future seats that depended on belonging to a group. */
export async function releaseGroupSeats(tx, userId, groupId) {
  const ofGroup = sql`e.group_id = ${groupId} AND ${IS_TO_COME}`;
  await lockEvents(tx, ofGroup);
  await release(
    tx,
    userId,
    sql`${ofGroup} AND e.visibility = 'private' AND mine.via_group AND e.host_id <> mine.user_id`,
  );
}

/** Releases a blocked player's future seats at one host's events, and tells them not to come. */
export async function releaseSeatsWithHost(tx, userId, hostId) {
  const ofHost = sql`e.host_id = ${hostId} AND ${IS_TO_COME}`;
  await lockEvents(tx, ofHost);
  for (const event of await release(tx, userId, ofHost))
    await tellRemoved(tx, event, event.myParty);
}
