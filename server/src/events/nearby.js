import {boundingBoxes, distanceKm} from '@tablemoot/rules/geo';
import {join, raw, sql} from '../platform/database.js';
import {ROWS_A_PAGE} from '../platform/paging.js';
import {pageOfCards} from './lists.js';
import {presentCard} from './present.js';

const HOUR_MS = 3_600_000;
// No venue's clock is further than this from UTC.
const WIDEST_OFFSET_HOURS = 14;

// Searched in order until a page is full, so a busy square that the circle only
// grazes is not read to its end.
const WIDENING_SPANS = raw(`unnest(
  '{0, 2 days, 10 days}'::interval[], '{2 days, 10 days, 1000 years}'::interval[]
) span (opens, closes)`);

const hoursAfterMidnight = (date, hours) =>
  new Date(Date.parse(date) + hours * HOUR_MS);

function filtersOf(
  {lat, lon, radiusKm, gameSystem, difficulty, fromDate, toDate, freeSeats},
  cursor,
) {
  return [
    sql`visibility = 'public' AND status = 'scheduled'`,
    gameSystem && sql`game_system = ${gameSystem}`,
    difficulty && sql`difficulty = ${difficulty}`,
    fromDate && sql`local_start >= ${fromDate}`,
    toDate && sql`local_start <= ${`${toDate}T23:59`}`,
    toDate &&
      sql`starts_at < ${hoursAfterMidnight(toDate, 24 + WIDEST_OFFSET_HOURS)}`,
    freeSeats && sql`going_count < player_limit`,
    cursor && sql`(starts_at > ${cursor[0]} OR id > ${cursor[1]})`,
    sql`distance_km(lat, lon, ${lat}, ${lon}) <= ${radiusKm}`,
  ].filter(Boolean);
}

// The index keeps each half-degree square's events in order of start. LATERAL
// makes the spans run one after another, which is what lets the last LIMIT stop them.
const soonestIn = ({south, north, west, east}, from, filters) => sql`(
  SELECT id FROM ${WIDENING_SPANS}, LATERAL (
    SELECT id
    FROM generate_series(half_degree(${south}), half_degree(${north})) square_row,
      generate_series(half_degree(${west}), half_degree(${east})) square_column,
      LATERAL (
        SELECT id, starts_at FROM events
        WHERE half_degree(lat) = square_row AND half_degree(lon) = square_column
          AND starts_at >= ${from}::timestamptz + span.opens
          AND starts_at < ${from}::timestamptz + span.closes
          AND lat BETWEEN ${south} AND ${north} AND lon BETWEEN ${west} AND ${east}
          AND ${filters}
        ORDER BY starts_at, id LIMIT ${ROWS_A_PAGE}
      ) in_square
    ORDER BY starts_at, id LIMIT ${ROWS_A_PAGE}
  ) found LIMIT ${ROWS_A_PAGE})`;

/** Public events that have not started, soonest first. */
export async function searchNearby(db, userId, search, cursor) {
  const from = new Date(
    Math.max(
      Date.now(),
      cursor ? Date.parse(cursor[0]) : 0,
      search.fromDate
        ? hoursAfterMidnight(search.fromDate, -WIDEST_OFFSET_HOURS)
        : 0,
    ),
  ).toISOString();
  const filters = join(filtersOf(search, cursor), ' AND ');
  const boxes = boundingBoxes(search, search.radiusKm).map(box =>
    soonestIn(box, from, filters),
  );
  return pageOfCards(db, userId, join(boxes, ' UNION ALL '), {
    present: event =>
      Object.assign(presentCard(event), {
        distanceKm: Math.round(distanceKm(search, event) * 10) / 10,
      }),
  });
}
