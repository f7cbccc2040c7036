import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {radii} from '../theme';
import Field from './Field';
import Input from './Input';

/** The box that typed and picked values share. */
export function useFieldBox({error, isFocused}) {
  const surface = useSurface();
  const restingBorder = isFocused ? surface.text : surface.fieldBorder;
  return [
    styles.box,
    {
      backgroundColor: surface.field,
      borderColor: error ? surface.error : restingBorder,
    },
  ];
}

export default function TextField({label, hint, error, fill, style, ...props}) {
  const [isFocused, setFocused] = useState(false);
  const box = useFieldBox({error, isFocused});
  return (
    <Field {...{label, hint, error, fill}}>
      <Input
        label={label}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        // iOS lifts a multiline field above the keyboard only if it grows rather than scrolls.
        scrollEnabled={!props.multiline}
        style={[box, props.multiline && styles.multiline, style]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
});
