import {StyleSheet} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {radii} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** A pill that fills when chosen. As a radio or checkbox it also says so. */
export default function Chip({
  text,
  icon: Icon,
  selected = false,
  role = 'button',
  style,
  ...props
}) {
  const surface = useSurface();
  const color = selected ? surface.onAction : surface.text;
  const fill = selected
    ? {backgroundColor: surface.action, borderColor: surface.action}
    : {backgroundColor: surface.field, borderColor: surface.border};
  return (
    <Touchable
      role={role}
      label={text}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, fill, style]}
      {...props}>
      {Icon && <Icon size={18} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  text: {flexShrink: 1},
});
