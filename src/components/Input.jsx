import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {use, useEffect, useImperativeHandle, useRef} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {SheetContext} from '../context/SheetContext';
import {useSurface} from '../context/SurfaceContext';
import {type} from '../theme';

/** A bare text input in the surface's colours. In a sheet, it lifts the sheet above the keyboard. */
export default function Input({
  label,
  value,
  onChange,
  autoFocus,
  ref,
  style,
  ...props
}) {
  const surface = useSurface();
  const sheet = use(SheetContext);
  const Control = sheet ? BottomSheetTextInput : TextInput;
  const control = useRef(null);
  useImperativeHandle(ref, () => control.current);

  // A keyboard that rises while the sheet still slides fights its animation.
  useEffect(() => {
    if (autoFocus && sheet === 'open') control.current.focus();
  }, [autoFocus, sheet]);

  return (
    <Control
      ref={control}
      autoFocus={autoFocus && !sheet}
      aria-label={label}
      value={value ?? ''}
      onChangeText={onChange}
      placeholderTextColor={surface.quiet}
      selectionColor={surface.quiet}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, {color: surface.text}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: 48,
    fontSize: type.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
