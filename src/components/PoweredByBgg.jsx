import {StyleSheet} from 'react-native';
import {useServices} from '../context/ServicesContext';
import Text from './Text';
import {showToast} from './Toast';
import Touchable from './Touchable';

const SITE = 'https://boardgamegeek.com';

/** The credit that BoardGameGeek asks of every screen with its data. */
export default function PoweredByBgg({gameId}) {
  const {links} = useServices();
  const open = () =>
    links
      .open(gameId ? `${SITE}/boardgame/${gameId}` : SITE)
      .catch(() => showToast('No browser could open that.', {tone: 'error'}));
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
