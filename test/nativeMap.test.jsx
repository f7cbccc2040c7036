// The library is replaced by host components: this checks what we hand it.
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {PORTLAND} from '../dev/samples.mjs';
import MapView from '../src/device/MapView';
import {hasMapsKey} from '../src/device/mapsKey';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'Marker',
  Circle: 'Circle',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('../src/device/mapsKey');

test("without a key, iOS uses its own map and Android never mounts Google's", () => {
  hasMapsKey.mockReturnValue(false);
  render(<MapView label="Map" center={PORTLAND} />);
  if (Platform.OS === 'ios') {
    expect(screen.getByLabelText('Map').props.provider).toBeUndefined();
  } else {
    expect(screen.queryByLabelText('Map')).toBeNull();
    expect(screen.getByText(/Maps are not available/)).toBeOnTheScreen();
  }
});

test('with a key, a tap or a drag moves the pin, and only a new centre moves the camera', () => {
  hasMapsKey.mockReturnValue(true);
  const onPinChange = jest.fn();
  const animateToRegion = jest.fn();
  const mapOf = (center, pin) => (
    <MapView label="Map" {...{center, pin, onPinChange}} />
  );
  render(mapOf(PORTLAND, PORTLAND), {
    createNodeMock: () => ({animateToRegion}),
  });
  const map = screen.getByLabelText('Map');
  expect(map).toHaveProp('provider', 'google');
  fireEvent(map, 'mapReady');

  const at = (latitude, longitude) => ({
    nativeEvent: {coordinate: {latitude, longitude}},
  });
  fireEvent(map, 'press', at(1, 2));
  fireEvent(map.findByType('Marker'), 'dragEnd', at(3, 4));
  expect(onPinChange.mock.calls).toEqual([
    [{lat: 1, lon: 2}],
    [{lat: 3, lon: 4}],
  ]);

  animateToRegion.mockClear();
  screen.rerender(mapOf({...PORTLAND}, {lat: 3, lon: 4}));
  screen.rerender(mapOf({lat: 5, lon: 6}, {lat: 3, lon: 4}));
  expect(animateToRegion.mock.calls).toMatchObject([
    [{latitude: 5, longitude: 6}],
  ]);
});
