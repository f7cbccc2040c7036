import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {createLocation} from '../services/location';

const isAndroid = Platform.OS === 'android';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
// As the W3C Geolocation API reports it.
const REFUSAL = {code: 1};

// On Android the library asks for a precise position on every call, even of
// someone who chose "approximate", so there the asking is done here.
Geolocation.setRNConfiguration({
  skipPermissionRequests: isAndroid,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

// After a refusal iOS never asks again, but Android does.
const wouldPrompt = async () =>
  isAndroid && !(await PermissionsAndroid.check(COARSE));

async function getCurrentPosition(onFound, onFailed, options) {
  if (await wouldPrompt()) {
    const answers = await PermissionsAndroid.requestMultiple([COARSE, FINE]);
    if (answers[COARSE] !== 'granted') return onFailed(REFUSAL);
  }
  Geolocation.getCurrentPosition(onFound, onFailed, options);
}

export const location = createLocation({getCurrentPosition}, {wouldPrompt});
