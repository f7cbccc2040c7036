import {dayFromNow, sampleEvent} from '../dev/samples.mjs';
import {PINS} from '../server/test/support/smallGazetteer.js';
import {openEditorFrom, saveEvent, test} from './support/editor.mjs';
import {pickerField, pickPlace} from './support/fields.mjs';
import {expect} from './support/test.mjs';

const hostInLondon = (host, fields) =>
  host.post(
    '/api/events',
    sampleEvent({
      visibility: 'private',
      location: {address: '9 Leake St, London', ...PINS.London},
      ...fields,
    }),
  );

test('a London event edited from a phone in Tokyo keeps its time', async ({
  host,
  openPhone,
}) => {
  const event = await hostInLondon(host);
  const phone = await openPhone({person: host, timezoneId: 'Asia/Tokyo'});
  await openEditorFrom(phone, event, 'Edit event');
  await expect(pickerField(phone, 'Starts')).toHaveText('19:00');
  await expect(phone.text('London time')).toBeVisible();
  await phone
    .field('Title')
    .fill('A title long enough to run well past the edge of its field');
  await phone.review('editor-edit');

  const request = phone.waitForRequest(sent => sent.method() === 'PATCH');
  const {title, startsAt, endsAt, timezone} = await saveEvent(phone);
  expect((await request).postDataJSON()).toEqual({
    title,
    version: event.version,
  });
  expect(event).toMatchObject({startsAt, endsAt, timezone});
  await expect(phone.heading(title)).toBeVisible();
});

test("a move to another town keeps the clock time, in that town's zone", async ({
  host,
  openPhone,
}) => {
  const event = await hostInLondon(host);
  const phone = await openPhone({person: host});
  await openEditorFrom(phone, event, 'Edit event');
  await pickPlace(phone, 'Place');
  await expect(phone.text('Los Angeles time')).toBeVisible();
  expect(await saveEvent(phone)).toMatchObject({
    localStart: event.localStart,
    timezone: 'America/Los_Angeles',
  });
});

test('an edit from a stale copy is refused, and what was typed is kept', async ({
  host,
  openPhone,
}) => {
  const event = await hostInLondon(host);
  const path = `/api/events/${event.id}`;
  const phone = await openPhone({person: host});
  await openEditorFrom(phone, event, 'Edit event');
  await phone.field('Title').fill('Typed on the phone');
  await host.patch(path, {title: 'Typed on the tablet', playerLimit: 9});

  await phone.button('Save').click();
  await expect(
    phone.text(
      'Not saved: this event was changed elsewhere (title, player limit). Save again to replace its title with yours.',
    ),
  ).toBeVisible();
  expect((await host.get(path)).title).toBe('Typed on the tablet');
  await expect(phone.field('Player limit')).toHaveValue('9');
  await phone.review('editor-stale');

  expect(await saveEvent(phone)).toMatchObject({
    title: 'Typed on the phone',
    playerLimit: 9,
  });
});

test('a limit below the going count is refused beside its field', async ({
  host,
  signUp,
  openPhone,
}) => {
  const event = await hostInLondon(host, {maxGuests: 2});
  const ada = await signUp('Ada');
  await ada.put(`/api/events/${event.id}/registration`, {
    invite: event.inviteCode,
    guests: 2,
  });
  const phone = await openPhone({person: host});
  await openEditorFrom(phone, event, 'Edit event');
  await phone.field('Player limit').fill('3');
  await phone.field('Title').scrollIntoViewIfNeeded();
  await phone.button('Save').click();
  await expect(
    phone.getByRole('alert').filter({hasText: '4'}),
  ).toBeInViewport();
});

test('"Host again" makes next week\'s event with nothing typed', async ({
  host,
  openPhone,
}) => {
  const event = await hostInLondon(host, {
    notes: 'Ring twice.',
    localEnd: `${dayFromNow(7)}T01:00`,
    tables: [{seatLimit: 4}, {seatLimit: 2}],
  });
  const phone = await openPhone({person: host});
  await openEditorFrom(phone, event, 'Host again');
  await phone.text('Set out as they were last time').scrollIntoViewIfNeeded();
  await phone.review('editor-host-again');

  const {title, notes, location} = event;
  expect(await saveEvent(phone)).toMatchObject({
    ...{title, notes, location},
    localStart: `${dayFromNow(14)}T19:00`,
    localEnd: `${dayFromNow(15)}T01:00`,
    tables: [{seatLimit: 4}, {seatLimit: 2}],
  });
  expect((await host.get(`/api/events/${event.id}`)).localStart).toBe(
    event.localStart,
  );
});
