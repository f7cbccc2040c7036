import {screen, waitFor} from '@testing-library/react-native';
import {sampleEvent} from '../dev/samples.mjs';
import {press, renderApp, signUp} from './support/renderApp';

async function openEvent({asHost}) {
  const host = await signUp('Ada');
  const {id} = await host.post(
    '/api/events',
    sampleEvent({notes: 'Bring a pencil.', tables: [{seatLimit: 4}]}),
  );
  const person = asHost ? host : await signUp('Bo');
  return {
    id,
    ...(await renderApp({person, open: {name: 'Event', params: {id}}})),
  };
}

test('a player registers and adds the event to their calendar', async () => {
  const {id, share} = await openEvent({asHost: false});
  expect(await screen.findByText('Bring a pencil.')).toBeOnTheScreen();
  await press('Register');
  expect(await screen.findByText('2 of 6 taken')).toBeOnTheScreen();

  await press('Add to calendar');
  await waitFor(() =>
    expect(share.file).toHaveBeenCalledWith({
      name: 'game-night.ics',
      type: 'text/calendar',
      content: expect.stringContaining(`UID:${id}`),
    }),
  );
});

test('the host sends the link', async () => {
  const {id, share} = await openEvent({asHost: true});
  await press('Share');
  await press('Send');
  expect(share.text.mock.calls[0][0].message).toMatch(
    new RegExp(`^Thursday tables\n.+/e/${id}$`, 's'),
  );
});

test('the host previews a seating plan', async () => {
  await openEvent({asHost: true});
  await press('Seat everyone');
  expect(await screen.findByText('That makes 1 table of 1.')).toBeOnTheScreen();
});
