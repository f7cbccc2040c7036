import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {colors, radii, spacing} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

const LOOKS = {
  primary: surface => [surface.action, surface.onAction],
  secondary: surface => [surface.tint, surface.text],
  quiet: surface => [colors.clear, surface.text],
  accent: () => [colors.amber, colors.ink],
  danger: () => [colors.error, colors.white],
};

export default function Button({
  title,
  icon: Icon,
  variant = 'primary',
  busy,
  disabled,
  fill,
  style,
  ...props
}) {
  const [backgroundColor, color] = LOOKS[variant](useSurface());
  return (
    <Touchable
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, {backgroundColor}, fill && styles.fill, style]}
      {...props}>
      {busy ? (
        <ActivityIndicator color={color} aria-label="Working" />
      ) : (
        Icon && <Icon size={20} color={color} strokeWidth={2} />
      )}
      <Text
        variant="bodyStrong"
        color={color}
        align="center"
        style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  fill: {flex: 1},
  title: {flexShrink: 1},
});
