import {
  RECURRENCES_A_GROUP,
  recurrenceSchema,
} from '@tablemoot/rules/recurrence';
import {requireLimitInTier} from '../events/checks.js';
import {checkTimezone} from '../events/schedule.js';
import {lockGroupAsAdmin} from '../groups/membership.js';
import {nearestPlace} from '../places/nearest.js';
import {raw, sql} from '../platform/database.js';
import {conflict, requirePerk} from '../platform/errors.js';
import {announceChange} from '../platform/liveRecords.js';
import {parse} from '../platform/validation.js';
import {lockAccount} from '../users/accounts.js';
import {makeNights} from './generate.js';
import {findRecurrence, listRecurrences} from './records.js';
import {reviseNights} from './upcoming.js';

const COLUMNS =
  raw(`rule, weekday, week_of_month, time, duration_minutes, timezone,
  title, game_system, visibility, player_limit, difficulty`);
const PLACE_COLUMNS = raw('kind, label, address, lat, lon');

async function valuesOf(tx, fields) {
  const weekOfMonth = fields.rule === 'weekly' ? null : fields.weekOfMonth;
  const timezone = checkTimezone(
    fields.timezone ?? (await nearestPlace(tx, fields.location)).timezone,
  );
  return sql`${fields.rule}, ${fields.weekday}, ${weekOfMonth}, ${fields.time},
    ${fields.durationMinutes}, ${timezone}, ${fields.title}, ${fields.gameSystem},
    ${fields.visibility}, ${fields.playerLimit}, ${fields.difficulty}`;
}

const placeValuesOf = ({kind, label, address, lat, lon}) =>
  sql`${kind}, ${label}, ${address}, ${lat}, ${lon}`;

function requireTierFor({tier}, {playerLimit}) {
  requirePerk(tier, {perk: 'recurrence', subject: 'A recurring night'});
  requireLimitInTier(tier, playerLimit);
}

export async function createRecurrence(tx, groupId, hostId, fields) {
  const host = await lockAccount(tx, hostId);
  await lockGroupAsAdmin(tx, groupId, hostId);
  requireTierFor(host, fields);
  if ((await listRecurrences(tx, groupId)).length >= RECURRENCES_A_GROUP) {
    throw conflict(
      'limit_reached',
      `A group can have ${RECURRENCES_A_GROUP} recurring nights.`,
    );
  }

  const {id} = await tx.one(sql`
    WITH place AS (
      INSERT INTO locations (${PLACE_COLUMNS}) VALUES (${placeValuesOf(fields.location)})
      RETURNING id
    )
    INSERT INTO recurrences (group_id, host_id, location_id, ${COLUMNS})
    VALUES (${groupId}, ${hostId}, (SELECT id FROM place), ${await valuesOf(tx, fields)})
    RETURNING id`);
  await makeNights(tx, await findRecurrence(tx, id));
  announceChange(tx, 'group', groupId);
  return id;
}

function applyChanges(before, changes) {
  const sent = parse(recurrenceSchema.pick(['timezone']), changes);
  const fields = parse(recurrenceSchema, {...before, ...changes});
  const isPinMoved = ['lat', 'lon'].some(
    axis => fields.location[axis] !== before.location[axis],
  );
  // A new pin brings its own zone, unless one was sent with it.
  return isPinMoved ? {...fields, timezone: sent.timezone} : fields;
}

/** Saves an admin's changes to a locked recurrence, and brings its nights into line. */
export async function updateRecurrence(tx, before, admin, changes) {
  if (!before.active)
    throw conflict('recurrence_stopped', 'This recurring night was stopped.');
  const fields = applyChanges(before, changes);
  if (admin.id === before.host.id) requireTierFor(admin, fields);

  await tx.run(sql`
    WITH saved AS (
      UPDATE recurrences SET (${COLUMNS}) = (${await valuesOf(tx, fields)})
      WHERE id = ${before.id} RETURNING location_id
    )
    UPDATE locations SET (${PLACE_COLUMNS}) = (${placeValuesOf(fields.location)})
    WHERE id = (SELECT location_id FROM saved)`);
  const after = await findRecurrence(tx, before.id);
  // Not an upgrade prompt: another admin's upgrade would not help.
  if (after.paused) {
    throw conflict(
      'host_tier',
      `${after.host.displayName} hosts this night, and their plan does not cover that.`,
    );
  }
  await reviseNights(tx, before, after);
  await makeNights(tx, after);
  announceChange(tx, 'group', after.groupId);
}
