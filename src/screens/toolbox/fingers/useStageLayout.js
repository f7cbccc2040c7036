import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {spacing, TOUCH_SIZE} from '../../../theme';

export const RING_SIZE = 128;
const DOCK_ROW = 56;

/** Where things may sit on the stage, clear of the top bar and the dock. */
export function useStageLayout() {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const barTop = insets.top + spacing.sm;
  const dockBottom = Math.max(insets.bottom, spacing.sm);
  const aboveDock = rows => height - dockBottom - rows * DOCK_ROW - spacing.sm;
  const top = barTop + TOUCH_SIZE;
  const tokenSize = Math.min(88, width / 5.5);
  const margin = tokenSize / 2 + spacing.sm;
  return {
    width,
    centre: {x: width / 2, y: height / 2},
    barTop,
    dockBottom,
    top,
    aboveDock,
    tokenSize,
    tokenArea: {
      left: margin,
      right: width - margin,
      top: top + margin,
      bottom: aboveDock(3) - margin,
    },
  };
}
