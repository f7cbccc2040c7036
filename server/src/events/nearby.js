import {boundingBoxes, distanceKm} from '@tablemoot/rules/geo';
import {join, raw, sql} from '../platform/database.js';
import {PAGE_SIZE, toPage} from '../platform/paging.js';
import {selectEvents} from './access.js';
import {presentCard} from './present.js';

// A literal, so that the planner knows how few rows it needs.
const ROWS_WANTED = raw(String(PAGE_SIZE + 1));
const HOUR_MS = 3_600_000;
// No venue's clock is further than this from UTC.
const WIDEST_OFFSET_HOURS = 14;

// Searched in order until a page is full, so a busy square that the circle only
// grazes is not read to its end.
const WIDENING_SPANS = raw(`unnest(
  '{0, 2 days, 10 days}'::interval[], '{2 days, 10 days, 1000 years}'::interval[]
) WITH ORDINALITY span (opens, closes, number)`);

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

// The index keeps each half-degree square's events in order of start.
const soonestIn = ({south, north, west, east}, from, filters) => sql`(
  SELECT found.* FROM ${WIDENING_SPANS}, LATERAL (
    SELECT in_square.*
    FROM generate_series(half_degree(${south}), half_degree(${north})) square_row,
      generate_series(half_degree(${west}), half_degree(${east})) square_column,
      LATERAL (
        SELECT * FROM events
        WHERE half_degree(lat) = square_row AND half_degree(lon) = square_column
          AND starts_at >= ${from}::timestamptz + span.opens
          AND starts_at < ${from}::timestamptz + span.closes
          AND lat BETWEEN ${south} AND ${north} AND lon BETWEEN ${west} AND ${east}
          AND ${filters}
        ORDER BY starts_at, id LIMIT ${ROWS_WANTED}
      ) in_square
    ORDER BY starts_at, id LIMIT ${ROWS_WANTED}
  ) found
  ORDER BY span.number, found.starts_at, found.id LIMIT ${ROWS_WANTED})`;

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
  const source = sql`(${join(boxes, ' UNION ALL ')})`;

  const rows = await db.many(
    sql`${selectEvents(userId, {source})} ORDER BY e.starts_at, e.id`,
  );
  return toPage(rows, {
    cursorOf: event => [event.startsAt, event.id],
    present: event =>
      Object.assign(presentCard(event), {
        distanceKm: Math.round(distanceKm(search, event) * 10) / 10,
      }),
  });
}
