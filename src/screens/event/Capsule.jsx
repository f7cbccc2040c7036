import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {SurfaceContext} from '../../context/SurfaceContext';
import {colors, radii, shadows, spacing} from '../../theme';

export const CAPSULE_HEIGHT = 64;

/** The screen's main actions, floating where the tab bar would be. */
export default function Capsule({bottom, children}) {
  return (
    <SurfaceContext value="navy">
      <Row style={[styles.capsule, {bottom}]}>{children}</Row>
    </SurfaceContext>
  );
}

export function CapsuleStatus({title, detail, tone}) {
  return (
    <Column
      fill
      accessible
      role="status"
      aria-live="polite"
      style={styles.status}>
      <Text variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.2}>
          {detail}
        </Text>
      )}
    </Column>
  );
}

export const CapsuleButton = props => (
  <Button style={styles.button} {...props} />
);

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    left: 20,
    right: 20,
    minHeight: CAPSULE_HEIGHT,
    padding: spacing.sm,
    borderRadius: CAPSULE_HEIGHT / 2,
    backgroundColor: colors.navy,
    boxShadow: shadows.floating,
  },
  status: {paddingLeft: 12},
  button: {minWidth: 96, borderRadius: radii.pill},
});
