import {StyleSheet} from 'react-native';
import {useOpenLink} from '../hooks/useOpenLink';
import Text from './Text';
import Touchable from './Touchable';

const SITE = 'https://boardgamegeek.com';

/** The credit that BoardGameGeek asks of every screen with its data. */
export default function PoweredByBgg({gameId}) {
  const openLink = useOpenLink();
  const open = () =>
    openLink(
      gameId ? `${SITE}/boardgame/${gameId}` : SITE,
      'No browser could open that.',
    );
  return (
    <Touchable
      role="link"
      label="Powered by BGG"
      onPress={open}
      style={styles.link}>
      <Text variant="caption" tone="quiet" style={styles.text}>
        Powered by BGG
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'center', justifyContent: 'center'},
  text: {textDecorationLine: 'underline'},
});
