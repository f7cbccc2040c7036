import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {SurfaceContext} from '../../../context/SurfaceContext';
import {stageColors} from '../../../themeToolbox';
import {numberOf} from '../wording';
import Backdrop from './Backdrop';
import Caption from './Caption';
import Controls from './Controls';
import Guidance from './Guidance';
import Mark from './Mark';
import RingFace from './RingFace';
import TokenFace from './TokenFace';
import {useFingerRound} from './useFingerRound';
import {RING_SIZE, useStageLayout} from './useStageLayout';
import {marksOf} from './verdict';

export default function FingerChooser() {
  const round = useFingerRound();
  const {result, isTapIn} = round;
  const {tokenSize} = useStageLayout();
  const size = isTapIn ? tokenSize : RING_SIZE;
  const marks = marksOf(round.seats, result);

  return (
    <SurfaceContext value="navy">
      <View style={styles.stage}>
        <GestureDetector gesture={round.gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        {!result && <Guidance round={round} />}
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.marks]}>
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
        </View>
        {result && (
          <Caption drawnAt={round.drawnAt} {...{result, marks, size}} />
        )}
        {/* While fingers are down, the whole screen is theirs. */}
        {!round.isBusy && <Controls round={round} />}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden', backgroundColor: stageColors.ground},
  marks: {overflow: 'hidden', pointerEvents: 'none'},
});
