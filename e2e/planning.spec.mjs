import {dayFromNow} from '../dev/samples.mjs';
import {
  AZUL,
  CATAN,
  EARLIER,
  groupOfThree,
  LATER,
  startPlan,
} from '../server/test/planning/support.js';
import {pickDate, pickPlace, pickTime} from './support/fields.mjs';
import {openGroup} from './support/groups.mjs';
import {openFromInbox} from './support/inbox.mjs';
import {expect, test} from './support/test.mjs';

const rowsOf = (phone, name) =>
  phone.getByRole('list', {name}).getByRole('listitem');

/** Matches how the app names a 19:00 start on that day. */
const named = localStart =>
  new RegExp(`\\w{3} ${Number(localStart.slice(8, 10))} \\w{3}[ \\d]*, 19:00`);

async function openPlan(openPhone, person, group) {
  const phone = await openGroup(openPhone, person, group);
  await phone.getByRole('button', {name: /^Spring night/}).click();
  return phone;
}

for (const [order, dateA, dateB, winningVotes] of [
  ['B is earlier and ranks first', LATER, EARLIER, '1 yes, 2 maybe'],
  ['A is earlier and ranks first', EARLIER, LATER, '2 yes, 1 no'],
]) {
  test(`acceptance check 3: in a 4 to 4 tie, ${order}`, async ({
    signUp,
    openPhone,
  }) => {
    const {ada, ben, cy, vote} = await startPlan(signUp, {
      dates: [dateA, dateB],
    });
    // A far-off zone must not move the dates.
    const phone = await openPhone({person: cy, timezoneId: 'Asia/Tokyo'});
    await openFromInbox(phone, 'opened a plan');
    const rows = rowsOf(phone, 'Dates');
    async function answer(date, name, tally) {
      const row = rows.filter({hasText: named(date)});
      await row.getByRole('radio', {name}).click();
      await expect(row).toContainText(tally);
    }

    await answer(dateA, 'No', '1 no');
    await answer(dateB, 'Maybe', '1 maybe');
    await vote(ada, dateA, 'yes');
    await vote(ben, dateA, 'yes');
    await expect(rows.first()).toContainText(named(dateA));
    await vote(ada, dateB, 'yes');
    await vote(ben, dateB, 'maybe');

    await expect(rows).toContainText([
      `4 points · ${winningVotes}`,
      '4 points',
    ]);
    await expect(rows).toContainText([named(EARLIER), named(LATER)]);
    await expect(phone.button('Finalize')).toBeHidden();
    await phone.review('plan-voter');
  });
}

test('acceptance check 4: finalizing makes an event with two tables', async ({
  signUp,
  openPhone,
}) => {
  const {ada, ben, group, path, vote, suggest} = await startPlan(signUp);
  await vote(ben, LATER, 'yes');
  await suggest(ben, CATAN);
  await suggest(ada, AZUL);
  const phone = await openPlan(openPhone, ada, group);
  await expect(rowsOf(phone, 'Dates')).toHaveCount(2);
  await phone.review('plan-creator');

  await phone.getByRole('checkbox', {name: 'Approve Azul'}).click();
  await expect(rowsOf(phone, 'Games').first()).toContainText(
    /Azul.*1 approval/,
  );
  await phone.button('Add a table').click();
  for (const [table, game] of [
    ['Table 1', 'Azul'],
    ['Table 2', 'Catan'],
  ]) {
    await phone.button(`${table}: Choose a game`).click();
    await phone.review('plan-table-sheet');
    await phone
      .getByRole('dialog', {name: table})
      .getByRole('radio', {name: game})
      .click();
    await expect(
      phone.getByRole('button', {name: `${table}: ${game}`}),
    ).toBeEnabled();
  }
  await phone.review('plan-tables');

  await phone.button('Finalize').click();
  await phone.button('Create the event').click();
  await expect(phone.text('Choose where to play.')).toBeVisible();
  await phone.review('plan-finalize-error');
  await pickPlace(phone, 'Place');
  await phone.radio('Advanced').click();
  await phone.review('plan-finalize');
  await phone.button('Create the event').click();

  await phone.text(/^Finalized$/).scrollIntoViewIfNeeded();
  await expect(phone.getByRole('radio')).toHaveCount(0);
  await phone.review('plan-finalized');
  const event = await ben.get(`/api/events/${(await ben.get(path)).eventId}`);
  expect(event.tables.map(table => table.gameId)).toEqual([AZUL, CATAN]);
  expect(event).toMatchObject({
    localStart: LATER,
    playerLimit: 8,
    difficulty: 'advanced',
  });
  await phone.button('Open event').click();
  await expect(phone.tab('Chat')).toBeVisible();
});

