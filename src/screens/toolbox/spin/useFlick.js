import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const DEGREES = 180 / Math.PI;
// In degrees a second. Anything slower is someone turning the wheel to read it.
const SLOWEST_FLICK = 90;
// Close to the axle, a small move would be a huge turn.
const SHORTEST_ARM = 60;

/** How far a move of `dx`, `dy` at a point turns a wheel of `size`. */
function turnOf({x, y}, dx, dy, size) {
  'worklet';
  const armX = x - size / 2;
  const armY = y - size / 2;
  const arm = Math.max(SHORTEST_ARM, Math.hypot(armX, armY));
  return ((armX * dy - armY * dx) / (arm * arm)) * DEGREES;
}

/** The wheel follows a finger. A flick calls `onSpin(velocity)`, and a tap `onSpin()`. */
export function useFlick({angle, size, isEnabled, onSpin}) {
  // A wheel that is let go gently goes back, so it never disagrees with the result.
  const rest = useSharedValue(0);
  const drag = Gesture.Pan()
    .enabled(isEnabled)
    .onStart(() => {
      'worklet';
      rest.set(angle.get());
    })
    .onChange(event => {
      'worklet';
      angle.set(
        angle.get() + turnOf(event, event.changeX, event.changeY, size),
      );
    })
    .onEnd((event, isFinished) => {
      'worklet';
      const velocity = turnOf(event, event.velocityX, event.velocityY, size);
      if (isFinished && Math.abs(velocity) >= SLOWEST_FLICK)
        scheduleOnRN(onSpin, velocity);
      else angle.set(withTiming(rest.get()));
    });
  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .runOnJS(true)
    .onStart(() => onSpin());
  return Gesture.Race(drag, tap);
}
