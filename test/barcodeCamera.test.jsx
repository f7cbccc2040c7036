// The libraries are replaced: this checks what we do with each of their answers.
import {render, screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import BarcodeCamera from '../src/device/BarcodeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function renderCamera({permission, device}) {
  const onScan = jest.fn();
  useCameraPermission.mockReturnValue(permission);
  getDefaultCameraDevice.mockResolvedValue(device);
  render(
    <BarcodeCamera onScan={onScan} renderProblem={why => <Text>{why}</Text>}>
      <Text>Aim here</Text>
    </BarcodeCamera>,
  );
  return onScan;
}

test('a refusal is shown, and not asked about again though Android would allow it', async () => {
  const requestPermission = jest.fn(async () => false);
  renderCamera({permission: {canRequestPermission: true, requestPermission}});
  expect(await screen.findByText('denied')).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a phone with no back camera says so', async () => {
  renderCamera({permission: {hasPermission: true}});
  expect(await screen.findByText('unavailable')).toBeOnTheScreen();
});

test('only a frame with a readable code is passed on', async () => {
  const onScan = renderCamera({permission: {hasPermission: true}, device: {}});
  await waitFor(() => screen.getByText('Aim here'));
  const [{onBarcodeScanned}] = useBarcodeScannerOutput.mock.lastCall;
  [[], [{}], [{rawValue: '0610585962435'}]].forEach(onBarcodeScanned);
  expect(onScan.mock.calls).toEqual([['0610585962435']]);
});
