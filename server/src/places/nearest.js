import {sql} from '../platform/database.js';

/**
 * The town that a point is in, with the time zone of the very nearest place.
 * A town's reach grows with its size, so a pin on a city's edge gets the city.
 */
export function nearestPlace(db, {lat, lon}) {
  // Degrees only shortlist: east to west they shrink away from the equator.
  return db.one(sql`
    WITH nearby AS (
      SELECT *, distance_km(lat, lon, ${lat}, ${lon}) AS km,
        1 + sqrt(population) / 100 AS reach_km
      FROM places ORDER BY point(lon, lat) <-> point(${lon}, ${lat}) LIMIT 40
    ), nearest AS (SELECT * FROM nearby ORDER BY km LIMIT 1)
    SELECT town.name, town.region, town.country_code, town.lat, town.lon, nearest.timezone
    FROM nearby town JOIN nearest USING (country_code)
    ORDER BY town.is_district, least(town.km / town.reach_km, 1), town.km
    LIMIT 1`);
}
