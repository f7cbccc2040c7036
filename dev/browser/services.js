import {createSocket} from '../../src/services/socket';
import {instantBilling} from '../instantBilling';
import BarcodeCamera from './BarcodeCamera';
import DateTimePicker from './DateTimePicker';
import {location} from './location';
import MapView from './map/MapView';
import {photoPicker} from './photoPicker';
import {push} from './push';
import {share} from './share';

const SESSION_KEY = 'session';

function listen(eventNames, listener) {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => window.removeEventListener(name, listener));
}

const clockSettings = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();
const ignore = () => {};

/** The browser's twin of src/device/index.js. */
export const services = {
  serverUrl: window.location.origin,
  createSocket,
  tokenStore: {
    read: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
    save: async session =>
      localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    clear: async () => localStorage.removeItem(SESSION_KEY),
  },
  network: {
    subscribe: listener =>
      listen(['online', 'offline'], () => listener(navigator.onLine)),
  },
  links: {
    initialUrl: async () => window.location.href,
    subscribe: listener =>
      listen(['popstate'], () => listener(window.location.href)),
    open: async url => void window.open(url, '_blank', 'noopener'),
    openSettings: async () => window.alert('A phone opens its settings here.'),
  },
  locale: {
    uses24HourClock: () => !clockSettings.hour12,
    timezone: () => clockSettings.timeZone,
  },
  location,
  share,
  clipboard: {copy: text => navigator.clipboard.writeText(text)},
  haptics: {tick: ignore, tap: ignore, success: ignore},
  keepAwake: {start: ignore, stop: ignore},
  randomUint32: () => crypto.getRandomValues(new Uint32Array(1))[0],
  photoPicker,
  MapView,
  DateTimePicker,
  BarcodeCamera,
  push,
  billing: instantBilling,
};
