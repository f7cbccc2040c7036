import {screen} from '@testing-library/react-native';
import {sampleEvent} from '../dev/samples.mjs';
import {formGroup} from '../server/test/groups/support';
import {sampleRecurrence} from '../server/test/recurrence/support';
import {minutesAfter, minutesBetween} from '../src/utils/wallClock';
import {press, renderApp, signUp} from './support/renderApp';

let ada, group;

beforeAll(async () => {
  ada = await signUp('Ada');
  group = await formGroup(ada, [await signUp('Bo')]);
  await ada.post(
    '/api/events',
    sampleEvent({
      title: 'Soup night',
      groupId: group.id,
      visibility: 'private',
    }),
  );
});

const open = (name, params, person = ada) =>
  renderApp({person, open: {name, params}});

test('the Groups tab leads to a group, its events and its members', async () => {
  await renderApp({person: ada});
  await press('Groups', 'tab');
  await press(/Thursday Crew/);
  expect(
    await screen.findByRole('button', {name: 'Manage Bo'}),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Soup night')).toBeOnTheScreen();
});

test("a group's events have a screen of their own", async () => {
  await open('GroupEvents', {id: group.id});
  expect(await screen.findByText('Soup night')).toBeOnTheScreen();
});

test('an admin switches between members and requests', async () => {
  await open('GroupMembers', {id: group.id});
  expect(await screen.findByText('Bo')).toBeOnTheScreen();
  await press('Requests', 'tab');
  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('the group editor starts from the saved group', async () => {
  await open('GroupEditor', {group});
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(group.name);
  expect(screen.getByRole('radio', {name: 'Invite only'})).toBeChecked();
});

test('an invite link joins and shows the group', async () => {
  await open('GroupInvite', {code: group.inviteCode}, await signUp('Cy'));
  expect(await screen.findByText('3 members')).toBeOnTheScreen();
});

test('the recurrence editor shows a length as an end time', async () => {
  const recurrence = sampleRecurrence({
    rule: 'monthly_weekday',
    weekOfMonth: 5,
    time: '22:30',
  });
  await open('RecurrenceEditor', {recurrence});
  expect(await screen.findByLabelText('Ends: 01:30')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Last'})).toBeChecked();
});

test.each([
  ['19:00', '22:15', 195],
  ['22:30', '00:00', 90],
  ['10:00', '10:00', 1440],
])('%s to %s is %i minutes', (time, end, durationMinutes) => {
  expect(minutesBetween(time, end)).toBe(durationMinutes);
  expect(minutesAfter(time, durationMinutes)).toBe(end);
});
