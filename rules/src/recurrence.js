import {eventSchema} from './events.js';
import {choice, clockTime, integer, optional} from './fields.js';

export const WEEKS_AHEAD = 4;
export const RECURRENCES_A_GROUP = 10;
const DURATION_MINUTES = {min: 15, max: 24 * 60};
export const LAST_WEEK = 5;

export const RECURRENCE_RULES = {
  weekly: {label: 'Weekly'},
  monthly_weekday: {label: 'Monthly'},
};

/** Indexed by `weekday`. */
export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const WEEKS_OF_MONTH = {
  1: {label: 'First'},
  2: {label: 'Second'},
  3: {label: 'Third'},
  4: {label: 'Fourth'},
  [LAST_WEEK]: {label: 'Last'},
};

/** What each night copies from its recurrence as it is. */
export const NIGHT_FIELDS = [
  'title',
  'gameSystem',
  'visibility',
  'location',
  'playerLimit',
  'difficulty',
];

export const recurrenceSchema = eventSchema
  .pick([...NIGHT_FIELDS, 'timezone'])
  .shape({
    rule: choice('Repeats', Object.keys(RECURRENCE_RULES)),
    weekday: integer('Weekday', {min: 0, max: 6}),
    weekOfMonth: integer('Week of the month', {min: 1, max: LAST_WEEK}).when(
      'rule',
      ([rule], schema) =>
        rule === 'monthly_weekday' ? schema : optional(schema),
    ),
    time: clockTime('Start time'),
    durationMinutes: integer('Length in minutes', DURATION_MINUTES),
  });

/** "Every Wednesday", or "Last Saturday of the month". */
export const describeRhythm = ({rule, weekday, weekOfMonth}) =>
  rule === 'weekly'
    ? `Every ${WEEKDAYS[weekday]}`
    : `${WEEKS_OF_MONTH[weekOfMonth].label} ${WEEKDAYS[weekday]} of the month`;
