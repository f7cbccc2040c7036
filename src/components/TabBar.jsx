import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, spacing} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

const HEIGHT = 62;
const NARROW_PHONE = 360;

const useGapBelow = () => Math.max(useSafeAreaInsets().bottom, 12);

export const useTabBarClearance = () => HEIGHT + useGapBelow();

export default function TabBar({state, navigation, icons}) {
  const inset = useWindowDimensions().width < NARROW_PHONE ? spacing.sm : 20;
  return (
    <View
      role="tablist"
      style={[styles.bar, {bottom: useGapBelow(), left: inset, right: inset}]}>
      {state.routes.map(({key, name}, index) => {
        const isSelected = index === state.index;
        const Icon = isSelected ? icons[name].solid : icons[name].outline;
        const color = isSelected ? colors.white : colors.navy;
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selected]}>
            <Icon size={22} color={color} />
            <Text
              variant="caption"
              color={color}
              allowFontScaling={false}
              style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: HEIGHT,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.navy},
  name: {fontSize: 11},
});
