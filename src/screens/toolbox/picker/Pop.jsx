import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {OVERSHOOT, useEntrance} from './useEntrance';

/** Springs its children into place as they appear. */
export default function Pop({style, ...props}) {
  const entrance = useEntrance(450, OVERSHOOT);
  const motion = useAnimatedStyle(() => ({
    transform: [{scale: 0.75 + 0.25 * entrance.get()}],
  }));
  return <Animated.View style={[style, motion]} {...props} />;
}
