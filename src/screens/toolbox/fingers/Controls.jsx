import {StyleSheet, View} from 'react-native';
import BackButton from '../../../components/BackButton';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SegmentedTabs from '../../../components/SegmentedTabs';
import {colors, radii, spacing} from '../../../theme';
import {stageColors} from '../../../themeToolbox';
import HistoryButton from '../picker/HistoryButton';
import ResultActions from '../picker/ResultActions';
import Dock from './Dock';
import {useStageLayout} from './useStageLayout';

const ENTRIES = [
  {value: false, label: 'Hold'},
  {value: true, label: 'Tap in'},
];

/** The top bar and the dock. Each has its own ground, to show on any flood. */
export default function Controls({round}) {
  const {barTop, dockBottom} = useStageLayout();
  return (
    <>
      <Row spread style={[styles.bar, {top: barTop}]}>
        <View style={styles.ground}>
          <BackButton />
        </View>
        {!round.result && (
          <View style={[styles.ground, styles.entries]}>
            <SegmentedTabs
              options={ENTRIES}
              value={round.isTapIn}
              onChange={round.setTapIn}
            />
          </View>
        )}
        <View style={styles.ground}>
          <HistoryButton />
        </View>
      </Row>
      <Column gap="sm" style={[styles.dock, {bottom: dockBottom}]}>
        {round.result ? (
          <ResultActions result={round.result} onAgain={round.clearResult} />
        ) : (
          <Dock round={round} />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
  ground: {borderRadius: radii.pill, backgroundColor: stageColors.ground},
  entries: {width: 168},
  dock: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.xl + spacing.sm,
    backgroundColor: colors.ink,
  },
});
