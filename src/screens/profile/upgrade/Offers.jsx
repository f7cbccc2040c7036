import {isAbove, TIERS} from '@tablemoot/rules/tiers';
import {useQuery} from '@tanstack/react-query';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ListRow from '../../../components/ListRow';
import QueryFallback from '../../../components/QueryFallback';
import Skeleton from '../../../components/Skeleton';
import {showToast} from '../../../components/Toast';
import {useServerAction} from '../../../hooks/useServerAction';
import {accountQuery} from '../../../services/account';
import {
  buyTier,
  pricesQuery,
  restorePurchases,
} from '../../../services/billing';

const refreshes = [accountQuery.queryKey];

const announceRestored = account =>
  account
    ? showToast('Your purchases are restored.')
    : showToast('There are no purchases to restore.', {tone: 'neutral'});

/** The tiers above the account's own, at the store's prices. */
export default function Offers({billing, account, requiredTier}) {
  const prices = useQuery(pricesQuery(billing));
  const buy = useServerAction(tier => buyTier(billing, tier, account.id), {
    refreshes,
    onSuccess: bought =>
      bought && showToast(`Welcome to ${TIERS[bought.tier].label}.`),
  });
  const restore = useServerAction(() => restorePurchases(billing), {
    refreshes,
    onSuccess: announceRestored,
  });
  if (!prices.data)
    return <QueryFallback query={prices} skeleton={<Skeleton count={2} />} />;

  const offers = prices.data.filter(({tier}) => isAbove(tier, account.tier));
  const suggested = offers.find(({tier}) => tier === requiredTier) ?? offers[0];
  return (
    <Column gap="sm">
      {offers.map(({tier, price}) => (
        <ListRow
          key={tier}
          title={TIERS[tier].label}
          subtitle={price}
          trailing={
            <Button
              needsServer
              variant={tier === suggested.tier ? 'primary' : 'secondary'}
              title={`Get ${TIERS[tier].label}`}
              disabled={buy.isPending}
              busy={buy.isPending && buy.input === tier}
              onPress={() => buy.run(tier)}
            />
          }
        />
      ))}
      <Button
        needsServer
        variant="quiet"
        title="Restore purchases"
        busy={restore.isPending}
        onPress={restore.run}
      />
    </Column>
  );
}
