import {AccessibilityInfo, StyleSheet} from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii, shadows, spacing, tones, TOUCH_SIZE} from '../theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Row from './Row';
import Text from './Text';

const ICONS = {
  success: CheckIcon,
  error: ExclamationTriangleIcon,
  neutral: BellIcon,
};

/** `action` is `{label, onPress}`, for a retry or an undo. */
export function showToast(message, {tone = 'success', action} = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  const needsTime = action || tone === 'error';
  Toast.show({
    type: 'card',
    text1: message,
    props: {tone, action},
    visibilityTime: needsTime ? 7000 : 2500,
  });
}

function ToastCard({text1, props: {tone, action}}) {
  function act() {
    Toast.hide();
    action.onPress();
  }
  return (
    <Row role="alert" style={styles.toast}>
      <IconDisc size={36} icon={ICONS[tone]} tone={tones[tone]} />
      <Text variant="label" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button variant="secondary" title={action.label} onPress={act} />
      )}
    </Row>
  );
}

const LAYOUTS = {
  card: toast => (toast.isVisible ? <ToastCard {...toast} /> : null),
};

export default function ToastHost() {
  // Below the header's buttons, so that it never covers the way back.
  const topOffset = useSafeAreaInsets().top + TOUCH_SIZE + spacing.md;
  return <Toast type="card" config={LAYOUTS} topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    padding: 10,
    borderRadius: radii.xl,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  message: {flex: 1},
});
