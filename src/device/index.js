import {createSocket} from '../services/socket';
import BarcodeCamera from './BarcodeCamera';
import {clipboard} from './clipboard';
import DateTimePicker from './DateTimePicker';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {links} from './links';
import {locale} from './locale';
import {location} from './location';
import MapView from './MapView';
import {network} from './network';
import {photoPicker} from './photoPicker';
import {randomUint32} from './random';
import {share} from './share';
import {tokenStore} from './tokenStore';

/** All that App needs from a phone. An entry point may add `push` and `billing`. */
export const createDeviceServices = serverUrl => ({
  serverUrl: serverUrl.replace(/\/+$/, ''),
  createSocket,
  tokenStore,
  network,
  links,
  locale,
  location,
  share,
  clipboard,
  haptics,
  keepAwake,
  randomUint32,
  photoPicker,
  MapView,
  DateTimePicker,
  BarcodeCamera,
});
