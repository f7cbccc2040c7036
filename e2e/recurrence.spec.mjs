import {WEEKDAYS} from '@tablemoot/rules/recurrence';
import {sql} from '../server/src/platform/database.js';
import {formGroup} from '../server/test/groups/support.js';
import {startRecurrence, weekdayIn} from '../server/test/recurrence/support.js';
import {pickerField, pickPlace, pickTime} from './support/fields.mjs';
import {openGroup} from './support/groups.mjs';
import {expect, test} from './support/test.mjs';

test('an admin sets up a weekly night, changes it and stops it', async ({
  signUp,
  openPhone,
}) => {
  const [ada, bo] = [
    await signUp('Ada Byron', {tier: 'basic'}),
    await signUp('Bo Diddley'),
  ];
  const group = await formGroup(ada, [bo]);
  const weekday = weekdayIn(3);
  const nights = async () => (await bo.get(`${group.path}/events`)).items;
  const phone = await openGroup(openPhone, ada, group);

  await phone.button('Add a recurring night').click();
  await phone.button('Save').click();
  await expect(phone.text('Choose where to play.')).toBeVisible();
  await expect(phone.text('Check the marked fields above.')).toBeInViewport();
  await phone.review('recurrence-errors');
  await phone.field('Title').fill('Midweek meeples');
  await pickPlace(phone, 'Place');
  await phone.radio('Monthly').click();
  await phone.review('recurrence-editor');
  await phone.radio('Weekly').click();
  await phone.radio(WEEKDAYS[weekday].slice(0, 3)).click();
  await pickTime(phone, 'Ends', '00:30');
  await expect(phone.text('The next day')).toBeVisible();
  await phone.radio('Private').scrollIntoViewIfNeeded();
  await phone.review('recurrence-editor-end');
  await phone.button('Save').click();

  await expect(phone.text(`Every ${WEEKDAYS[weekday]}, 19:00`)).toBeVisible();
  await phone.review('group-events');
  await phone.button('All events').click();
  await expect(phone.text('Midweek meeples').first()).toBeVisible();
  await phone.review('group-all-events');
  await phone.button('Back').click();

  await phone.button('Manage Midweek meeples').click();
  await phone.button('Edit recurring night').click();
  await expect(pickerField(phone, 'Ends')).toHaveText('00:30');
  await pickTime(phone, 'Starts', '18:00');
  await phone.button('Save').click();
  await expect(phone.text(`Every ${WEEKDAYS[weekday]}, 18:00`)).toBeVisible();
  const made = await nights();
  expect(made.map(night => night.localEnd.slice(11))).toEqual(
    Array(4).fill('23:30'),
  );

  await bo.put(`/api/events/${made[0].id}/registration`);
  await phone.button('Manage Midweek meeples').click();
  await phone.button('Stop recurring night').click();
  await expect(
    phone.text(
      'This cancels 4 upcoming nights. 1 registered player will be told.',
    ),
  ).toBeVisible();
  await phone.review('recurrence-stop');
  await phone.button('Stop it').click();
  await expect(phone.text('Nothing on the calendar yet.')).toBeVisible();
  expect(await nights()).toEqual([]);
});

test('after a downgrade a night shows as paused, and a new one asks for an upgrade', async ({
  server,
  signUp,
  openPhone,
}) => {
  const {host, group} = await startRecurrence({signUp});
  await server.db.run(
    sql`UPDATE users SET tier = 'free' WHERE id = ${host.id}`,
  );
  const phone = await openGroup(openPhone, host, group);
  await expect(phone.text(/^Paused/)).toBeVisible();
  await phone.button('Manage Bo').scrollIntoViewIfNeeded();
  await phone.review('recurrence-paused');
  await phone.button('Add a recurring night').click();
  await expect(
    phone.text('A recurring night needs the Basic plan.'),
  ).toBeVisible();
});