test("an admin opens a plan, and picks from the host's collection once they share it", async ({
  signUp,
  openPhone,
}) => {
  const {ada, ben, group} = await groupOfThree(signUp);
  await ben.get(`/api/games/${AZUL}`);
  await ben.put(`/api/collection/${AZUL}`);
  const adas = await openGroup(openPhone, ada, group);
  await adas.button('Plan a night').click();
  await adas.button('Start voting').click();
  await expect(adas.text('Title is required.')).toBeVisible();

  await adas
    .field('Title')
    .fill('The long-awaited all-day midwinter marathon, with soup');
  await adas.button('Host: Ada Lovelace').click();
  await adas.review('plan-host-sheet');
  await adas.radio('Ben Okri').click();
  await adas.button('Add a date').click();
  await pickDate(adas, 'Day', dayFromNow(12));
  await pickTime(adas, 'Starts', '18:30');
  await adas.review('plan-date-sheet');
  await adas.button('Add this date').click();
  await adas.review('plan-editor');
  await adas.button('Start voting').click();
  await expect(rowsOf(adas, 'Dates')).toContainText(['18:30']);
  await expect(adas.text('The host has not shared')).toBeVisible();
  await adas.review('plan-new');

  const bens = await openPhone({person: ben});
  await openFromInbox(bens, 'chose you as the host');
  await bens.toggle('Share my collection').click();
  await bens.review('plan-host');
  await adas.button('Suggest a game').click();
  await adas.radio("Host's collection").click();
  await adas.button('Azul').click();
  await expect(rowsOf(bens, 'Games')).toContainText(['Azul']);

  await bens.button('Plan chat').click();
  await expect(bens.heading('No messages yet')).toBeVisible();
  await bens.review('chat-empty');
});

test('the creator renames a plan, removes its dates and cancels it', async ({
  signUp,
  openPhone,
}) => {
  const {ada, group} = await startPlan(signUp, {dates: [EARLIER]});
  const phone = await openPlan(openPhone, ada, group);
  await phone.button('Plan options').click();
  await phone.button('Edit plan').click();
  await phone.field('Title').fill('Summer night');
  await phone.button('Save').click();
  await expect(phone.heading('Summer night')).toBeVisible();

  await phone.goOffline();
  await expect(phone.radio('Yes')).toBeDisabled();
  await expect(phone.button('Finalize')).toBeDisabled();
  await phone.review('plan-offline');
  // The socket stays down: one's own edits must show without it.
  await phone.routeWebSocket(/socket\.io/, socket => socket.close());
  await phone.goOnline();

  await rowsOf(phone, 'Dates')
    .getByRole('button', {name: /^Remove/})
    .click();
  await phone.button('Remove').click();
  await expect(phone.button('Add a date to finalize')).toBeDisabled();
  await phone.review('plan-empty');
  await phone.button('Plan options').click();
  await phone.button('Cancel plan').click();
  await phone.button('Yes, cancel it').click();
  await expect(phone.text('This plan ended without an event.')).toBeVisible();
  await phone.button('Back').click();
  const row = phone.getByRole('button', {name: /^Summer night/});
  await expect(row).toContainText('Cancelled');
  await row.scrollIntoViewIfNeeded();
  await phone.review('group-plans');
});

test('the last of two quick answers is the one that counts', async ({
  signUp,
  openPhone,
}) => {
  const {ada, group, path} = await startPlan(signUp, {dates: [EARLIER]});
  const phone = await openPlan(openPhone, ada, group);
  let arrive;
  const held = new Promise(resolve => (arrive = resolve));
  const answerOf = request => request.postDataJSON()?.value;
  await phone.route('**/vote', async route => {
    if (answerOf(route.request()) === 'yes') await held;
    await route.fallback();
  });
  const saves = ['yes', 'no'].map(answer =>
    phone.waitForResponse(reply => answerOf(reply.request()) === answer),
  );

  await phone.radio('Yes').click();
  await phone.radio('No').click();
  await expect(phone.radio('No')).toBeChecked();
  arrive();
  await Promise.all(saves);
  expect((await ada.get(path)).dates[0].myVote).toBe('no');
});
