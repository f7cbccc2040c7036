import {dayFromNow} from '../dev/samples.mjs';
import {shiftEvent} from '../server/test/support/timeTravel.js';
import {answer, hostInSalem, reviewCard} from './support/events.mjs';
import {expect, test} from './support/test.mjs';

test('a party waits whole, and sits once it is small enough', async ({
  openPhone,
  signUp,
}) => {
  const event = await hostInSalem(await signUp('Ada'), {
    playerLimit: 3,
    maxGuests: 2,
    gameSystem: 'pokemon',
  });
  const phone = await openPhone({person: await signUp('Bo'), path: event.link});
  await phone.button('Register').click();
  await phone.radio('Me and 2 guests').click();
  await phone.review('event-guests');
  await answer(phone, 'Bringing anyone?', 'Wait for 3 seats');
  await expect(phone.text('3 on the waitlist')).toBeVisible();

  await phone.button('Change guests').click();
  await phone.radio('Me and 1 guest').click();
  await answer(phone, 'Bringing anyone?', 'Save guests');
  await expect(phone.text('3 of 3 taken')).toBeVisible();

  await phone.button('Leave').click();
  await expect(phone.text('2 seats left')).toBeVisible();
});

test('a player confirms on the last day, and the host sees it and checks them in', async ({
  openPhone,
  signUp,
  server,
}) => {
  const [ada, bo] = [await signUp('Ada'), await signUp('Bo')];
  const event = await hostInSalem(
    ada,
    {gameSystem: 'yugioh', format: 'Genesys', points: 100},
    [bo],
  );
  await shiftEvent(server.db, event.id, 'reminder');
  const player = await openPhone({person: bo, path: event.link});
  const host = await openPhone({person: ada, path: event.link});

  await expect(player.button('Give up seat')).toBeVisible();
  await player.review('event-still-coming');
  await player.button('Confirm').click();
  await expect(player.heading('Still coming?')).toBeHidden();
  await expect(host.button('Bo')).toContainText('Confirmed');
  await host.getByRole('checkbox', {name: 'Check in Bo'}).click();
  await expect(host.text('1 confirmed · 1 checked in')).toBeVisible();
  await reviewCard(host, 'Going', 'event-check-in');
});

test('an open screen follows a new time, the start and the end', async ({
  openPhone,
  signUp,
  server,
}) => {
  const ada = await signUp('Ada');
  const event = await hostInSalem(ada);
  const phone = await openPhone({
    person: await signUp('Bo'),
    path: event.link,
    timezoneId: 'Asia/Tokyo',
    locale: 'en-US',
  });
  await expect(phone.text('7:00 – 10:00 PM Los Angeles time')).toBeVisible();
  await ada.patch(event.path, {localStart: `${dayFromNow(7)}T20:00`});
  await expect(phone.text('8:00 – 10:00 PM')).toBeVisible();

  await phone.clock.setSystemTime(new Date(event.endsAt) - 60_000);
  await expect(phone.text('Registration has closed')).toBeVisible();
  await expect(phone.button('Register')).toBeHidden();
  await phone.review('event-started');
  await shiftEvent(server.db, event.id, 'end');
  await expect(phone.text('Finished')).toBeVisible();
});

test('offline, an event stays readable and cannot be changed', async ({
  openPhone,
  signUp,
}) => {
  const bo = await signUp('Bo');
  const event = await hostInSalem(await signUp('Ada'), {}, [bo]);
  const phone = await openPhone({person: bo, path: event.link});
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .toContain('bringItems');
  await phone.goOffline();
  await phone.goto(event.link);
  await expect(phone.text("You're offline")).toBeVisible();
  await expect(phone.text('150 High St SE, Salem')).toBeVisible();
  await expect(phone.button('Leave')).toBeDisabled();
  await phone.review('event-offline');
});

test('long text folds, a name opens its player, and an event can be reported', async ({
  openPhone,
  signUp,
}) => {
  const name = 'Wolfeschlegelsteinhausen Berge';
  const event = await hostInSalem(await signUp(name), {
    title:
      'The annual midwinter grand tournament of painted armies, with a raffle, a swap table and hot soup',
    visibility: 'private',
    gameSystem: 'warhammer40k',
    format: 'Strike Force',
    structure: 'swiss',
    rounds: 5,
    points: 2000,
    difficulty: 'intermediate',
    localEnd: `${dayFromNow(9)}T16:00`,
    rulesText: 'Bring three copies of your list. '.repeat(30),
  });
  const phone = await openPhone({
    person: await signUp('Bo'),
    path: `${event.link}?invite=${event.inviteCode}`,
  });
  await expect(phone.text('5 rounds')).toBeVisible();
  await phone.review('event-long');
  await reviewCard(phone, 'About', 'event-about');
  await phone.button('Read more').click();
  await expect(phone.button('Read more')).toBeHidden();

  await phone.button('Report this event').click();
  await phone.getByRole('radio').first().click();
  await answer(phone, 'Report this event', 'Send report');
  await phone.button(name).click();
  await expect(phone.heading(name)).toBeVisible();
});

test('chat opens with a seat, and the roster fills the first-player picker', async ({
  openPhone,
  signUp,
}) => {
  const event = await hostInSalem(await signUp('Ada'), {gameIds: [13]});
  const phone = await openPhone({person: await signUp('Bo'), path: event.link});
  await reviewCard(phone, 'Games', 'event-games');
  await phone.tab('Chat').click();
  await expect(phone.heading('Chat is for the players')).toBeVisible();
  await phone.review('event-chat-closed');
  await phone.button('Register').click();
  await phone.field('Message').fill('Is there parking?');
  await phone.button('Send').click();
  await expect(phone.text('Is there parking?')).toBeVisible();
  await phone.review('event-chat');

  await phone.tab('Details').click();
  await phone.button('Who goes first?').click();
  await expect(phone.getByRole('checkbox')).toHaveText(['Ada', 'Bo']);
});
