import {randomUUID} from 'node:crypto';
import {signIn} from '../../../dev/apiClient.mjs';
import {sql} from '../../src/platform/database.js';

/** A new account, with its fields and an API client in one object. */
export async function signUp(
  {url, db},
  displayName,
  {tier = 'free', ...profile} = {},
) {
  const person = await signIn(url, {
    email: `${randomUUID()}@example.test`,
    displayName,
    ...profile,
  });
  await db.run(sql`UPDATE users SET tier = ${tier} WHERE id = ${person.id}`);
  return {...person, tier};
}
