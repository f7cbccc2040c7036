import {screen, userEvent} from '@testing-library/react-native';
import {sampleEvent} from '../dev/samples.mjs';
import {press, renderApp, signUp} from './support/renderApp';

test('a new event asks only for a title, a place and a date', async () => {
  await renderApp({person: await signUp('Hana'), open: {name: 'EventEditor'}});
  await press('Save');

  expect(await screen.findByText('Choose where to play.')).toBeOnTheScreen();
  expect(screen.getAllByRole('alert')).toHaveLength(3);
  expect(screen.getByText('Beginner: rules taught')).toBeOnTheScreen();
});

test('an edit opens on the event and saves', async () => {
  const person = await signUp('Hana');
  const {id} = await person.post(
    '/api/events',
    sampleEvent({visibility: 'private'}),
  );
  await renderApp({person, open: {name: 'EventEditor', params: {id}}});

  await userEvent.paste(
    await screen.findByDisplayValue('Thursday tables'),
    'Friday tables',
  );
  await press('Save');

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  expect((await person.get(`/api/events/${id}`)).title).toBe('Friday tables');
});
