import {pipeline} from 'node:stream/promises';
import {from as copyFrom} from 'pg-copy-streams';
import {sql} from '../platform/database.js';
import {keysOf} from './spelling.js';

// A town's own name outranks a somewhat larger town's nickname.
const OTHER_NAME_DISCOUNT = 8;
const COPY_CHUNK_LENGTH = 1 << 16;

const csvLine = values =>
  `${values.map(value => (typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : value)).join(',')}\n`;

function copyInto(tx, table, records, rowsOf) {
  async function* chunks() {
    let chunk = '';
    for await (const record of records) {
      for (const row of rowsOf(record)) chunk += csvLine(row);
      if (chunk.length < COPY_CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
    if (chunk) yield chunk;
  }
  return pipeline(
    chunks,
    tx.client.query(copyFrom(`COPY ${table} FROM STDIN (FORMAT csv)`)),
  );
}

const placeRows = place => [
  [
    place.id,
    place.name,
    place.region,
    place.regionCode,
    place.countryCode,
    place.lat,
    place.lon,
    place.timezone,
    place.population,
    place.isDistrict,
  ],
];

function nameRows({id, name, otherNames, population}) {
  const weight = Math.max(population, 100);
  const weights = new Map();
  for (const key of otherNames.flatMap(keysOf))
    weights.set(key, Math.round(weight / OTHER_NAME_DISCOUNT));
  for (const key of keysOf(name)) weights.set(key, weight);
  return Array.from(weights, ([key, value]) => [
    key,
    id,
    value,
    Math.floor(Math.log10(value)),
  ]);
}

const zipRows = zip => [[zip.code, zip.name, zip.region, zip.lat, zip.lon]];

/** Fills the gazetteer from `source`, unless this or another process has. */
export function loadGazetteer(db, source) {
  return db.transaction(async tx => {
    await tx.run(sql`SELECT pg_advisory_xact_lock(hashtext('gazetteer'))`);
    if (await tx.one(sql`SELECT id FROM places LIMIT 1`)) return;

    await copyInto(tx, 'places', source.readPlaces(), placeRows);
    await copyInto(tx, 'place_names', source.readPlaces(), nameRows);
    await copyInto(tx, 'zip_codes', source.readZipCodes(), zipRows);
    await tx.client.query(`
      CREATE INDEX IF NOT EXISTS places_position ON places USING gist (point(lon, lat));
      CREATE INDEX IF NOT EXISTS place_names_key ON place_names (size_class, key)
        INCLUDE (weight, place_id);
      ANALYZE places, place_names, zip_codes`);
  });
}
