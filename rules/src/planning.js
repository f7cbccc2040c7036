import {array, object} from 'yup';
import {eventSchema, PLAYER_LIMIT} from './events.js';
import {
  choice,
  clockTime,
  id,
  integer,
  localDateTime,
  optional,
} from './fields.js';
import {gameId} from './games.js';
import {TIERS} from './tiers.js';

export const TABLE_COUNT = {min: 1, max: 10};
export const MOST_DATES = 20;
export const MOST_SUGGESTIONS = 50;
export const MOST_OPEN_PLANS = 10;

export const DATE_VOTES = {
  yes: {label: 'Yes', points: 2},
  maybe: {label: 'Maybe', points: 1},
  no: {label: 'No', points: 0},
};

/** `votes` counts each answer: `{yes, maybe, no}`. */
const scoreDate = votes =>
  Object.entries(DATE_VOTES).reduce(
    (score, [answer, {points}]) => score + points * votes[answer],
    0,
  );

/** Adds each date's `score`, and puts the best first. The earlier date wins a tie. */
export const rankDates = dates =>
  dates
    .map(date => ({...date, score: scoreDate(date.votes)}))
    .sort(
      (a, b) => b.score - a.score || (a.localStart < b.localStart ? -1 : 1),
    );

/** Most approvals first. The earlier suggestion wins a tie. */
export const rankGames = suggestions =>
  [...suggestions].sort(
    (a, b) => b.approvals - a.approvals || a.position - b.position,
  );

/** A table seats what its game takes, or else an even share of the players. */
export const seatTables = (tables, playerLimit) =>
  tables.map(({game}) => ({
    gameId: game?.id ?? null,
    seatLimit: Math.min(
      game?.maxPlayers || Math.ceil(playerLimit / tables.length),
      playerLimit,
    ),
  }));

const USUAL_SEATS = 4;

/** Room for the whole group and for full tables, within what every tier allows. */
export function suggestPlayerLimit({tables, memberCount}) {
  const seats = tables.reduce(
    (sum, {game}) => sum + (game?.maxPlayers || USUAL_SEATS),
    0,
  );
  return Math.min(
    Math.max(seats, memberCount, PLAYER_LIMIT.min),
    TIERS.free.playerLimit,
  );
}

const {title, location, playerLimit, timezone, gameSystem, difficulty} =
  eventSchema.fields;
const tableCount = integer('Tables', TABLE_COUNT);

export const planSchema = object({
  title,
  hostId: optional(id('Host')),
  tableCount: tableCount.default(TABLE_COUNT.min),
  dates: array(localDateTime('Date'))
    .typeError('The dates must be a list.')
    .nonNullable('The dates must be a list.')
    .max(MOST_DATES, `A plan can have at most ${MOST_DATES} dates.`)
    .default([]),
});

export const planChangesSchema = object({
  title,
  hostId: id('Host'),
  tableCount,
}).partial();

export const dateOptionSchema = object({localStart: localDateTime('Date')});

export const dateVoteSchema = object({
  value: choice('Vote', Object.keys(DATE_VOTES)),
});

export const tableGameSchema = object({
  index: integer('Table', {min: 0, max: TABLE_COUNT.max - 1}),
  gameId: optional(gameId),
});

export const finalizeSchema = object({
  dateOptionId: optional(id('Date')),
  endTime: clockTime('End'),
  location,
  timezone,
  playerLimit,
  gameSystem: gameSystem.default('board'),
  difficulty: difficulty.default('beginner'),
});
