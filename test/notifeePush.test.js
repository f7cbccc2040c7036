// Against Notifee's own mock: this checks our side, not a phone's tray.
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTICE = {
  id: 'n1',
  title: 'D&D <b>night',
  body: 'Bo is going.',
  target: {type: 'badges'},
};
const SHOWN = {data: {notice: JSON.stringify(NOTICE)}};

function launch({allowed = true, initial = null} = {}) {
  jest.resetModules();
  const {AppState, Platform} = require('react-native');
  const {default: notifee, EventType} = require('@notifee/react-native');
  AppState.currentState = 'active';
  notifee.getInitialNotification.mockResolvedValue(initial);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: Number(allowed),
  });
  const {notifeePush: push} = require('../dev/native/notifeePush');
  const [onEvent] = notifee.onForegroundEvent.mock.calls[0];
  const play = name =>
    onEvent({type: EventType[name], detail: {notification: SHOWN}});
  return {notifee, push, play, isAndroid: Platform.OS === 'android'};
}

test('permission is asked at the first notice, not at launch', async () => {
  const {notifee, push, isAndroid} = launch();
  expect(await push.register()).toBe(await push.register());
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await Promise.all([push.show(NOTICE), push.show(NOTICE)]);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    ...SHOWN,
    id: 'n1',
    title: isAndroid ? 'D&amp;D &lt;b>night' : NOTICE.title,
  });
});

test('show rejects when notifications are refused', async () => {
  const {notifee, push} = launch({allowed: false});
  await expect(push.show(NOTICE)).rejects.toThrow('turned off');
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('the tap that launched the app waits for a listener, and a dismissal is no tap', async () => {
  const {push, play, isAndroid} = launch({initial: {notification: SHOWN}});
  await (isAndroid ? push.register() : play('PRESS'));

  const listener = jest.fn();
  push.onMessage(listener);
  await play('DISMISSED');
  expect(listener.mock.calls).toEqual([[NOTICE]]);
  await play('PRESS');
  expect(listener).toHaveBeenCalledTimes(2);
});
