import {raw} from '../platform/database.js';

const COLUMNS = Object.entries({
  id: 'id',
  name: 'name',
  year: 'year',
  minPlayers: 'min_players',
  maxPlayers: 'max_players',
  playTime: 'play_time',
  rating: 'rating',
  thumbUrl: 'thumb_url',
});

/** SQL for a select list whose rows are games as the API gives them. */
export const gameColumns = alias =>
  raw(COLUMNS.map(([key, column]) => `${alias}.${column} AS "${key}"`).join());

/** SQL for the same game as one value, or null where an outer join found none. */
export const gameJson = alias =>
  raw(`CASE WHEN ${alias}.id IS NOT NULL THEN json_build_object(
    ${COLUMNS.map(([key, column]) => `'${key}', ${alias}.${column}`).join()}) END`);
