import {StyleSheet} from 'react-native';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import {SurfaceContext} from '../context/SurfaceContext';
import {radii, spacing, tones} from '../theme';
import Row from './Row';
import Text from './Text';

/** A message that stays in the page. `children` may add a button. */
export default function Banner({
  icon: Icon = InformationCircleIcon,
  tone = 'neutral',
  text,
  style,
  children,
}) {
  const {color, tint} = tones[tone];
  return (
    <SurfaceContext value="light">
      <Row
        role="status"
        aria-live="polite"
        style={[styles.banner, {backgroundColor: tint}, style]}>
        <Icon size={20} color={color} />
        <Text variant="label" color={color} style={styles.text}>
          {text}
        </Text>
        {children}
      </Row>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  text: {flex: 1},
});
