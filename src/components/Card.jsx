import {StyleSheet, View} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {radii, shadows, spacing} from '../theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** `aside` sits at the end of the title's line. */
export default function Card({title, aside, style, children, ...props}) {
  const surface = useSurface();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      style={[styles.card, {backgroundColor: surface.card}, style]}
      {...props}>
      {Boolean(title) && (
        <Row spread>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: spacing.md,
    borderRadius: radii.xl,
    boxShadow: shadows.card,
  },
  title: {flexShrink: 1},
});
