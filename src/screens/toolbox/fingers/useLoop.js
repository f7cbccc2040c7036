import {useEffect} from 'react';
import {
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A value that runs from 0 to 1 over and over, or rests under reduced motion. */
export function useLoop(duration) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, {duration, easing: Easing.linear}), -1),
    );
  }, [progress, duration]);
  return progress;
}
