import {BADGE_TIERS} from '@tablemoot/rules/badges';
import {StyleSheet, View} from 'react-native';
import {colors, enamels, radii} from '../../../theme';

export function describeProgress({count, nextTier}) {
  if (!nextTier) return 'Every tier earned';
  const {threshold, label} = BADGE_TIERS[nextTier];
  return `${count} of ${threshold} for ${label}`;
}

/** The bar alone. Its parent says the same in words, with `describeProgress`. */
export default function BadgeProgress({
  badge: {category, count, nextTier},
  style,
}) {
  const share = nextTier ? count / BADGE_TIERS[nextTier].threshold : 1;
  return (
    <View style={[styles.track, style]}>
      <View
        style={[
          styles.bar,
          {width: `${share * 100}%`, backgroundColor: enamels[category]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radii.pill, backgroundColor: colors.border},
  bar: {height: 5, borderRadius: radii.pill},
});
