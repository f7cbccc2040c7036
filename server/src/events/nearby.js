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
    cursor && sql`(starts_at, id) > (${cursor[0]}, ${cursor[1]})`,
    sql`distance_km(lat, lon, ${lat}, ${lon}) <= ${radiusKm}`,
  ].filter(Boolean);
}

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
  );
  const filters = join(filtersOf(search, cursor), ' AND ');
  // The index yields rows by distance in time, but only with no second sort
  // key, so ties are fetched whole and broken outside.
  const soonestIn = box => sql`(
    SELECT * FROM events
    WHERE point(lon, lat) <@ box(point(${box.west}, ${box.south}), point(${box.east}, ${box.north}))
      AND starts_at >= ${from} AND ${filters}
    ORDER BY starts_at <-> ${from} FETCH FIRST ${ROWS_WANTED} ROWS WITH TIES)`;
  const source = sql`(
    SELECT * FROM (${join(boundingBoxes(search, search.radiusKm).map(soonestIn), ' UNION ALL ')}) found
    ORDER BY starts_at, id LIMIT ${ROWS_WANTED})`;

  const rows = await db.many(
    sql`${selectEvents(userId, {source})} ORDER BY e.starts_at, e.id`,
  );
  return toPage(rows, {
    cursorOf: event => [event.startsAt, event.id],
    present: event => ({
      ...presentCard(event),
      distanceKm: Math.round(distanceKm(search, event) * 10) / 10,
    }),
  });
}
