import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {nanoid} from '@reduxjs/toolkit';
import {AppState, Platform} from 'react-native';

const TOKEN_KEY = 'push:token';

let listener = null;
// A tap that launched the app arrives before anything listens.
let waitingTap = null;
let permissionRequest = null;

function passOnTap(notification) {
  const notice = JSON.parse(notification.data.notice);
  if (listener) listener(notice);
  else waitingTap = notice;
}

async function onEvent({type, detail}) {
  if (type === EventType.PRESS) passOnTap(detail.notification);
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);
// iOS reports a launching tap as an ordinary event.
if (Platform.OS === 'android')
  notifee
    .getInitialNotification()
    .then(launch => launch && passOnTap(launch.notification));

async function mayNotify() {
  // The system can only ask while the app is in front.
  if (AppState.currentState === 'active')
    await (permissionRequest ??= notifee.requestPermission());
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

// Android reads a notification's title and body as HTML.
const asPlainText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

/** A PushService with no vendor: it shows what the app hears over its socket. */
export const notifeePush = {
  async register() {
    const token =
      (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${nanoid()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  async show(notice) {
    if (!(await mayNotify())) throw new Error('Notifications are turned off.');
    const channelId = await notifee.createChannel({
      id: 'activity',
      name: 'Game night activity',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      // A folded notice keeps its id, so it replaces its earlier self.
      id: notice.id,
      title: asPlainText(notice.title),
      body: asPlainText(notice.body),
      data: {notice: JSON.stringify(notice)},
      android: {channelId, pressAction: {id: 'default'}},
    });
  },

  onMessage(onTap) {
    listener = onTap;
    if (waitingTap) onTap(waitingTap);
    waitingTap = null;
    return () => {
      listener = null;
    };
  },
};
