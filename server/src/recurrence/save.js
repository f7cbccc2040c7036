import {mayBeSamePlace} from '@tablemoot/rules/geo';
import {
  RECURRENCES_A_GROUP,
  recurrenceSchema,
} from '@tablemoot/rules/recurrence';
import {object} from 'yup';
import {requireLimitInTier} from '../events/checks.js';
import {chooseTimezone, reviseTimezone} from '../events/timezone.js';
import {lockGroupAsAdmin} from '../groups/membership.js';
import {raw, sql} from '../platform/database.js';
import {conflict, invalid, requirePerk} from '../platform/errors.js';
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

function valuesOf(fields, timezone) {
  const weekOfMonth = fields.rule === 'weekly' ? null : fields.weekOfMonth;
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

  const timezone = await chooseTimezone(tx, fields);
  const {id} = await tx.one(sql`
    WITH place AS (
      INSERT INTO locations (${PLACE_COLUMNS}) VALUES (${placeValuesOf(fields.location)})
      RETURNING id
    )
    INSERT INTO recurrences (group_id, host_id, location_id, ${COLUMNS})
    VALUES (${groupId}, ${hostId}, (SELECT id FROM place), ${valuesOf(fields, timezone)})
    RETURNING id`);
  await makeNights(tx, await findRecurrence(tx, id));
  announceChange(tx, 'group', groupId);
  return id;
}

function applyChanges(before, changes) {
  // Spreading would hide that the body is a list or a text.
  parse(object(), changes);
  return parse(recurrenceSchema, {...before, ...changes});
}

function requireHomeKeptPrivate(from, to) {
  if (from.kind === 'home' && to.kind === 'venue' && mayBeSamePlace(from, to))
    throw invalid({location: 'Only the host can mark their home as a venue.'});
}

/** Saves an admin's changes to a locked recurrence, and brings its nights into line. */
export async function updateRecurrence(tx, before, admin, changes = {}) {
  if (!before.active)
    throw conflict('recurrence_stopped', 'This recurring night was stopped.');
  const fields = applyChanges(before, changes);
  const timezone = await reviseTimezone(tx, before, fields, changes);
  if (admin.id === before.host.id) requireTierFor(admin, fields);
  else requireHomeKeptPrivate(before.location, fields.location);

  await tx.run(sql`
    WITH saved AS (
      UPDATE recurrences SET (${COLUMNS}) = (${valuesOf(fields, timezone)})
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
  await reviseNights(tx, before, after, admin.id);
  await makeNights(tx, after);
  announceChange(tx, 'group', after.groupId);
}
