import {BADGE_CATEGORIES} from '@tablemoot/rules/badges';
import {sampleEvent} from '../dev/samples.mjs';
import {recordActions} from '../server/src/badges/recordActions.js';
import {shiftEvent} from '../server/test/support/timeTravel.js';
import {expect, test} from './support/test.mjs';

const badge = (phone, name) => phone.getByRole('img', {name});

test('acceptance check 10: the bronze hosting badge shows once a first event completes', async ({
  openPhone,
  signUp,
  server,
}) => {
  const ada = await signUp('Ada Quill');
  const event = await ada.post(
    '/api/events',
    sampleEvent({visibility: 'private'}),
  );
  const phone = await openPhone({person: ada});
  await phone.tab('Profile').click();
  await expect(badge(phone, 'Hosting badge: Not yet')).toBeVisible();

  await shiftEvent(server.db, event.id, 'end');

  await expect(
    badge(phone, 'Hosting badge: Bronze. 1 of 5 for Silver'),
  ).toBeVisible();
  await phone.review('badges-first');
});

test('the grid shows each best medal and the way to the next, offline too', async ({
  openPhone,
  signUp,
  server,
}) => {
  const ada = await signUp('Ada Quill', {homeCity: 'London'});
  const counts = [23, 50, 12, 3, 6, 50, 20, 1];
  await server.db.transaction(async tx => {
    for (const [i, category] of Object.keys(BADGE_CATEGORIES).entries()) {
      const actions = Array.from({length: counts[i]}, (_, ref) => ({
        userId: ada.id,
        ref,
      }));
      await recordActions(tx, category, actions);
    }
  });
  const phone = await openPhone({person: ada, deviceScaleFactor: 3});
  await phone.tab('Profile').click();
  await expect(
    badge(phone, 'Hosting badge: Gold. 23 of 50 for Platinum'),
  ).toBeVisible();
  await expect(
    badge(phone, 'Attending badge: Platinum. Every tier earned'),
  ).toBeVisible();
  await phone.review('badges-grid');

  await phone.goOffline();
  await phone.button('All badges').click();
  await expect(phone.text('23 of 50 for Platinum')).toBeVisible();
  await phone.review('badges-all');
});
