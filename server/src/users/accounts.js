import {searchPlaces} from '../places/search.js';
import {raw, sql} from '../platform/database.js';
import {invalid, unauthorized} from '../platform/errors.js';

// For the account's owner only. Everyone else gets `person`.
const ACCOUNT =
  raw(`id, email, display_name, photo_id, home_city, home_lat, home_lon,
  tier, collection_public, bgg_username, push_token, muted_notices, created_at`);

export const readAccount = (db, userId) =>
  db.one(sql`SELECT ${ACCOUNT} FROM users WHERE id = ${userId}`);

export const findOrCreateAccount = (db, email) =>
  db.one(sql`
    INSERT INTO users (email) VALUES (${email})
    ON CONFLICT (email) DO UPDATE SET tier = users.tier
    RETURNING ${ACCOUNT}`);

/** Makes one user's simultaneous requests take turns, as a quota needs. */
export async function lockAccount(tx, userId) {
  const account = await tx.one(sql`
    SELECT ${ACCOUNT} FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
  if (!account) throw unauthorized();
  return account;
}

// The city and its position change together, so Discover never shows one town
// under another's name.
async function locateHome(db, {homeCity, homeLat, homeLon}) {
  if (homeCity === undefined) return {};
  if (homeCity === null) return {homeCity, homeLat: null, homeLon: null};
  if (Number.isFinite(homeLat) && Number.isFinite(homeLon))
    return {homeCity, homeLat, homeLon};
  const [place] = await searchPlaces(db, homeCity);
  if (!place)
    throw invalid({
      homeCity: 'We could not find that town. Try a larger one nearby.',
    });
  return {homeCity, homeLat: place.lat, homeLon: place.lon};
}

export async function updateAccount(
  tx,
  userId,
  {homeCity, homeLat, homeLon, ...changes},
) {
  const home = await locateHome(tx, {homeCity, homeLat, homeLon});
  const next = {...(await lockAccount(tx, userId)), ...changes, ...home};
  return tx.one(sql`
    UPDATE users SET display_name = ${next.displayName}, home_city = ${next.homeCity},
      home_lat = ${next.homeLat}, home_lon = ${next.homeLon},
      collection_public = ${next.collectionPublic}, push_token = ${next.pushToken},
      muted_notices = ${next.mutedNotices}, bgg_username = ${next.bggUsername}
    WHERE id = ${userId}
    RETURNING ${ACCOUNT}`);
}
