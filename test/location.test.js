import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {location} from '../src/device/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const {ACCESS_COARSE_LOCATION} = PermissionsAndroid.PERMISSIONS;
const PROMPTS_OF_OURS = Platform.OS === 'android' ? 1 : 0;

/** A phone that has not been asked yet, whose owner will allow at most a rough position. */
function phoneThat({allows, hasFix = true}) {
  const granted = new Set();
  Geolocation.getCurrentPosition.mockImplementation((onFound, onFailed) => {
    // Without permission, Android's module says only that it has no provider.
    if (!allows) onFailed({code: Platform.OS === 'ios' ? 1 : 2});
    else if (hasFix) onFound({coords: {latitude: 45, longitude: -122}});
    else onFailed({code: 3});
  });
  PermissionsAndroid.check = async name => granted.has(name);
  PermissionsAndroid.requestMultiple = jest.fn(async names => {
    if (allows) granted.add(ACCESS_COARSE_LOCATION);
    return Object.fromEntries(
      names.map(name => [name, granted.has(name) ? 'granted' : 'denied']),
    );
  });
  return PermissionsAndroid.requestMultiple;
}

test('a refusal is reported as denied, and a quiet check does not ask again', async () => {
  const prompt = phoneThat({allows: false});
  await expect(location.locate()).rejects.toMatchObject({code: 'denied'});
  await expect(location.locate({quietly: true})).rejects.toMatchObject({
    code: 'denied',
  });
  expect(prompt).toHaveBeenCalledTimes(PROMPTS_OF_OURS);
});

test('an approximate position is enough, and is asked for once', async () => {
  const prompt = phoneThat({allows: true});
  await location.locate();
  expect(await location.locate()).toEqual({lat: 45, lon: -122});
  expect(prompt).toHaveBeenCalledTimes(PROMPTS_OF_OURS);
});

test('a search that times out is not mistaken for a refusal', async () => {
  phoneThat({allows: true, hasFix: false});
  await expect(location.locate()).rejects.toMatchObject({code: 'unavailable'});
});
