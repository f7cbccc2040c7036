import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, render, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DateTimePicker from '../src/device/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock('../src/components/Sheet', () => 'Sheet');

/** Opens the picker on `value`, answers with `turn(the instant that it shows)`, and gives the text chosen. */
async function pick(mode, value, turn) {
  const onChoose = jest.fn();
  render(<DateTimePicker visible {...{mode, value, onChoose}} />);
  const isAndroid = Platform.OS === 'android';
  const native = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('NativePicker').props;
  act(() => native.onValueChange({}, new Date(turn(native.value.getTime()))));
  if (!isAndroid)
    await userEvent.press(screen.getByRole('button', {name: 'Done'}));
  return onChoose.mock.lastCall[0];
}

const HOUR_MS = 3_600_000;

test('a time comes back as wall-clock text', async () => {
  expect(await pick('time', '01:30', shown => shown + HOUR_MS)).toBe('02:30');
});

test('a day comes back as text, across a clock change too', async () => {
  expect(await pick('date', '2027-11-07', shown => shown + 24 * HOUR_MS)).toBe(
    '2027-11-08',
  );
});
