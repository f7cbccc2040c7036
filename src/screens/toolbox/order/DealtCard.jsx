import {StyleSheet} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {CardBack} from './PlayerCard';

const SHUFFLE_MS = 800;
const FLIGHT_MS = 380;
const FLIP_MS = 340;
const PAUSE_BEFORE_FIRST_MS = 350;

/** When each card flies and flips. They turn over from last to first. */
export function dealTimes(count) {
  const step = Math.min(170, 1000 / count);
  const allDealt = SHUFFLE_MS + (count - 1) * step + FLIGHT_MS;
  const cards = Array.from({length: count}, (_, place) => ({
    fliesAt: SHUFFLE_MS + place * step,
    flipsAt:
      allDealt +
      (count - 1 - place) * step +
      (place === 0 ? PAUSE_BEFORE_FIRST_MS : 0),
  }));
  return {cards, duration: cards[0].flipsAt + FLIP_MS};
}

function progressOf(clock, start, duration) {
  'worklet';
  return clamp((clock.get() - start) / duration, 0, 1);
}

/** One card's way from the `deck` to its `slot`, read off the deal's `clock`. */
export default function DealtCard({
  clock,
  times: {fliesAt, flipsAt},
  place,
  deck,
  slot,
  size,
  children,
}) {
  const side = place % 2 === 0 ? 1 : -1;
  const motion = useAnimatedStyle(() => {
    const riffle = Math.sin(progressOf(clock, 0, SHUFFLE_MS) * 3 * Math.PI);
    const spread = side * riffle * (1 + (place % 5) / 8);
    const toGo = (1 - progressOf(clock, fliesAt, FLIGHT_MS)) ** 3;
    const turn = progressOf(clock, flipsAt, FLIP_MS) * Math.PI;
    return {
      transform: [
        {translateX: (deck.x - slot.x) * toGo + spread * 48},
        {translateY: (deck.y - slot.y + place) * toGo},
        {rotate: `${spread * 9 + side * toGo * 3}deg`},
        {scale: 1 + 0.1 * Math.sin(turn)},
        {scaleX: Math.max(0.01, Math.abs(Math.cos(turn)))},
      ],
    };
  });
  const face = useAnimatedStyle(() => ({
    opacity: progressOf(clock, flipsAt, FLIP_MS) < 0.5 ? 0 : 1,
  }));

  return (
    <Animated.View
      style={[
        styles.layer,
        {left: slot.x, top: slot.y, zIndex: 99 - place},
        motion,
      ]}>
      <CardBack size={size} />
      <Animated.View style={[styles.layer, face]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
});
