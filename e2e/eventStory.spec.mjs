import {fillEssentials, openEditor, saveEvent} from './support/editor.mjs';
import {reviewCard} from './support/events.mjs';
import {signInThroughScreens} from './support/signIn.mjs';
import {expect, test} from './support/test.mjs';

const TITLE = 'Two-player duels';
const TOWN = 'Astoria, Oregon';

test('acceptance check 2: one hosts, a second registers, and a third waits, is promoted and gets a push', async ({
  openPhone,
}) => {
  test.slow();
  async function arrive(newName) {
    const phone = await openPhone();
    await signInThroughScreens(phone, {newName});
    return phone;
  }
  async function findEvent(name) {
    const phone = await arrive(name);
    await phone.field('Search for a city').fill('astoria or');
    await phone.button(TOWN).click();
    await phone.text(TITLE).first().click();
    return phone;
  }

  const host = await arrive('Ada Quill');
  await openEditor(host);
  await fillEssentials(host, {
    title: TITLE,
    place: {
      address: '12 Pier St, Astoria, OR',
      town: TOWN,
      kind: 'venue',
      name: 'The Net Loft',
    },
  });
  await host.radio('Public').click();
  await host.field('Player limit').fill('2');
  await saveEvent(host);

  const second = await findEvent('Bo Marsh');
  await expect(second.text('1 of 2 taken')).toBeVisible();
  await second.review('event-open');
  await second.button('Register').click();
  await expect(second.text("You're going")).toBeVisible();

  const third = await findEvent('Cy Novak');
  await third.button('Join waitlist').click();
  await expect(third.text('Number 1 in line')).toBeVisible();
  await reviewCard(third, 'Going', 'event-waiting');

  await expect(second.button('Cy Novak')).toBeVisible();
  await second.button('Leave').click();
  await expect(second.text('Someone is waiting for a seat')).toBeVisible();
  await second.button('Leave event').click();

  await expect(third.text("You're going")).toBeVisible();
  await expect
    .poll(() =>
      third.evaluate(() => window.recordedPush.shown.map(push => push.title)),
    )
    .toEqual([`You're in: ${TITLE}`]);
  await expect(host.button('Bo Marsh')).toBeHidden();
  await expect(host.button('Cy Novak')).toBeVisible();
  await expect(second.button('Join waitlist')).toBeVisible();
});
