import {useEffect} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

const SETTLE = Easing.out(Easing.cubic);
export const OVERSHOOT = Easing.out(Easing.back(2));

/** A value that runs from 0 to 1 on mount, or jumps there under reduced motion. */
export function useEntrance(duration, easing = SETTLE) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration, easing}));
  }, [progress, duration, easing]);
  return progress;
}
