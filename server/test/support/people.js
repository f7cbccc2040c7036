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

export const signUpAll = (server, names, options) =>
  Promise.all(names.map(name => signUp(server, name, options)));

/** The bodies of a person's notices of one kind, newest first: all, or those about one record. */
export async function noticesOf(person, kind, record) {
  const {items} = await person.get('/api/notifications');
  return items
    .filter(
      notice =>
        notice.kind === kind && (!record || notice.target.id === record.id),
    )
    .map(notice => notice.body);
}
