import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {colors} from '../../../src/theme';

const AT_REST = {right: 0, down: 0};

/** A pin whose tip is at `left, top`. With `onDrop` it can be dragged. */
export default function Pin({left, top, onDrop}) {
  const [drag, setDrag] = useState(AT_REST);
  const grip = useRef(null);
  const dragTo = ({absoluteX, absoluteY}) => ({
    right: absoluteX - grip.current.absoluteX,
    down: absoluteY - grip.current.absoluteY,
  });
  const movedBy = ({right, down}) => ({left: left + right, top: top + down});

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(Boolean(onDrop))
    .minDistance(1)
    .onBegin(touch => (grip.current = touch))
    .onUpdate(touch => setDrag(dragTo(touch)))
    .onEnd(touch => onDrop(movedBy(dragTo(touch))))
    .onFinalize(() => setDrag(AT_REST));

  return (
    <GestureDetector gesture={gesture}>
      <View role="img" aria-label="Pin" style={[styles.pin, movedBy(drag)]}>
        <svg viewBox="0 0 44 44" pointerEvents="none">
          <path
            d="M22 43C12 31 8 24 8 16a14 14 0 0 1 28 0c0 8-4 15-14 27Z"
            fill={colors.navy}
            stroke={colors.white}
            strokeWidth={1.5}
          />
          <circle cx={22} cy={16} r={5} fill={colors.amber} />
        </svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: 44,
    height: 44,
    marginLeft: -22,
    marginTop: -44,
  },
});
