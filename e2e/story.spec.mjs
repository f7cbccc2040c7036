import {TOWNS} from './support/discover.mjs';
import {fillEssentials, openEditor, saveEvent} from './support/editor.mjs';
import {reviewCard} from './support/events.mjs';
import {signInThroughScreens} from './support/signIn.mjs';
import {expect, test} from './support/test.mjs';

const TOWN = TOWNS.wenatchee.name;
const TITLE = 'Patchwork by the river';

const cardOn = phone => phone.button(new RegExp(`^Board games ${TITLE}`));
const pushesOn = phone => phone.evaluate(() => window.recordedPush.shown);

async function searchTown(phone) {
  await expect(phone.text('Location is off for Tablemoot')).toBeVisible();
  await phone.field('Search for a city').fill('wenat');
  await phone.button(TOWN).click();
}

test('acceptance check 2: one hosts, a second finds it and registers, a third waits and is promoted', async ({
  openPhone,
}) => {
  test.slow();
  async function newPlayer(newName) {
    const phone = await openPhone();
    await signInThroughScreens(phone, {newName});
    return phone;
  }

  const ada = await newPlayer('Ada Quill');
  await test.step('Ada hosts a public game for two', async () => {
    await openEditor(ada);
    await fillEssentials(ada, {
      title: TITLE,
      place: {
        address: '3 N Worthen St, Wenatchee, WA',
        town: TOWN,
        kind: 'venue',
        name: 'The Market Hall',
      },
    });
    await ada.radio('Public').click();
    await ada.field('Player limit').fill('2');
    await saveEvent(ada);
    await expect(ada.heading(TITLE)).toBeVisible();
    await ada.button('Invite players').click();
    await expect(ada.heading('Share this event')).toBeVisible();
    await ada.button('Close').click();
  });

  const bo = await newPlayer('Bo Marsh');
  await test.step('Bo finds it by city and takes the last seat', async () => {
    await searchTown(bo);
    await expect(cardOn(bo)).toContainText('1 seat left');
    await cardOn(bo).click();
    await expect(bo.text('1 of 2 taken')).toBeVisible();
    await bo.review('event-open');
    await bo.button('Register').click();
    await expect(bo.text("You're going")).toBeVisible();
    await expect(ada.text('2 of 2 taken')).toBeVisible();
    await expect(ada.button('Invite players')).toBeHidden();
  });

  const cy = await newPlayer('Cy Novak');
  await test.step('Cy finds it full and waits', async () => {
    await searchTown(cy);
    await expect(cardOn(cy)).toContainText('Full');
    await cardOn(cy).click();
    await cy.button('Join waitlist').click();
    await expect(cy.text('Number 1 in line')).toBeVisible();
    await reviewCard(cy, 'Going', 'event-waiting');
    await cy.button('Back').click();
    await expect(cardOn(cy)).toContainText('Full, 1 waiting');
    await expect(cy.button(/^Waiting · /)).toContainText(TITLE);
    expect(await pushesOn(cy)).toEqual([]);
  });

  await test.step('Bo leaves, so Cy is promoted and told', async () => {
    await expect(bo.button('Cy Novak')).toBeVisible();
    await bo.button('Leave').click();
    await expect(bo.text('Someone is waiting for a seat')).toBeVisible();
    await bo.button('Leave event').click();

    await expect
      .poll(() => pushesOn(cy))
      .toMatchObject([{kind: 'promotion', title: `You're in: ${TITLE}`}]);
    await expect(cy.button(/^Going · /)).toContainText(TITLE);
    await cy.button('Inbox, 1 unread').click();
    await cy.button(/^Unread: You're in/).click();
    await expect(cy.text("You're going")).toBeVisible();
    await expect(ada.button('Bo Marsh')).toBeHidden();
    await expect(ada.button('Cy Novak')).toBeVisible();
    await expect(bo.button('Join waitlist')).toBeVisible();
  });
});
