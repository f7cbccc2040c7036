import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Doodles from '../../components/Doodles';
import Page from '../../components/Page';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import Wordmark from '../../components/Wordmark';
import {spacing} from '../../theme';
import TableArt from './TableArt';

export default function Welcome({navigation}) {
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  return (
    <Page surface="navy" clearance={insets.bottom}>
      <Doodles rows={16} />
      <ScrollBody contentStyle={{paddingTop: insets.top + spacing.md}}>
        <Column fill centred gap="lg">
          <TableArt size={height * 0.3} />
          <Column centred gap="sm">
            <Wordmark size={40} />
            <Text tone="quiet" align="center">
              {
                'Host a game night, find one nearby,\nand settle who goes first.'
              }
            </Text>
          </Column>
        </Column>
        <Column gap="xs">
          <Button
            variant="accent"
            title="Sign in"
            onPress={() => navigation.navigate('EnterEmail')}
          />
          <Button
            variant="quiet"
            title="Just open the toolbox"
            onPress={() => navigation.navigate('GuestToolbox')}
          />
        </Column>
      </ScrollBody>
    </Page>
  );
}
