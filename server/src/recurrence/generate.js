import {eventSchema} from '@tablemoot/rules/events';
import {createEvent} from '../events/create.js';
import {sql} from '../platform/database.js';
import {parse} from '../platform/validation.js';
import {nightsAhead} from './occurrences.js';
import {lockRecurrence} from './records.js';

/** Makes an event for each date in the next four weeks that never had one. */
export async function makeNights(tx, recurrence, now = new Date()) {
  if (!recurrence?.active || recurrence.paused) return;
  const nights = nightsAhead(recurrence, now);
  const made = await tx.many(sql`
    SELECT local_date FROM recurrence_nights
    WHERE recurrence_id = ${recurrence.id} AND local_date = ANY(${nights.map(night => night.localDate)})`);

  for (const night of nights) {
    if (made.some(({localDate}) => localDate === night.localDate)) continue;
    const fields = parse(eventSchema, {...recurrence, ...night});
    const eventId = await createEvent(tx, recurrence.host.id, fields, {
      recurrenceId: recurrence.id,
    });
    await tx.run(sql`
      INSERT INTO recurrence_nights (recurrence_id, local_date, event_id)
      VALUES (${recurrence.id}, ${night.localDate}, ${eventId})`);
  }
}

/**
 * The daily job. Each recurrence has a transaction of its own, so one that
 * fails holds up no other, and it has four weeks of further tries.
 */
export async function makeAllNights({db, log}, now) {
  const recurrences = await db.many(
    sql`SELECT id FROM recurrences WHERE active ORDER BY created_at`,
  );
  for (const {id} of recurrences) {
    await db
      .transaction(async tx =>
        makeNights(tx, await lockRecurrence(tx, id), now),
      )
      .catch(error =>
        log.warn({err: error, recurrenceId: id}, 'recurring nights not made'),
      );
  }
}
