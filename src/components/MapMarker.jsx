import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';
import Text from './Text';

/** How an event looks on a map: its glyph, or how many share the spot. */
export default function MapMarker({
  color = colors.navy,
  icon: Icon,
  count = 1,
  selected,
}) {
  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.disc,
          selected && styles.selected,
          {backgroundColor: color},
        ]}>
        {count > 1 ? (
          <Text variant="label" color={colors.white} allowFontScaling={false}>
            {count}
          </Text>
        ) : (
          Icon && <Icon size={18} color={colors.white} />
        )}
      </View>
    </View>
  );
}

const centred = {alignItems: 'center', justifyContent: 'center'};

const styles = StyleSheet.create({
  frame: {...centred, width: 44, height: 44},
  disc: {
    ...centred,
    width: 34,
    height: 34,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radii.pill,
  },
  selected: {width: 44, height: 44, borderWidth: 4, borderColor: colors.amber},
});
