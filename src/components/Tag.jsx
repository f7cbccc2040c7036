import {StyleSheet} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {radii} from '../theme';
import Row from './Row';
import Text from './Text';

/** A small fact that cannot be tapped. `tone` is `{color, tint}`. */
export default function Tag({icon: Icon, text, tone}) {
  const surface = useSurface();
  const color = tone?.color ?? surface.text;
  return (
    <Row
      gap="xs"
      style={[styles.tag, {backgroundColor: tone?.tint ?? surface.chip}]}>
      {Icon && <Icon size={15} color={color} strokeWidth={1.8} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  text: {flexShrink: 1},
});
