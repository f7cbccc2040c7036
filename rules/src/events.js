import {object} from 'yup';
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
import {findFormat, GAME_SYSTEMS, MAGIC_FORMATS} from './gameSystems.js';
import {TIERS} from './tiers.js';

export const PLAYER_LIMIT = {min: 2, max: TIERS.pro.playerLimit};
export const GUESTS = {min: 0, max: 3};
export const LONGEST_EVENT_DAYS = 7;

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
        message: `Format must be one of: ${MAGIC_FORMATS.join(', ')}.`,
        test: value =>
          !value ||
          !GAME_SYSTEMS[gameSystem]?.formatsAreFixed ||
          Boolean(findFormat(gameSystem, value)),
      }),
);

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
  groupId: optional(id('Group')),
});

export const inviteSchema = object({
  invite: optional(text('Invite', {max: 100})),
});

export const registrationSchema = inviteSchema.shape({
  guests: optional(integer('Guests', GUESTS)),
});
