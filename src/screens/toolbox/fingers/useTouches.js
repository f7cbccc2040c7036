import {useEffect, useMemo, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/**
 * Follows every finger on the UI thread: `points` holds `{x, y, isDown}` by
 * touch id. `onTouches(type, touches)` hears 'down', 'up' and 'cancel'.
 */
export function useTouches(onTouches) {
  const points = useSharedValue({});
  const listener = useRef(onTouches);
  useEffect(() => {
    listener.current = onTouches;
  });

  const gesture = useMemo(() => {
    const report = (type, touches) => listener.current(type, touches);
    const record = (touches, isDown) => {
      'worklet';
      const next = {...points.get()};
      for (const {id, x, y} of touches) next[id] = {x, y, isDown};
      points.set(next);
    };
    const isAnyDown = () => {
      'worklet';
      return Object.values(points.get()).some(point => point.isDown);
    };

    return Gesture.Manual()
      .onTouchesDown(({changedTouches}, manager) => {
        'worklet';
        record(changedTouches, true);
        scheduleOnRN(report, 'down', changedTouches);
        manager.activate();
      })
      .onTouchesMove(({changedTouches}) => {
        'worklet';
        record(changedTouches, true);
      })
      .onTouchesUp(({changedTouches}, manager) => {
        'worklet';
        record(changedTouches, false);
        scheduleOnRN(report, 'up', changedTouches);
        if (!isAnyDown()) manager.end();
      })
      .onTouchesCancelled(({changedTouches}, manager) => {
        'worklet';
        // Ending the gesture also reports the finger that just lifted as cancelled.
        if (!isAnyDown()) return;
        points.set({});
        scheduleOnRN(report, 'cancel', changedTouches);
        manager.end();
      });
  }, [points]);

  return {gesture, points};
}
