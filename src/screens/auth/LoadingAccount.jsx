import Button from '../../components/Button';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {useAccountQuery} from '../../hooks/useAccount';

/** For a token with no cached account, as after reinstalling on iOS. */
export default function LoadingAccount({navigation}) {
  return (
    <Screen
      surface="navy"
      left={null}
      footer={
        <Button
          variant="quiet"
          title="Just open the toolbox"
          onPress={() => navigation.navigate('GuestToolbox')}
        />
      }>
      <ScrollBody>
        <QueryFallback query={useAccountQuery()} />
      </ScrollBody>
    </Screen>
  );
}
