import {StyleSheet, View} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {radii, spacing} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** Switches between views of one screen. `options` are `{value, label}`. */
export default function SegmentedTabs({options, value, onChange}) {
  const surface = useSurface();
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: surface.tint}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              isSelected && {backgroundColor: surface.action},
            ]}>
            <Text
              variant="label"
              tone={isSelected ? 'onAction' : 'text'}
              numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.pill},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
