import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import {radii, spacing} from '../../../theme';
import {playerColors} from '../../../themeToolbox';
import PlayerToken from '../PlayerToken';
import {useLoop} from './useLoop';

const SAMPLE_COLORS = [0, 1, 2];

function Sample({color, wave, isRing}) {
  const motion = useAnimatedStyle(() => ({
    transform: [
      {translateY: color === 1 ? -28 : 0},
      {scale: 1 + 0.07 * Math.sin(2 * Math.PI * (wave.get() - color / 3))},
    ],
  }));
  const band = [styles.band, {borderColor: playerColors[color].fill}];
  return (
    <Animated.View style={[isRing && band, motion]}>
      <PlayerToken player={{color}} size={isRing ? 38 : 56} />
    </Animated.View>
  );
}

/** What an empty stage says. */
export default function Invitation({isTapIn}) {
  const wave = useLoop(2400);

  return (
    <Column centred gap="sm">
      <Row gap="md" style={styles.samples}>
        {SAMPLE_COLORS.map(color => (
          <Sample key={color} color={color} wave={wave} isRing={!isTapIn} />
        ))}
      </Row>
      <Text role="heading" variant="display" align="center">
        {isTapIn ? 'Tap once each' : 'One finger each'}
      </Text>
      <Text tone="quiet" align="center">
        {isTapIn
          ? 'Remember your number. One draw covers everyone, up to 20.'
          : 'Touch anywhere and hold still.\nMore than five of you? Tap in.'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  samples: {marginTop: spacing.xl, marginBottom: spacing.md},
  band: {padding: 5, borderWidth: 9, borderRadius: radii.pill},
});
