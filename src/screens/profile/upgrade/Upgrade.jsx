import {isAbove, TIERS} from '@tablemoot/rules/tiers';
import {useState} from 'react';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Text from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useAccountQuery} from '../../../hooks/useAccount';
import Offers from './Offers';
import SmallPrint from './SmallPrint';
import TierTable from './TierTable';

export default function Upgrade({navigation, route}) {
  const {reason, perk, requiredTier} = route.params ?? {};
  const {billing} = useServices();
  // A plan can lapse or be granted while the app is open.
  const account = useAccountQuery({refetchOnMount: 'always'}).data;
  const [tierOnArrival] = useState(account.tier);
  const isUnlocked =
    isAbove(account.tier, tierOnArrival) &&
    !isAbove(requiredTier, account.tier);

  const canBuy =
    billing && Object.keys(TIERS).some(tier => isAbove(tier, account.tier));
  const footer =
    reason && isUnlocked ? (
      <Button title="Continue" onPress={navigation.goBack} />
    ) : (
      canBuy && <Offers {...{billing, account, requiredTier}} />
    );

  return (
    <Screen title="Plans" footer={footer}>
      <ScrollBody>
        {reason &&
          (isUnlocked ? (
            <Banner
              icon={CheckIcon}
              tone="success"
              text={`${TIERS[account.tier].label} covers that. Carry on where you left off.`}
            />
          ) : (
            <Banner icon={LockClosedIcon} tone="warning" text={reason} />
          ))}
        <TierTable currentTier={account.tier} wantedPerk={perk} />
        {!billing && (
          <>
            <Banner text="Purchases are not available in this version of Tablemoot." />
            <Button
              variant="secondary"
              title="Ask support about a plan"
              onPress={() => navigation.navigate('InfoPage', {page: 'support'})}
            />
          </>
        )}
        <Text variant="small" tone="quiet" align="center">
          Hosting, joining, event chat, your collection and the toolbox are
          free. If a plan ends, you keep everything you made.
        </Text>
        {billing && <SmallPrint billing={billing} />}
      </ScrollBody>
    </Screen>
  );
}
