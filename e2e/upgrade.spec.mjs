import {formGroup} from '../server/test/groups/support.js';
import {openGroup} from './support/groups.mjs';
import {signInThroughScreens, signOut} from './support/signIn.mjs';
import {expect, test} from './support/test.mjs';

test('a limit opens Plans with its reason, and buying lets the user carry on', async ({
  openPhone,
  signUp,
}) => {
  const ada = await signUp('Ada Quill');
  const phone = await openGroup(openPhone, ada, await formGroup(ada));
  await phone.button('Chat').click();
  await expect(phone.text('Group chat needs the Basic plan.')).toBeVisible();
  await expect(phone.button('Get Basic')).toBeInViewport();
  await phone.review('upgrade-reason');

  await phone.goOffline();
  await expect(phone.button('Get Basic')).toBeDisabled();
  await phone.button('Terms').scrollIntoViewIfNeeded();
  await phone.review('upgrade-offline');
  await phone.goOnline();

  await phone.button('Get Basic').click();
  await phone.button('Continue').waitFor();
  await phone.review('upgrade-bought');
  await phone.button('Continue').click();
  await phone.button('Chat').click();
  await expect(phone.field('Message')).toBeVisible();
});

test("a second account on the phone cannot restore the first one's purchase", async ({
  openPhone,
  signUp,
}) => {
  const phone = await openPhone({person: await signUp('Ada Quill')});
  await phone.tab('Profile').click();
  await phone.button('Plans').click();
  await phone.button('Get Pro').click();
  await expect(phone.text("You're on Pro")).toBeVisible();
  await phone.button('Back').click();
  await signOut(phone);

  await signInThroughScreens(phone, {newName: 'Ben Stone'});
  await phone.tab('Profile').click();
  await phone.button('Plans').click();
  await phone.button('Restore purchases').click();
  await expect(
    phone.text('That purchase belongs to another Tablemoot account.'),
  ).toBeVisible();
  await expect(phone.text("You're on Free")).toBeVisible();
});
