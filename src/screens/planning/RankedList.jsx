import {StyleSheet, View} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {colors, spacing} from '../../theme';

/** Rows in rank order. They slide when a vote moves them, so the eye can follow. */
export default function RankedList({label, items, keyOf, renderItem}) {
  return (
    <View role="list" aria-label={label} style={styles.list}>
      {items.map((item, index) => (
        <Animated.View
          key={keyOf(item)}
          role="listitem"
          layout={LinearTransition}
          style={styles.row}>
          {renderItem(item, index + 1)}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 12},
  row: {
    gap: spacing.sm,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
});
