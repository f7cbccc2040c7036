import {pointerPosition} from '@tablemoot/rules/wheel';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import Column from '../../../components/Column';
import {DieIcon} from '../../../components/Glyphs';
import {colors, radii} from '../../../theme';
import {stageColors} from '../../../themeToolbox';
import {HUB_SHARE} from './SegmentLabel';
import {useFlick} from './useFlick';
import WheelFace from './WheelFace';

export const POINTER_OVERHANG = 22;
const POINTER_BOX = 60;
const FLAP = 32;

function Pointer({angle, direction, count}) {
  // A peg knocks the pointer aside, and it falls back before the next one.
  const flap = useAnimatedStyle(() => {
    const within = pointerPosition(angle.get(), count) % 1;
    const sincePeg = direction.get() > 0 ? 1 - within : within;
    const fall = Math.min(0.15, count / 40);
    const lean = interpolate(
      sincePeg,
      [0, fall, 1 - fall / 2, 1],
      [1, 0, 0, 1],
    );
    return {transform: [{rotate: `${-direction.get() * lean * FLAP}deg`}]};
  });
  return (
    <Animated.View style={[styles.pointer, flap]}>
      <Svg width={POINTER_BOX} height={POINTER_BOX} viewBox="-30 -30 60 60">
        <Path
          d="M-11.5 6A13 13 0 1 1 11.5 6L0 28Z"
          fill={colors.white}
          stroke={stageColors.ground}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle r={4} fill={stageColors.ground} />
      </Svg>
    </Animated.View>
  );
}

export default function Wheel({spinner, winnerId, isEnabled, size}) {
  const {angle, direction, players, spin} = spinner;
  const gesture = useFlick({angle, size, isEnabled, onSpin: spin});
  const turned = useAnimatedStyle(() => ({
    transform: [{rotate: `${angle.get()}deg`}],
  }));
  const hub = size * HUB_SHARE;
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={styles.centred}>
        <Animated.View testID="wheel" style={[styles.centred, turned]}>
          <WheelFace {...{players, winnerId, size}} />
        </Animated.View>
        <Column centred style={[styles.hub, {width: hub, height: hub}]}>
          <DieIcon size={hub * 0.55} color={colors.amber} />
        </Column>
        <Pointer angle={angle} direction={direction} count={players.length} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
  hub: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: stageColors.ground,
  },
  pointer: {position: 'absolute', top: -POINTER_BOX / 2 - 7},
});
