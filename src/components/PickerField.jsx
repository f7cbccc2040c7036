import {StyleSheet} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSurface} from '../context/SurfaceContext';
import {spacing} from '../theme';
import Field from './Field';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import {useFieldBox} from './TextField';
import Touchable from './Touchable';

/** A field that shows `text` and opens a picker when pressed. */
export default function PickerField({
  label,
  hint,
  error,
  fill,
  icon: Icon,
  text,
  placeholder,
  onClear,
  ...props
}) {
  const surface = useSurface();
  const box = useFieldBox({error});
  return (
    <Field {...{label, hint, error, fill}}>
      <Row>
        <Touchable
          label={`${label}: ${text || placeholder}`}
          style={[box, styles.picker]}
          {...props}>
          {Icon && <Icon size={20} color={surface.quiet} />}
          <Text tone={text ? 'text' : 'quiet'} style={styles.text}>
            {text || placeholder}
          </Text>
        </Touchable>
        {Boolean(text && onClear) && (
          <IconButton
            icon={XMarkIcon}
            label={`Clear ${label}`}
            onPress={onClear}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flex: 1},
});
