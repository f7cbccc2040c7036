import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {squareAt} from './geometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const ARC_WIDTH = 5;
const ARC_GAP = 7;
const BOUNCE = {duration: 450, dampingRatio: 0.55};

/**
 * Carries a ring or a token: it follows the seat's finger if there is one,
 * springs to `scale`, and wears the countdown as an arc.
 */
export default function Mark({
  seat,
  points,
  progress,
  size,
  scale,
  color,
  children,
  ...props
}) {
  const grown = useSharedValue(0);
  useEffect(() => {
    grown.set(scale > 0 ? withSpring(scale, BOUNCE) : withTiming(0));
  }, [grown, scale]);

  const motion = useAnimatedStyle(() => {
    const {x, y} = points.get()[seat.touchId] ?? seat;
    return {
      opacity: Math.min(1, grown.get() * 2),
      transform: [{translateX: x}, {translateY: y}, {scale: grown.get()}],
    };
  });

  const radius = size / 2 + ARC_GAP;
  const length = 2 * Math.PI * radius;
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  const reach = radius + ARC_WIDTH;
  return (
    <Animated.View
      style={[squareAt({x: 0, y: 0}, 2 * reach), styles.mark, motion]}
      {...props}>
      <Svg width={2 * reach} height={2 * reach} style={styles.arc}>
        <AnimatedCircle
          cx={reach}
          cy={reach}
          r={radius}
          fill="none"
          stroke={color}
          strokeWidth={ARC_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[length, length]}
          animatedProps={arc}
        />
      </Svg>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', justifyContent: 'center'},
  arc: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
