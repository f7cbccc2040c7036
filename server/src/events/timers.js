// The reminder and the completion. Each job asks the event's row whether it is
// due, so one that runs twice, or after a move or a cancellation, does nothing.
import {reminderTime} from '@tablemoot/rules/events';
import {recordActions} from '../badges/recordActions.js';
import {sql} from '../platform/database.js';
import {addJob} from '../platform/jobs.js';
import {announceChange} from '../platform/liveRecords.js';
import {askIfStillComing, remindHost} from './notices.js';
import {readEvent} from './present.js';

export const queueEventJob = (tx, name, id, runAt) =>
  addJob(tx, name, {id}, {runAt, key: `${name}:${id}`});

/** An event made or moved on its last day is fresh news, and gets no reminder. */
export async function setReminder(tx, {id, startsAt}) {
  const dueAt = reminderTime(startsAt);
  const remindAt = dueAt > new Date() ? dueAt : null;
  await tx.run(sql`UPDATE events SET remind_at = ${remindAt} WHERE id = ${id}`);
  if (remindAt) await queueEventJob(tx, 'remindEvent', id, remindAt);
}

export const setCompletion = (tx, {id, endsAt}) =>
  queueEventJob(tx, 'completeEvent', id, endsAt);

export const remindEvent = ({id}, {db}) =>
  db.transaction(async tx => {
    const due = await tx.one(sql`
      UPDATE events SET remind_at = NULL
      WHERE id = ${id} AND status = 'scheduled' AND remind_at <= now() AND starts_at > now()
      RETURNING host_id`);
    if (!due) return;
    const event = await readEvent(tx, id, {userId: due.hostId});
    const players = event.attendees.filter(
      ({user}) => user && user.id !== event.hostId,
    );
    await askIfStillComing(
      tx,
      event,
      players.map(party => party.user.id),
    );
    await remindHost(
      tx,
      event,
      players.filter(party => party.lacksAddress).length,
    );
  });

export const completeEvent = ({id}, {db}) =>
  db.transaction(async tx => {
    const event = await tx.one(sql`
      UPDATE events SET status = 'completed'
      WHERE id = ${id} AND status = 'scheduled' AND ends_at <= now()
      RETURNING host_id, structure`);
    if (!event) return;
    const players = await tx.many(sql`
      SELECT user_id, event_id AS ref FROM registrations
      WHERE event_id = ${id} AND status = 'going' AND user_id IS NOT NULL`);
    await recordActions(tx, 'hosting', [{userId: event.hostId, ref: id}]);
    await recordActions(
      tx,
      'attending',
      players.filter(player => player.userId !== event.hostId),
    );
    if (event.structure !== 'casual')
      await recordActions(tx, 'tournaments', players);
    announceChange(tx, 'event', id);
  });
