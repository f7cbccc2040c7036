import {test as base, expect} from '@playwright/test';
import {
  createDatabase,
  createPool,
} from '../../server/src/platform/database.js';
import {signUp} from '../../server/test/support/people.js';
import {openPhone} from './phone.mjs';

export {expect};

export const test = base.extend({
  /** `{url, db}` of the running server. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern for dependencies.
    async ({}, provide) => {
      const pool = createPool({
        databaseUrl: process.env.E2E_DATABASE_URL,
        size: 2,
        log: console,
      });
      await provide({
        url: process.env.E2E_SERVER_URL,
        db: createDatabase(pool),
      });
      await pool.end();
    },
    {scope: 'worker'},
  ],

  /** `signUp(name, {tier})` makes an account that is also an API client. */
  signUp: ({server}, provide) =>
    provide((name, options) => signUp(server, name, options)),

  async openPhone({browser}, provide) {
    const phones = [];
    await provide(async options => {
      const phone = await openPhone(browser, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.context().close()));
    expect(phones.flatMap(phone => phone.crashes)).toEqual([]);
  },
});
