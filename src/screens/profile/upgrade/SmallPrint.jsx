import {useNavigation} from '@react-navigation/native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import Text from '../../../components/Text';

/** What the stores require beside a subscription's price. */
export default function SmallPrint() {
  const navigation = useNavigation();
  const open = page => () => navigation.navigate('InfoPage', {page});
  return (
    <>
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
    </>
  );
}
