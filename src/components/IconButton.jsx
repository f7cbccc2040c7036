import {StyleSheet, View} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {colors, radii, spacing} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** `label` is required: it is all that a screen reader has. */
export default function IconButton({
  icon: Icon,
  count = 0,
  plain,
  style,
  ...props
}) {
  const surface = useSurface();
  return (
    <Touchable
      style={[styles.button, !plain && {backgroundColor: surface.tint}, style]}
      {...props}>
      <Icon size={22} color={surface.text} strokeWidth={1.8} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" color={colors.ink} allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
  },
});
