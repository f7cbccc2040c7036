import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {focusManager} from '@tanstack/react-query';
import {createMemorySocket} from '../dev/memorySocket';
import {sampleEvent} from '../dev/samples.mjs';
import {toTimeline} from '../src/screens/chat/timeline';
import {historyQuery} from '../src/services/chat';
import {press, renderApp, signUp} from './support/renderApp';

test('a refused message waits for a retry, and the room is left in the background', async () => {
  const ada = await signUp('Ada');
  const event = await ada.post(
    '/api/events',
    sampleEvent({visibility: 'private'}),
  );
  const socket = createMemorySocket({sender: {id: ada.id, displayName: 'Ada'}});
  await renderApp({
    person: ada,
    createSocket: () => socket,
    open: {name: 'Chat', params: {kind: 'event', id: event.id}},
  });
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();

  socket.refuseNext({code: 'rate_limited', message: 'Slow down.'});
  await userEvent.paste(screen.getByLabelText('Message'), 'Who has dice?');
  await press('Send');
  expect(await screen.findByText('Not sent. Slow down.')).toBeOnTheScreen();
  await press('Retry');
  expect(await screen.findByLabelText(/^Sent at/)).toBeOnTheScreen();
  expect(screen.getAllByText('Who has dice?')).toHaveLength(1);
  expect(socket.messages).toHaveLength(1);

  act(() => focusManager.setFocused(false));
  await waitFor(() => expect(socket.rooms.size).toBe(0));
  act(() => focusManager.setFocused(true));
  await waitFor(() => expect(socket.rooms.size).toBe(1));
});

test('a slow history reply keeps later messages and drops withdrawn ones', () => {
  const history = (upTo, ...positions) => ({
    pages: [{upTo, items: positions.map(id => ({id, position: id}))}],
  });
  const {structuralSharing} = historyQuery('room');
  expect(structuralSharing(history(2, 5, 2, 1), history(4, 4, 3, 1))).toEqual(
    history(4, 5, 4, 3, 1),
  );
});

test("messages fall under the phone's days, and a new day or sender starts a run", () => {
  const message = (senderId, day, hour) => ({
    id: `${day}-${hour}`,
    sender: {id: senderId},
    createdAt: new Date(2027, 2, day, hour).toISOString(),
  });
  const rows = toTimeline({
    messages: [
      message('ben', 9, 22),
      message('ben', 9, 23),
      message('ben', 10, 0),
      message('me', 10, 8),
    ],
    unsent: [{clientId: 'draft'}],
    userId: 'me',
    now: new Date(2027, 2, 10, 9),
  });
  expect(rows.map(row => row.text ?? row.startsRun ?? row.type)).toEqual([
    'Yesterday',
    true,
    false,
    'Today',
    true,
    true,
    'unsent',
  ]);
});
