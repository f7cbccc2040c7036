import {useEffect, useEffectEvent, useState} from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useServices} from '../../../context/ServicesContext';

const BEATS = 3;

/** Counts 3, 2, 1 while there is a `subject`, and starts over when it changes. */
export function useCountdown({subject, beatMs, onDone}) {
  const {haptics} = useServices();
  const [beat, setBeat] = useState(null);
  const progress = useSharedValue(0);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    if (!subject) return;
    let timer;
    function count(left) {
      if (left === 0) return finish();
      setBeat(left);
      haptics.tick();
      timer = setTimeout(() => count(left - 1), beatMs);
    }
    count(BEATS);
    // The arc tells how long is left, so it runs under reduced motion too.
    progress.set(
      withTiming(1, {
        duration: BEATS * beatMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timer);
      setBeat(null);
      progress.set(0);
    };
  }, [subject, beatMs, haptics, progress]);

  return {beat, progress};
}
