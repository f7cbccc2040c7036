import {isDeepStrictEqual} from 'node:util';
import {DIFFICULTIES, STRUCTURES} from '@tablemoot/rules/events';
import {GAME_SYSTEMS} from '@tablemoot/rules/gameSystems';
import {mayBeSamePlace} from '@tablemoot/rules/geo';
import {describeLocation, formatZone} from '@tablemoot/rules/placeWording';
import {publicLocation} from './access.js';
import {clockOf, dateOf, momentOf} from './wording.js';

const fromTo =
  (label, write = value => value ?? 'none') =>
  (before, after) =>
    `${label}: ${write(before)} → ${write(after)}`;

const fromToIn = (label, table) => fromTo(label, key => table[key].label);

const timeMoved = label => (before, after) =>
  fromTo(label, dateOf(before) === dateOf(after) ? clockOf : momentOf)(
    before,
    after,
  );

function placeMoved(before, after) {
  // A home that was marked a venue by mistake must not have its address repeated.
  if (
    before.kind === 'venue' &&
    after.kind === 'home' &&
    mayBeSamePlace(before, after)
  )
    return `The place is now a home in ${after.town}.`;
  const write = place => describeLocation(publicLocation(place));
  if (write(before) !== write(after))
    return fromTo('Place', write)(before, after);
  return after.kind === 'home'
    ? 'The address has changed.'
    : 'The map pin has moved.';
}

const URGENT = {
  localStart: timeMoved('Start'),
  localEnd: timeMoved('End'),
  timezone: fromTo('Time zone', formatZone),
  location: placeMoved,
};

// Limits, guests, group and visibility are left out: they alter nobody's evening.
const WRITERS = {
  ...URGENT,
  title: fromTo('Title'),
  gameSystem: fromToIn('Game system', GAME_SYSTEMS),
  format: fromTo('Format'),
  points: fromTo('Points'),
  structure: fromToIn('Structure', STRUCTURES),
  rounds: fromTo('Rounds'),
  difficulty: fromToIn('Difficulty', DIFFICULTIES),
  gameIds: () => 'The games have changed.',
  rulesText: () => 'The rules have changed.',
  notes: () => 'The notes have changed.',
};

/** What players should hear of an edit, as `{text, isUrgent}` lines. */
export const describeChanges = (before, after) =>
  Object.entries(WRITERS)
    .filter(([field]) => !isDeepStrictEqual(before[field], after[field]))
    .map(([field, write]) => ({
      text: write(before[field], after[field]),
      isUrgent: field in URGENT,
    }));
