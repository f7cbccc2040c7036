import {act, screen, waitFor} from '@testing-library/react-native';
import {createRecordingPush} from '../dev/recordingPush';
import {sampleEvent} from '../dev/samples.mjs';
import {navigationRef} from '../src/navigation/openWhenReady';
import {press, renderApp, signUp} from './support/renderApp';

async function hostWithNotice() {
  const host = await signUp('Ada', {homeCity: 'Portland, OR'});
  const {id, inviteCode} = await host.post(
    '/api/events',
    sampleEvent({visibility: 'private'}),
  );
  await (
    await signUp('Bo')
  ).put(`/api/events/${id}/registration`, {invite: inviteCode});
  const {items} = await host.get('/api/notifications');
  return {host, notice: items[0]};
}

const expectOpenedAndRead = ({host, notice}) =>
  waitFor(async () => {
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Event',
      params: {id: notice.target.id},
    });
    expect(await host.get('/api/notifications/unread')).toEqual({count: 0});
  });

test('the bell leads to the inbox, and a notice to its event', async () => {
  const story = await hostWithNotice();
  await renderApp({person: story.host});
  await press('Inbox, 1 unread');
  await press(/^Unread: Thursday tables. Bo is going/);
  await expectOpenedAndRead(story);
});

test.each([
  ['there is no PushService', undefined],
  [
    'notifications are turned off',
    {...createRecordingPush(), show: () => Promise.reject(new Error('Off.'))},
  ],
])('a notice is a banner when %s', async (_case, push) => {
  const story = await hostWithNotice();
  const {socket} = await renderApp({person: story.host, push});
  await screen.findByLabelText('Inbox, 1 unread');

  await act(async () => socket.deliver('notification', story.notice));
  expect(await screen.findByText(/Bo is going/)).toBeOnTheScreen();
  await press('Open');
  await expectOpenedAndRead(story);
});

test('a tap that launched the app opens its screen', async () => {
  const story = await hostWithNotice();
  const onMessage = jest
    .fn(() => () => {})
    .mockImplementationOnce(listener => {
      listener(story.notice);
      return () => {};
    });
  await renderApp({
    person: story.host,
    push: {...createRecordingPush(), onMessage},
  });
  await expectOpenedAndRead(story);
});
