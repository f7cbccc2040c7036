import {StyleSheet, View} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {radii, TOUCH_SIZE} from '../theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** The title over part of a list. `action` is `{label, onPress}`, drawn as a small pill. */
export default function ListHeading({title, action}) {
  const surface = useSurface();
  return (
    <Row style={styles.row}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable style={styles.action} {...action}>
          <View style={[styles.pill, {backgroundColor: surface.tint}]}>
            <Text variant="label">{action.label}</Text>
          </View>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_SIZE, paddingLeft: 4},
  title: {flex: 1},
  action: {justifyContent: 'center'},
  pill: {paddingHorizontal: 12, paddingVertical: 5, borderRadius: radii.pill},
});
