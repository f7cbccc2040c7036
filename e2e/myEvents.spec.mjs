import {sql} from '../server/src/platform/database.js';
import {hostIn, storedCache, TOWNS} from './support/discover.mjs';
import {expect, test} from './support/test.mjs';

const LONG_TITLE =
  'The twelfth annual all-night Twilight Imperium marathon, with breakfast for whoever is left standing';

const join = (person, event) =>
  person.put(`/api/events/${event.id}/registration`, {
    invite: event.inviteCode,
  });

test('my events are sorted by role, and the next one tops Discover', async ({
  openPhone,
  signUp,
  server,
}) => {
  const town = TOWNS.eureka;
  const ada = await signUp('Ada', {homeCity: town.name});
  const host = await signUp('Wilhelmina Featherstonehaugh');
  const going = await hostIn(host, town, {
    title: LONG_TITLE,
    days: 2,
    location: {
      label: 'The back room of the Old Town Coffee and Chocolate House',
    },
  });
  const waiting = await hostIn(host, town, {
    title: 'Full house',
    playerLimit: 2,
  });
  const past = await hostIn(ada, town, {title: 'Last month'});
  await hostIn(ada, town, {
    title: 'At my place',
    days: 5,
    visibility: 'private',
  });
  await join(await signUp('Bo'), waiting);
  await Promise.all([join(ada, going), join(ada, waiting)]);
  await server.db.run(sql`
    UPDATE events SET status = 'completed', starts_at = starts_at - interval '30 days',
      ends_at = ends_at - interval '30 days' WHERE id = ${past.id}`);

  const phone = await openPhone({person: ada});
  await expect(phone.button(/^Going · /)).toContainText(LONG_TITLE);
  await phone.review('discover-next-up');

  await phone.button('My events').click();
  const titles = {
    Going: LONG_TITLE,
    Hosting: 'At my place',
    Waiting: 'Full house',
    Past: 'Last month',
  };
  const listed = phone.text(new RegExp(Object.values(titles).join('|')));
  for (const [tab, title] of Object.entries(titles)) {
    await phone.tab(tab).click();
    await expect(listed).toHaveText([title]);
    await phone.review(`my-events-${tab.toLowerCase()}`);
  }
});

test('an event that was never opened is readable offline, address included', async ({
  openPhone,
  signUp,
}) => {
  const ada = await signUp('Ada', {homeCity: 'Portland, OR'});
  const event = await hostIn(await signUp('Host'), TOWNS.eureka, {
    title: 'Kitchen table Catan',
    visibility: 'private',
    notes: 'Ring the top bell.',
    location: {kind: 'home', label: null, address: '77 Hidden Lane, Eureka'},
  });
  await join(ada, event);

  const phone = await openPhone({person: ada});
  await expect.poll(() => storedCache(phone)).toContain('Ring the top bell.');
  await phone.goOffline();
  await phone.relaunch();
  await expect(phone.text("You're offline")).toBeVisible();
  await expect(phone.button('Game')).toBeDisabled();
  await phone.review('discover-offline');

  await phone.button('My events').click();
  await phone.tab('Hosting').click();
  await expect(phone.heading("You're not hosting anything")).toBeVisible();
  await phone.review('my-events-empty-offline');
  await phone.tab('Going').click();
  await phone.button(/Kitchen table Catan/).click();
  await expect(phone.text('Ring the top bell.')).toBeVisible();
  await expect(phone.text('77 Hidden Lane').first()).toBeVisible();
});

test('a cancellation reaches the offline copy of an event that was never opened', async ({
  openPhone,
  signUp,
}) => {
  const [host, ada] = await Promise.all([signUp('Host'), signUp('Ada')]);
  const event = await hostIn(host, TOWNS.eureka, {
    visibility: 'private',
    notes: 'Ring the top bell.',
  });
  await join(ada, event);
  // Muted, so that the reason can only come from the event itself.
  await ada.patch('/api/me', {mutedNotices: ['event_cancelled']});
  const phone = await openPhone({person: ada});
  await expect.poll(() => storedCache(phone)).toContain('Ring the top bell.');

  await host.post(`/api/events/${event.id}/cancel`, {reason: 'Snowed in'});
  await phone.relaunch();
  await expect.poll(() => storedCache(phone)).toContain('Snowed in');
  await expect(phone.heading('Next up')).toBeHidden();
});
