import {PERKS, TIERS} from '@tablemoot/rules/tiers';
import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import {colors, radii, spacing, TOUCH_SIZE} from '../../../theme';

const inWords = value => ({true: 'yes', false: 'no'})[value] ?? value;

function Allowance({value}) {
  if (value === true)
    return <CheckIcon size={20} strokeWidth={2.5} color={colors.success} />;
  if (value === false) return <MinusIcon size={16} color={colors.outline} />;
  return <Text variant="label">{value}</Text>;
}

function PerkRow({perk, isWanted}) {
  const tiers = Object.values(TIERS);
  const {label} = PERKS[perk];
  const summary = tiers.map(tier => `${tier.label} ${inWords(tier[perk])}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${summary.join(', ')}`}
      style={[styles.row, isWanted && styles.wanted]}>
      <Text variant={isWanted ? 'label' : 'small'} style={styles.perk}>
        {label}
      </Text>
      {tiers.map(tier => (
        <View key={tier.label} style={styles.cell}>
          <Allowance value={tier[perk]} />
        </View>
      ))}
    </View>
  );
}

/** Every tier side by side, marking the user's own and the perk that they came for. */
export default function TierTable({currentTier, wantedPerk}) {
  return (
    <Card style={styles.table}>
      <View style={styles.row}>
        <Text variant="caption" tone="quiet" style={styles.perk}>
          You're on {TIERS[currentTier].label}
        </Text>
        {Object.entries(TIERS).map(([tier, {label}]) => (
          <View
            key={tier}
            style={[styles.cell, tier === currentTier && styles.current]}>
            <Text
              variant="label"
              tone={tier === currentTier ? 'onAction' : 'text'}
              maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {Object.keys(PERKS).map(perk => (
        <PerkRow key={perk} perk={perk} isWanted={perk === wantedPerk} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: {gap: 0, padding: spacing.sm},
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    borderRadius: radii.md,
  },
  wanted: {backgroundColor: colors.amberTint},
  perk: {flex: 1},
  cell: {width: '18%', alignItems: 'center', paddingVertical: spacing.xs},
  current: {borderRadius: radii.pill, backgroundColor: colors.navy},
});
