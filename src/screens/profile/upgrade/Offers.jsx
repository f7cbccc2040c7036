import {isAbove, TIERS} from '@tablemoot/rules/tiers';
import {useQuery} from '@tanstack/react-query';
import Button from '../../../components/Button';
import CardFallback from '../../../components/CardFallback';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useServerAction} from '../../../hooks/useServerAction';
import {accountQuery} from '../../../services/account';
import {buyTier, pricesQuery} from '../../../services/billing';

/** The tiers above the account's own, at the store's prices. */
export default function Offers({billing, account, requiredTier}) {
  const prices = useQuery(pricesQuery(billing));
  const buy = useServerAction(tier => buyTier(billing, tier, account.id), {
    refreshes: [accountQuery.queryKey],
    onSuccess: bought =>
      bought && showToast(`Welcome to ${TIERS[bought.tier].label}`),
  });
  if (!prices.data) return <CardFallback query={prices} />;

  const offers = prices.data.filter(({tier}) => isAbove(tier, account.tier));
  const suggested = offers.find(({tier}) => tier === requiredTier) ?? offers[0];
  return (
    <Row>
      {offers.map(({tier, price}) => (
        <Column key={tier} fill gap="xs">
          <Text variant="label" align="center">
            {price}
          </Text>
          <Button
            needsServer
            variant={tier === suggested.tier ? 'primary' : 'secondary'}
            title={`Get ${TIERS[tier].label}`}
            accessibilityHint={price}
            disabled={buy.isPending}
            busy={buy.isPending && buy.input === tier}
            onPress={() => buy.run(tier)}
          />
        </Column>
      ))}
    </Row>
  );
}
