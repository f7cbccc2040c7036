import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';
import WallClockSheet from '../components/WallClockSheet';
import {colors} from '../theme';
import {calendarDay, toDateText} from '../utils/wallClock';
import {locale} from './locale';

const startOf = day => new Date(calendarDay(day).setHours(0));

// The native pickers deal in instants. A day travels as its noon and a time in
// UTC, so that no clock change on this phone can skip or shift either.
function nativeProps({mode, value, min, onChange}) {
  return mode === 'date'
    ? {
        mode,
        value: calendarDay(value),
        minimumDate: min ? startOf(min) : undefined,
        onValueChange: (_event, date) => onChange(toDateText(date)),
      }
    : {
        mode,
        value: new Date(`2020-01-15T${value}:00Z`),
        timeZoneName: 'UTC',
        onValueChange: (_event, date) =>
          onChange(date.toISOString().slice(11, 16)),
      };
}

function AndroidDialog({visible, mode, value, min, onChoose, onClose}) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...nativeProps({mode, value, min, onChange: onChoose}),
      is24Hour: locale.uses24HourClock(),
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    if (!visible) return;
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, visible]);
  return null;
}

// iOS follows the phone's 12 or 24 hour setting by itself.
function IosPicker(props) {
  return (
    <NativePicker
      {...nativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="light"
      accentColor={colors.navy}
      style={styles.picker}
    />
  );
}

/** Asks for a day (2027-03-10) or a time (19:00), as `mode` says. */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <WallClockSheet picker={IosPicker} {...props} />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
