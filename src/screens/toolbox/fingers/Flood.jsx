import {StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {Easing, useAnimatedStyle} from 'react-native-reanimated';
import {useEntrance} from '../picker/useEntrance';

const SPILL = Easing.in(Easing.quad);

/** A colour that spreads from `x`, `y` until it fills its parent, which clips it. */
export default function Flood({x, y, color}) {
  const {width, height} = useWindowDimensions();
  const radius = Math.hypot(width, height);
  const spread = useEntrance(700, SPILL);
  const motion = useAnimatedStyle(() => ({
    transform: [{scale: 0.05 + 0.95 * spread.get()}],
  }));
  const circle = {
    left: x,
    top: y,
    width: 2 * radius,
    height: 2 * radius,
    margin: -radius,
    borderRadius: radius,
    backgroundColor: color,
  };
  return (
    <Animated.View testID="flood" style={[styles.flood, circle, motion]} />
  );
}

const styles = StyleSheet.create({
  flood: {position: 'absolute', pointerEvents: 'none'},
});
