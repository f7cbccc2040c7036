import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../theme';
import ListRow from './ListRow';

/** The whole row is the switch, so it is one target with one label. */
export default function SwitchRow({value, onChange, ...row}) {
  return (
    <ListRow
      role="switch"
      label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: {backgroundColor: colors.amber},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  thumbOn: {alignSelf: 'flex-end', backgroundColor: colors.ink},
});
