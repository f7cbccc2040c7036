import {randomUUID} from 'node:crypto';
import {act, formGroup} from '../server/test/groups/support.js';
import {fillEssentials} from './support/editor.mjs';
import {openPicker, pickerField} from './support/fields.mjs';
import {openGroup, openGroupsTab} from './support/groups.mjs';
import {signInThroughScreens} from './support/signIn.mjs';
import {expect, test} from './support/test.mjs';

test('a new account creates, edits and deletes a group', async ({
  signUp,
  openPhone,
}) => {
  const phone = await openGroupsTab(openPhone, await signUp('Ada Byron'));
  await expect(phone.heading('Gather your table')).toBeVisible();
  await phone.review('groups-empty');

  await phone.button('Create group').click();
  await phone.field('Name').fill('Us');
  await phone.button('Save').click();
  await expect(phone.text('Name must be 3 to 50 characters.')).toBeVisible();
  await phone.review('group-editor');
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.field('Name').fill('Attic Gamers');
  await phone.button('Save').click();
  await expect(phone.heading('Attic Gamers')).toBeVisible();
  await phone.review('group-new');

  await phone.button('Group options').click();
  await phone.review('group-options');
  await phone.button('Edit group').click();
  await phone.field('Description').fill('Up the ladder, mind your head.');
  await phone.button('Save').click();
  await expect(phone.button('Save')).toBeHidden();
  await expect(phone.text('Up the ladder, mind your head.')).toBeVisible();

  await phone.button('Group options').click();
  await phone.button('Delete group').click();
  await phone.button('Delete').click();
  await expect(phone.heading('Gather your table')).toBeVisible();
});

test("acceptance check 5: a Free owner's second group opens the upgrade screen", async ({
  signUp,
  openPhone,
}) => {
  const ada = await signUp('Ada');
  await formGroup(ada);
  const phone = await openGroupsTab(openPhone, ada);
  await phone.button('New group').click();
  await phone.field('Name').fill('One Too Many');
  await phone.button('Save').click();

  await expect(phone.heading('Plans')).toBeVisible();
  await expect(
    phone.text('Owning more than 1 group needs the Basic plan.'),
  ).toBeVisible();
  expect((await ada.get('/api/me/groups')).items).toHaveLength(1);
  await phone.button('Back').click();
  await expect(phone.field('Name')).toHaveValue('One Too Many');
});

test('acceptance check 9: an invite link admits a new user until it is regenerated', async ({
  signUp,
  openPhone,
}) => {
  const ada = await signUp('Ada');
  const group = await formGroup(ada);
  const path = `/g/${group.inviteCode}`;
  const owner = await openGroup(openPhone, ada, group);

  const newcomer = await openPhone({path});
  await signInThroughScreens(newcomer, {newName: 'Bo Newman'});
  await expect(newcomer.heading(group.name)).toBeVisible();
  await expect(owner.text('Bo Newman').first()).toBeVisible();
  expect((await ada.get(`${group.path}/members`)).items[1]).toMatchObject({
    displayName: 'Bo Newman',
    status: 'active',
  });

  await owner.button('Invite').click();
  await expect(owner.text(group.inviteUrl)).toBeVisible();
  await owner.review('group-invite');
  await owner.button('New link').click();
  await owner.button('Make new link').click();
  await expect(owner.text(/\/g\/\w{10}/)).not.toHaveText(group.inviteUrl);

  const latecomer = await openPhone({person: await signUp('Cy'), path});
  await expect(latecomer.text('That invite does not work.')).toBeVisible();
  await latecomer.review('group-invite-dead');
  expect((await ada.get(group.path)).memberCount).toBe(2);
  await latecomer.button('Go to my groups').click();
  await expect(latecomer.heading('Gather your table')).toBeVisible();
});

test('a typed code joins, Free chat explains itself, and a member can leave', async ({
  signUp,
  openPhone,
}) => {
  const group = await formGroup(await signUp('Ada'));
  const phone = await openGroupsTab(openPhone, await signUp('Bo'));
  await phone.button('I have an invite').click();
  await phone.field('Invite link or code').fill('WRONG');
  await phone.button('Join').click();
  await expect(phone.text('That invite does not work.')).toBeVisible();
  await phone.review('group-enter-invite');
  await phone.field('Invite link or code').fill(group.inviteCode.toLowerCase());
  await phone.button('Join').click();

  await phone.button('Chat').click();
  await expect(phone.text('Group chat needs the Basic plan.')).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Group options').click();
  await phone.button('Leave group').click();
  await phone.button('Leave').click();
  await expect(phone.heading('Gather your table')).toBeVisible();
});

