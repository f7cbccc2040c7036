import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {createLocation} from '../services/location';

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

export const location = createLocation(Geolocation, {
  // After a refusal iOS never asks again, but Android does.
  wouldPrompt: async () =>
    Platform.OS === 'android' &&
    !(await PermissionsAndroid.check(
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    )),
});
