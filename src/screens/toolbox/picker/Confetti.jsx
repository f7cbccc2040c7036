import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {playerColors} from '../../../themeToolbox';
import {useEntrance} from './useEntrance';

const PIECES = 32;
const GOLDEN_ANGLE = 2.4;
const FALL = 90;

function Piece({index, progress}) {
  const reach = 90 + ((index * 53) % 150);
  const x = Math.cos(index * GOLDEN_ANGLE) * reach;
  const y = Math.sin(index * GOLDEN_ANGLE) * reach;
  const motion = useAnimatedStyle(() => {
    const gone = progress.get();
    return {
      opacity: interpolate(gone, [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
      transform: [
        {translateX: x * gone},
        {translateY: y * gone + FALL * gone ** 6},
        {rotate: `${index * 40 + gone * reach * 3}deg`},
      ],
    };
  });
  const backgroundColor = playerColors[index % 9].fill;
  return <Animated.View style={[styles.piece, {backgroundColor}, motion]} />;
}

/** One burst, from the middle of its parent. */
export default function Confetti() {
  const progress = useEntrance(1800);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({length: PIECES}, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    pointerEvents: 'none',
  },
  piece: {position: 'absolute', width: 8, height: 14, borderRadius: 2},
});
