import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';
import Text from './Text';

export default function Wordmark({size = 24}) {
  const pip = size * 0.28;
  return (
    <View style={styles.wordmark}>
      <Text
        color={colors.white}
        allowFontScaling={false}
        style={[styles.name, {fontSize: size, lineHeight: size * 1.25}]}>
        Tablemoot
      </Text>
      <View
        style={[styles.pip, {width: pip, height: pip, marginBottom: pip}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'flex-end', gap: 3},
  name: {fontWeight: '800', letterSpacing: -0.5},
  pip: {borderRadius: radii.pill, backgroundColor: colors.amber},
});
