import {useNavigation} from '@react-navigation/native';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useServerAction} from '../../../hooks/useServerAction';
import {accountQuery} from '../../../services/account';
import {restorePurchases} from '../../../services/billing';

const announceRestored = account =>
  account
    ? showToast('Purchases restored')
    : showToast('There are no purchases to restore.', {tone: 'neutral'});

/** What the stores ask for beside an offer: restoring, renewal and the terms. */
export default function SmallPrint({billing}) {
  const navigation = useNavigation();
  const open = page => () => navigation.navigate('InfoPage', {page});
  const restore = useServerAction(() => restorePurchases(billing), {
    refreshes: [accountQuery.queryKey],
    onSuccess: announceRestored,
  });
  return (
    <Column gap="sm">
      <Button
        needsServer
        variant="secondary"
        title="Restore purchases"
        busy={restore.isPending}
        onPress={restore.run}
      />
      <Text variant="small" tone="quiet" align="center">
        A plan renews until you change or cancel it in your app store's
        subscription settings.
      </Text>
      <Row>
        <Button fill variant="quiet" title="Terms" onPress={open('terms')} />
        <Button
          fill
          variant="quiet"
          title="Privacy"
          onPress={open('privacy')}
        />
      </Row>
    </Column>
  );
}
