import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

export default function Row({gap = 'sm', wrap, spread, style, ...props}) {
  return (
    <View
      style={[
        styles.row,
        {gap: spacing[gap]},
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
