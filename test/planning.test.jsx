import {screen, userEvent} from '@testing-library/react-native';
import {sampleEvent} from '../dev/samples.mjs';
import {press, renderApp, seededPro} from './support/renderApp';

test('a plan is opened, voted on and finalized at the usual place', async () => {
  const admin = seededPro();
  const {id: groupId} = await admin.post('/api/groups', {
    name: 'Planners',
    joinPolicy: 'invite',
  });
  await admin.post(
    '/api/events',
    sampleEvent({groupId, visibility: 'private'}),
  );
  await renderApp({
    person: admin,
    open: {name: 'PlanEditor', params: {groupId}},
  });

  await userEvent.paste(await screen.findByLabelText('Title'), 'Spring night');
  await press('Add a date');
  await press('Add this date');
  await press('Start voting');

  await press('Maybe', 'radio');
  expect(await screen.findByText('1 point · 1 maybe')).toBeOnTheScreen();
  await press('Finalize');
  expect(
    await screen.findByRole('button', {name: /^Place: .*Meeple Cellar/}),
  ).toBeOnTheScreen();
  await press('Create the event');
  expect(await screen.findByText('Finalized')).toBeOnTheScreen();
});