test('a request, its approval and a ban each reach the open screen', async ({
  signUp,
  openPhone,
}) => {
  const ada = await signUp('Ada Byron');
  const tag = randomUUID().slice(0, 6);
  const group = await formGroup(ada, [], {
    name: 'Café Würfel and the Very Long Table Society, Bonn',
    description: `Heavy euros on Sundays, from noon until the last train. Bring slippers and something to share. ${tag}`,
    joinPolicy: 'request',
  });
  const owner = await openGroup(openPhone, ada, group);
  const name = 'Bartholomew Featherstonehaugh';
  const visitor = await openGroupsTab(openPhone, await signUp(name));

  await visitor.tab('Find groups').click();
  await expect(visitor.text('Northside Wargamers')).toBeVisible();
  await visitor.review('groups-find');
  await visitor.field('Search groups').fill('zzzz');
  await expect(visitor.heading('No groups match')).toBeVisible();
  await visitor.field('Search groups').fill(`CAFE wurfel ${tag}`);
  await visitor.text(group.name).click();
  await visitor.button('Ask to join').click();
  await expect(visitor.button('Withdraw request')).toBeEnabled();
  await visitor.review('group-requested');

  await expect(owner.button(`Approve ${name}`)).toBeVisible();
  await owner.review('group-requests');
  await owner.button(`Approve ${name}`).click();
  await expect(visitor.button('Host an event')).toBeVisible();

  await expect(owner.heading('Join requests')).toBeHidden();
  await owner.button(`Manage ${name}`).click();
  await owner.review('group-member-menu');
  await owner.button('Ban from group').click();
  await owner.button('Ban').click();
  await expect(visitor.heading('Not available')).toBeVisible();
  await visitor.review('group-gone');

  await owner.button('Group options').click();
  await owner.button('Manage members').click();
  await owner.tab('Banned').click();
  await owner.button(`Manage ${name}`).click();
  await owner.button('Lift the ban').click();
  await expect(owner.heading('Nobody is banned')).toBeVisible();
});

test('an owner hands the group over in order to leave', async ({
  signUp,
  openPhone,
}) => {
  const [ada, bo, cy] = await Promise.all(
    ['Ada Byron', 'Bo Diddley', 'Cy Twombly'].map(name => signUp(name)),
  );
  const group = await formGroup(ada, [bo, cy]);
  await act(ada, group, 'promote', bo);
  const phone = await openGroup(openPhone, ada, group);
  await phone.button('Group options').click();
  await phone.button('Leave group').click();
  await phone.button('See members').click();
  await expect(phone.tab('Banned')).toBeVisible();
  await phone.review('group-members');
  await phone.button('Manage Bo Diddley').click();
  await phone.button('Make owner').click();
  await phone.button('Hand over').click();
  await expect(phone.text('Bo Diddley now owns the group')).toBeVisible();
  await expect(phone.button('Manage Bo Diddley')).toBeHidden();

  await phone.text('Cy Twombly').click();
  await expect(phone.heading('Cy Twombly')).toBeVisible();
});

test('an event hosted from a group appears in it', async ({
  signUp,
  openPhone,
}) => {
  const ada = await signUp('Ada Byron', {tier: 'basic'});
  const group = await formGroup(ada);
  await formGroup(ada, [], {name: 'Office Lunch League'});
  const phone = await openGroup(openPhone, ada, group);
  await phone.button('Host an event').click();
  await expect(pickerField(phone, 'Group')).toHaveText(group.name);
  await fillEssentials(phone, {title: 'First night'});

  const sheet = await openPicker(phone, 'Group');
  await expect(sheet.getByText('Office Lunch League')).toBeVisible();
  await phone.review('group-picker');
  await sheet.getByText(group.name).click();
  await phone.button('Save').click();
  await expect(phone.heading('First night')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.getByRole('button', {name: 'First night'})).toBeVisible();

  await phone.button('Chat').click();
  await expect(phone.field('Message')).toBeVisible();
});

test('offline, a group stays readable and its edits are disabled', async ({
  signUp,
  openPhone,
}) => {
  const ada = await signUp('Ada Byron');
  const group = await formGroup(ada);
  const phone = await openGroup(openPhone, ada, group);
  await expect(phone.text('Ada Byron')).toBeVisible();
  await phone.goOffline();
  await expect(phone.text("You're offline")).toBeVisible();
  await phone.review('group-offline');
  await phone.button('Group options').click();
  await expect(phone.button('Delete group')).toBeDisabled();
  await phone.button('Edit group').click();
  await expect(phone.button('Save')).toBeDisabled();
});

test('leaving during a slow save keeps the tabs, and the group still arrives', async ({
  signUp,
  openPhone,
}) => {
  const phone = await openGroupsTab(openPhone, await signUp('Ada Byron'));
  let answer;
  const held = new Promise(resolve => (answer = resolve));
  await phone.route('**/api/groups', route =>
    held.then(() => route.fallback()),
  );
  await phone.button('Create group').click();
  await phone.field('Name').fill('Attic Gamers');
  await phone.button('Save').click();
  await expect(phone.button('Save')).toBeDisabled();
  await phone.button('Back').click();

  const listed = phone.waitForResponse('**/api/me/groups');
  answer();
  await listed;
  await expect(phone.text('Attic Gamers')).toBeVisible();
  await expect(phone.tab('Groups')).toBeVisible();
});

test('a card that fails to load says so in place, and can be tried again', async ({
  signUp,
  openPhone,
}) => {
  const ada = await signUp('Ada Byron');
  const group = await formGroup(ada);
  const phone = await openGroupsTab(openPhone, ada);
  const events = `**${group.path}/events`;
  await phone.route(events, route =>
    route.fulfill({
      status: 503,
      json: {error: {message: 'The server is busy.'}},
    }),
  );
  await phone.text(group.name).click();
  await expect(phone.text('The server is busy.')).toBeVisible();
  await phone.review('group-card-failed');

  await phone.unroute(events);
  await phone.button('Try again').click();
  await expect(phone.text('Nothing on the calendar yet.')).toBeVisible();
});
