import {array, object} from 'yup';
import {
  choice,
  flag,
  id,
  integer,
  latitude,
  localDateTime,
  longitude,
  optional,
  text,
} from './fields.js';
import {gameId} from './games.js';
import {findFormat, GAME_SYSTEMS, NOT_A_MAGIC_FORMAT} from './gameSystems.js';
import {TIERS} from './tiers.js';

export const PLAYER_LIMIT = {min: 2, max: TIERS.pro.playerLimit};
export const GUESTS = {min: 0, max: 3};
export const LONGEST_EVENT_DAYS = 7;
const POINTS = {min: 0, max: 100_000};
export const ROUNDS = {min: 1, max: PLAYER_LIMIT.max};
export const TABLE_SEATS = {min: 1, max: PLAYER_LIMIT.max};
export const TABLE_SIZE = {min: 2, max: 20};
export const MOST_TABLES = PLAYER_LIMIT.max / TABLE_SIZE.min;
export const MOST_LINKED_GAMES = 20;
export const MOST_BRING_ITEMS = 50;

const REMINDER_LEAD_MS = 24 * 3_600_000;

/** When players are asked "Still coming?". */
export const reminderTime = startsAt =>
  new Date(new Date(startsAt) - REMINDER_LEAD_MS);

/** A party is a player and their guests, and each of them takes a seat. */
export const seatsOf = (...parties) =>
  parties.reduce((seats, party) => seats + 1 + party.guests, 0);

export const DIFFICULTIES = {
  beginner: {label: 'Beginner', meaning: 'rules taught'},
  intermediate: {label: 'Intermediate', meaning: 'know the basics'},
  advanced: {label: 'Advanced', meaning: 'know the rules well'},
};

export const STRUCTURES = {
  casual: {label: 'Casual'},
  swiss: {label: 'Swiss'},
  single_elimination: {label: 'Single elimination'},
  round_robin: {label: 'Round robin'},
};

export const VISIBILITIES = {
  private: {label: 'Private'},
  public: {label: 'Public'},
};
export const PLACE_KINDS = {home: {label: 'A home'}, venue: {label: 'A venue'}};

export const locationSchema = object({
  label: optional(text('Place name', {max: 100})),
  address: text('Address', {max: 300}),
  lat: latitude(),
  lon: longitude(),
  kind: choice('Kind of place', Object.keys(PLACE_KINDS)).default('home'),
})
  .default(undefined)
  .typeError('The place needs an address and a pin.')
  .required('Choose where to play.');

const format = optional(text('Format', {max: 60})).when(
  'gameSystem',
  ([gameSystem], schema) =>
    schema
      .transform(
        value =>
          (typeof value === 'string' && findFormat(gameSystem, value)) || value,
      )
      .test({
        message: NOT_A_MAGIC_FORMAT,
        test: value =>
          !value ||
          !GAME_SYSTEMS[gameSystem]?.formatsAreFixed ||
          Boolean(findFormat(gameSystem, value)),
      }),
);

const listOf = (item, plural, most) =>
  array(item)
    .transform(value => value ?? [])
    .typeError(`The ${plural} must be a list.`)
    .max(most, `An event can have at most ${most} ${plural}.`)
    .default([]);

export const tableSchema = object({
  gameId: optional(gameId),
  seatLimit: integer('Seats', TABLE_SEATS),
}).typeError('A table needs a number of seats.');

export const eventSchema = object({
  title: text('Title', {max: 100}),
  gameSystem: choice('Game system', Object.keys(GAME_SYSTEMS)),
  visibility: choice('Visibility', Object.keys(VISIBILITIES)).default(
    'private',
  ),
  localStart: localDateTime('Start'),
  localEnd: localDateTime('End'),
  timezone: optional(text('Time zone', {max: 64})),
  location: locationSchema,
  playerLimit: integer('Player limit', PLAYER_LIMIT),
  maxGuests: integer('Guests per player', GUESTS).default(0),
  hostPlays: flag('Host plays').default(true),
  difficulty: choice('Difficulty', Object.keys(DIFFICULTIES)),
  notes: optional(text('Notes', {max: 5000, multiline: true})),
  format,
  rulesText: optional(text('Rules', {max: 5000, multiline: true})),
  structure: choice('Structure', Object.keys(STRUCTURES)).default('casual'),
  points: optional(integer('Points', POINTS)),
  rounds: optional(integer('Rounds', ROUNDS)),
  groupId: optional(id('Group')),
  gameIds: listOf(gameId, 'games', MOST_LINKED_GAMES),
  tables: listOf(tableSchema, 'tables', MOST_TABLES),
});

/** An event after an edit. Tables have routes of their own by then. */
export const editedEventSchema = eventSchema.omit(['tables']).shape({
  version: optional(integer('Version', {min: 0, max: 1_000_000_000})),
});

export const inviteSchema = object({
  invite: optional(text('Invite', {max: 100})),
});

export const registrationSchema = inviteSchema.shape({
  guests: optional(integer('Guests', GUESTS)),
});

export const myPartySchema = object({
  confirmed: flag('Confirmed').optional(),
  tableId: optional(id('Table')),
});

export const hostedPartySchema = object({
  addressShared: flag('Address shared').optional(),
  checkedIn: flag('Checked in').optional(),
  tableId: optional(id('Table')),
});

export const walkInSchema = object({name: text('Name', {max: 30})});

export const cancellationSchema = object({
  reason: optional(text('Reason', {max: 300})),
});

export const seatingSchema = object({
  tableSize: optional(integer('Seats per table', TABLE_SIZE)),
});

export const bringItemSchema = object({name: text('Item', {max: 60})});

export const myEventsSchema = object({
  role: choice('Role', [
    'upcoming',
    'hosting',
    'going',
    'waiting',
    'past',
  ]).default('upcoming'),
});
