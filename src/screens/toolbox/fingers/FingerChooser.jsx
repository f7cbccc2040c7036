import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {SurfaceContext} from '../../../context/SurfaceContext';
import {stageColors} from '../../../themeToolbox';
import Caption from './Caption';
import Controls from './Controls';
import {frameResult} from './geometry';
import Guidance from './Guidance';
import Scene from './Scene';
import {useFingerRound} from './useFingerRound';
import {RING_SIZE, useStageLayout} from './useStageLayout';
import {marksOf} from './verdict';

export default function FingerChooser() {
  const round = useFingerRound();
  const {result, isBusy} = round;
  const {tokenSize, centre, top, aboveDock} = useStageLayout();
  const size = round.isTapIn ? tokenSize : RING_SIZE;
  const marks = marksOf(round.seats, result);
  const {zoom, strip} = frameResult(marks, {
    size,
    centre,
    top,
    bottom: aboveDock(1),
  });

  return (
    <SurfaceContext value="navy">
      <View style={styles.stage}>
        <GestureDetector gesture={round.gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        {!result && <Guidance round={round} />}
        <Scene zoom={result && !isBusy ? zoom : 1} {...{round, marks, size}} />
        {result && (
          <Caption result={result} drawnAt={round.drawnAt} strip={strip} />
        )}
        {/* While fingers are down, the whole screen is theirs. */}
        {!isBusy && <Controls round={round} />}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden', backgroundColor: stageColors.ground},
});
