import {dealTeams} from '@tablemoot/rules/draw';
import {clockwise} from '@tablemoot/rules/lineup';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Polygon} from 'react-native-svg';
import {radii} from '../../../theme';
import {playerColors, stageColors} from '../../../themeToolbox';
import {useEntrance} from '../picker/useEntrance';
import {squareAt} from './geometry';

const ISLAND = 1.22;
const RIPPLES = [1.4, 1.9, 2.5];

function TeamLines({result}) {
  const entrance = useEntrance(700);
  const fade = useAnimatedStyle(() => ({opacity: entrance.get()}));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Svg width="100%" height="100%">
        {dealTeams(result.players, result.count).map((team, index) => (
          <Polygon
            key={index}
            points={clockwise(team)
              .map(({x, y}) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={playerColors[index].fill}
            strokeOpacity={0.75}
            strokeWidth={7}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

function Ripple({seat, size, reach}) {
  const entrance = useEntrance(700 * reach);
  const motion = useAnimatedStyle(() => ({
    transform: [{scale: entrance.get()}],
  }));
  return (
    <Animated.View
      style={[
        squareAt(seat, size * reach),
        styles.island,
        styles.ripple,
        motion,
      ]}
    />
  );
}

/** What lies behind a result: lines between teammates, or an island in the flood for each mark. */
export default function Backdrop({result, marks, size}) {
  if (result.kind === 'teams') return <TeamLines result={result} />;
  const [first] = result.players;
  return (
    <>
      {result.count === 1 &&
        RIPPLES.map(reach => (
          <Ripple
            key={reach}
            seat={first}
            size={size * marks[0].scale * ISLAND}
            reach={reach}
          />
        ))}
      {marks.map(({seat, scale}) => (
        <View
          key={seat.id}
          style={[squareAt(seat, size * scale * ISLAND), styles.island]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  island: {borderRadius: radii.pill, backgroundColor: stageColors.ground},
  ripple: {opacity: 0.07},
});
