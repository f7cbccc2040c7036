import {openSession} from '../../server/src/auth/sessions.js';
import {createApiClient} from '../apiClient.mjs';
import {seedAccounts} from './accounts.mjs';
import {seedChat} from './chat.mjs';
import {seedCollections} from './collections.mjs';
import {seedEvents} from './events.mjs';
import {seedGroups} from './groups.mjs';

// Each step adds only what is missing, through the API, as the people would.
const STEPS = [seedCollections, seedEvents, seedGroups, seedChat];

export async function seed({url, context: {db}}) {
  const people = {};
  for (const account of await seedAccounts(db)) {
    people[account.mailbox] = {
      ...account,
      ...createApiClient(url, await openSession(db, account.id)),
    };
  }
  for (const step of STEPS) {
    // What a developer did to the accounts, such as a downgrade, can refuse a step.
    await step({db, people}).catch(error => {
      if (!(error.status < 500)) throw error;
      console.warn(`Some sample data was left out: ${error.message}`);
    });
  }
  await Promise.all(
    Object.values(people).map(person =>
      person.delete('/api/auth/sessions/current'),
    ),
  );
}
