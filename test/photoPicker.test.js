import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '../src/device/photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function pickWith(response) {
  launchImageLibrary.mockResolvedValue(response);
  return photoPicker.pick();
}

test('a chosen photo arrives as its exact bytes', async () => {
  const file = await pickWith({assets: [{base64: '/9gAgA=='}]});
  expect([...new Uint8Array(file)]).toEqual([0xff, 0xd8, 0x00, 0x80]);
});

test('cancelling gives null, and a failure gives a message to show', async () => {
  expect(await pickWith({didCancel: true})).toBeNull();
  await expect(pickWith({errorCode: 'others'})).rejects.toThrow(
    'That photo could not be opened.',
  );
});
