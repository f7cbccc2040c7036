import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

export default function Column({gap, fill, centred, style, ...props}) {
  return (
    <View
      style={[
        {gap: spacing[gap]},
        fill && styles.fill,
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centred: {alignItems: 'center', justifyContent: 'center'},
});
