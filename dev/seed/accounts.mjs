import {sql} from '../../server/src/platform/database.js';
import {PORTLAND} from '../samples.mjs';
import {REGULARS, TEST_LOGINS} from './people.mjs';

/** Adds the accounts that are missing, and returns them all. */
export function seedAccounts(db) {
  return Promise.all(
    [...TEST_LOGINS, ...REGULARS].map(async person => ({
      ...person,
      ...(await db.one(sql`
        INSERT INTO users (email, display_name, tier, home_city, home_lat, home_lon)
        VALUES (${person.email}, ${person.displayName}, ${person.tier},
          'Portland, Oregon', ${PORTLAND.lat}, ${PORTLAND.lon})
        ON CONFLICT (email) DO UPDATE SET tier = users.tier
        RETURNING id`)),
    })),
  );
}
