import {distanceKm} from '@tablemoot/rules/geo';
import {sql} from '../platform/database.js';
import {townReadings, wordsExplained, zipCodeIn} from './addressText.js';
import {nearestPlace} from './nearest.js';

const RESULTS = 8;
const WHOLE_NAME_BONUS = 50;
const NAMESAKES_CHECKED = 150;
const ZIP_REACH_KM = 50;
const LAST_CHARACTER = '\u{10ffff}';

// Walks the size classes from the largest down, and stops when it has enough.
const namesBetween = (first, last, limit) => sql`
  SELECT n.* FROM generate_series(7, 1, -1) class, LATERAL (
    SELECT key, place_id, weight FROM place_names
    WHERE size_class = class AND key BETWEEN ${first} AND ${last}
    ORDER BY weight DESC LIMIT ${limit}
  ) n LIMIT ${limit}`;

function findCandidates(db, readings) {
  // Only words that end the text can be half typed.
  const isOpen = reading => reading.after.length === 0;
  return db.many(sql`
    SELECT p.id, p.name, p.region, p.region_code, p.country_code, p.lat, p.lon, p.timezone,
      found.weight, reading.number
    FROM unnest(
      ${readings.map(reading => reading.key)}::text[],
      ${readings.map(reading => reading.key + (isOpen(reading) ? LAST_CHARACTER : ''))}::text[],
      ${readings.map(reading => (isOpen(reading) ? RESULTS : NAMESAKES_CHECKED))}::int[]
    ) WITH ORDINALITY reading (first, last, wanted, number)
    CROSS JOIN LATERAL (
      SELECT place_id,
        max(weight * CASE WHEN key = reading.first THEN ${WHOLE_NAME_BONUS}::int ELSE 1 END) AS weight
      FROM (
        (${namesBetween(sql`reading.first`, sql`reading.first`, sql`reading.wanted`)})
        UNION ALL
        (SELECT * FROM (${namesBetween(sql`reading.first`, sql`reading.last`, sql`40`)}) longer
         WHERE reading.last <> reading.first)
      ) names
      GROUP BY place_id ORDER BY weight DESC LIMIT reading.wanted
    ) found
    CROSS JOIN LATERAL (SELECT * FROM places WHERE id = found.place_id LIMIT 1) p`);
}

async function findTowns(db, typed) {
  const readings = townReadings(typed);
  if (readings.length === 0) return [];
  const candidates = await findCandidates(db, readings);
  const explained = candidates.map(place =>
    wordsExplained(readings[place.number - 1], place),
  );
  const best = Math.max(0, ...explained);
  const ranked = candidates
    .filter((_, index) => explained[index] === best)
    .sort((a, b) => b.weight - a.weight);
  return [...new Map(ranked.map(place => [place.id, place])).values()]
    .slice(0, RESULTS)
    .map(({name, region, countryCode, lat, lon, timezone}) => ({
      name,
      region,
      countryCode,
      lat,
      lon,
      timezone,
    }));
}

// Addresses name counties and provinces that the gazetteer lacks, so when the
// whole text finds nothing, its last parts are let go one by one.
async function findTownsInParts(db, typed) {
  const parts = typed.split(',');
  for (let kept = parts.length; kept >= Math.max(1, parts.length - 2); kept--) {
    const towns = await findTowns(db, parts.slice(0, kept).join(','));
    if (towns.length > 0) return towns;
  }
  return [];
}

async function findZipArea(db, typed) {
  const code = zipCodeIn(typed);
  const area =
    code &&
    (await db.one(sql`
      SELECT name, region, 'US' AS country_code, lat, lon FROM zip_codes WHERE code = ${code}`));
  return area && {...area, timezone: (await nearestPlace(db, area)).timezone};
}

/** Towns for what someone typed, best first: a name, an address or a ZIP code. */
export async function searchPlaces(db, typed) {
  const towns = await findTownsInParts(db, typed);
  const zipArea = await findZipArea(db, typed);
  // Other countries have five-digit postcodes too, so a named town must agree.
  const zipFits =
    zipArea &&
    (towns.length === 0 ||
      towns.some(town => distanceKm(town, zipArea) < ZIP_REACH_KM));
  return zipFits ? [zipArea] : towns;
}
