import {BADGE_CATEGORIES, BADGE_TIERS} from '@tablemoot/rules/badges';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Text from '../../../components/Text';
import {spacing} from '../../../theme';
import BadgeProgress, {describeProgress} from './BadgeProgress';
import Medal from './Medal';

// Narrower than this, "Tournaments" does not fit a quarter of the card.
const FOUR_COLUMN_WIDTH = 360;

function BadgeTile({badge, width}) {
  const {category, tier, count} = badge;
  const {label} = BADGE_CATEGORIES[category];
  const standing = tier ? BADGE_TIERS[tier].label : 'Not yet';
  const hasProgress = count !== undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} badge: ${standing}${hasProgress ? `. ${describeProgress(badge)}` : ''}`}
      style={[styles.tile, {width}]}>
      <Medal
        category={category}
        tier={tier ?? 'bronze'}
        earned={Boolean(tier)}
        size={70}
      />
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="caption" tone="quiet" style={styles.standing}>
        {standing}
      </Text>
      {hasProgress && <BadgeProgress badge={badge} style={styles.progress} />}
    </View>
  );
}

/** The best medal of each category. Only one's own badges carry progress. */
export default function BadgeGrid({badges}) {
  const {width, fontScale} = useWindowDimensions();
  const tileWidth = width / fontScale < FOUR_COLUMN_WIDTH ? '33.3%' : '25%';
  return (
    <View style={styles.grid}>
      {badges.map(badge => (
        <BadgeTile key={badge.category} badge={badge} width={tileWidth} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  tile: {alignItems: 'center'},
  standing: {fontWeight: '400'},
  progress: {width: 48, marginTop: spacing.xs},
});
