import {Pressable, StyleSheet} from 'react-native';
import {useOnline} from '../hooks/useOnline';
import {TOUCH_SIZE} from '../theme';

/** The base of every control. `needsServer` disables it while offline. */
export default function Touchable({
  role = 'button',
  label,
  needsServer,
  disabled,
  onPress,
  style,
  ...props
}) {
  const isOnline = useOnline();
  const isDisabled = Boolean(disabled || (needsServer && !isOnline));
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.5},
});
