import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Column from '../../../components/Column';
import {radii} from '../../../theme';
import {stageColors} from '../../../themeToolbox';
import Lettering from '../Lettering';
import {useLoop} from './useLoop';
import {RING_SIZE} from './useStageLayout';

const BAND = 25;
const CORE = RING_SIZE - 2 * BAND - 14;
const BEARINGS = [0, 90, 180, 270];

// As on dice, a dot tells 6 from 9 when they are upside down.
const dotted = label => (/^[69]$/.test(label) ? `${label}.` : label);

/** A finger hides the middle, so the label also circles it, facing every seat in turn. */
export default function RingFace({paint, label}) {
  const turn = useLoop(14_000);
  const orbit = useAnimatedStyle(() => ({
    transform: [{rotate: `${turn.get() * 360}deg`}],
  }));

  return (
    <Column centred>
      <Column centred style={[styles.band, {borderColor: paint.fill}]}>
        <Column centred style={[styles.core, {backgroundColor: paint.fill}]}>
          <Lettering size={label.length > 2 ? 24 : 34} color={paint.text}>
            {label}
          </Lettering>
        </Column>
      </Column>
      <Animated.View style={[StyleSheet.absoluteFill, styles.orbit, orbit]}>
        {BEARINGS.map(bearing => (
          <Lettering
            key={bearing}
            size={17}
            color={paint.text}
            style={[
              styles.label,
              {
                transform: [
                  {rotate: `${bearing}deg`},
                  {translateY: (BAND - RING_SIZE) / 2},
                ],
              },
            ]}>
            {dotted(label)}
          </Lettering>
        ))}
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({
  band: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: BAND,
    borderRadius: RING_SIZE / 2,
    backgroundColor: stageColors.ground,
  },
  core: {width: CORE, height: CORE, borderRadius: radii.pill},
  orbit: {alignItems: 'center', justifyContent: 'center'},
  label: {position: 'absolute'},
});
