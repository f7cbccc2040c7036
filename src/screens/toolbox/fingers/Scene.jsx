import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {numberOf} from '../wording';
import Backdrop from './Backdrop';
import Flood from './Flood';
import Mark from './Mark';
import RingFace from './RingFace';
import TokenFace from './TokenFace';
import {floodOf} from './verdict';

/** Everything drawn on the stage. `zoom` draws it back, to clear the controls. */
export default function Scene({round, marks, size, zoom}) {
  const {result, isTapIn} = round;
  const flood = result && floodOf(result);
  const zoomed = useSharedValue(zoom);
  useEffect(() => {
    // A new finger's ring must be under it at once.
    zoomed.set(zoom === 1 ? 1 : withTiming(zoom));
  }, [zoomed, zoom]);
  const framing = useAnimatedStyle(() => ({
    transform: [{scale: zoomed.get()}],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      {flood && (
        <Flood x={marks[0].seat.x} y={marks[0].seat.y} color={flood.fill} />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, framing]}>
        {result && <Backdrop {...{result, marks, size}} />}
        {marks.map(({seat, paint, scale, tag}) => (
          <Mark
            key={seat.id}
            testID={isTapIn ? 'tap-token' : 'finger-ring'}
            points={round.points}
            progress={round.countdown.progress}
            color={paint.fill}
            {...{seat, size, scale}}>
            {isTapIn ? (
              <TokenFace number={numberOf(seat)} {...{paint, tag, size}} />
            ) : (
              <RingFace paint={paint} label={tag ?? String(numberOf(seat))} />
            )}
          </Mark>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {overflow: 'hidden', pointerEvents: 'none'},
});
