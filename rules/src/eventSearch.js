import {object} from 'yup';
import {DIFFICULTIES} from './events.js';
import {
  choice,
  decimal,
  flag,
  latitude,
  localDate,
  longitude,
  optional,
} from './fields.js';
import {GAME_SYSTEMS} from './gameSystems.js';

export const SEARCH_RADII_KM = [5, 10, 25, 50];
export const DEFAULT_RADIUS_KM = 25;

export const eventSearchSchema = object({
  lat: latitude(),
  lon: longitude(),
  radiusKm: decimal('Radius', {
    min: 1,
    max: Math.max(...SEARCH_RADII_KM),
  }).default(DEFAULT_RADIUS_KM),
  gameSystem: optional(choice('Game system', Object.keys(GAME_SYSTEMS))),
  difficulty: optional(choice('Difficulty', Object.keys(DIFFICULTIES))),
  // Days on the venue's calendar, both included.
  fromDate: optional(localDate('First day')),
  toDate: optional(localDate('Last day')),
  freeSeats: optional(flag('Free seats')),
});
