import {useNavigation} from '@react-navigation/native';
import {lowestTierAllowing, tierAllows, TIERS} from '@tablemoot/rules/tiers';
import {useAccount} from './useAccount';

/**
 * `open(name, params)` goes to a screen that needs `perk`. Without the perk it
 * goes to the upgrade screen, which says "<subject> needs the Basic plan."
 */
export function usePaidScreen(perk, subject) {
  const navigation = useNavigation();
  const isAllowed = tierAllows(useAccount().tier, perk);

  function offerUpgrade() {
    const requiredTier = lowestTierAllowing(perk);
    const reason = `${subject} needs the ${TIERS[requiredTier].label} plan.`;
    navigation.navigate('Upgrade', {reason, perk, requiredTier});
  }

  const open = (name, params) =>
    isAllowed ? navigation.navigate(name, params) : offerUpgrade();

  return {isAllowed, open, offerUpgrade};
}
