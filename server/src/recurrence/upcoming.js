// What becomes of the nights already made when their recurrence changes or stops.
// `doerId` is who asked for that, and need not be the nights' host.
import {isDeepStrictEqual} from 'node:util';
import {NIGHT_FIELDS} from '@tablemoot/rules/recurrence';
import {cancelEvent} from '../events/cancel.js';
import {editEvent} from '../events/edit.js';
import {sql} from '../platform/database.js';
import {fallsOn, nightOn} from './occurrences.js';
import {IS_UPCOMING_NIGHT} from './records.js';

const TIMING_FIELDS = ['time', 'durationMinutes', 'timezone'];

const lockUpcomingNights = (tx, condition) =>
  tx.many(sql`
    SELECT e.id, e.local_start, night.local_date
    FROM recurrences r
    JOIN events e ON ${IS_UPCOMING_NIGHT}
    JOIN recurrence_nights night ON night.event_id = e.id
    WHERE ${condition} ORDER BY e.id FOR NO KEY UPDATE OF e`);

// Its date is forgotten, unlike one cancelled by hand, so that going back to
// the old weekday does not leave four empty weeks.
async function withdrawNight(tx, eventId, doerId) {
  await cancelEvent(tx, eventId, {
    reason: 'This recurring night moved to another day.',
    doerId,
  });
  await tx.run(sql`DELETE FROM recurrence_nights WHERE event_id = ${eventId}`);
}

/** Passes on only what changed, so that edits made to a single night survive. */
export async function reviseNights(tx, before, after, doerId) {
  const isChanged = field => !isDeepStrictEqual(before[field], after[field]);
  const details = Object.fromEntries(
    NIGHT_FIELDS.filter(isChanged).map(field => [field, after[field]]),
  );

  for (const event of await lockUpcomingNights(tx, sql`r.id = ${after.id}`)) {
    const wasMoved =
      event.localStart !== nightOn(before, event.localDate).localStart;
    if (!wasMoved && !fallsOn(after, event.localDate)) {
      await withdrawNight(tx, event.id, doerId);
      continue;
    }
    const {localStart, localEnd, startsAt} = nightOn(after, event.localDate);
    const isRetimed =
      TIMING_FIELDS.some(isChanged) && !wasMoved && startsAt > new Date();
    const changes = {
      ...details,
      ...(isRetimed && {localStart, localEnd, timezone: after.timezone}),
    };
    await editEvent(tx, event.id, after.host.id, changes, {doerId});
  }
}

/** Stops a locked group's recurrences, as `r`, where `condition` holds. Counts the nights cancelled. */
export async function deactivateRecurrences(tx, condition, doerId) {
  const nights = await lockUpcomingNights(tx, condition);
  for (const {id} of nights)
    await cancelEvent(tx, id, {
      reason: 'This recurring night was stopped.',
      doerId,
    });
  await tx.run(sql`UPDATE recurrences r SET active = false WHERE ${condition}`);
  return nights.length;
}
