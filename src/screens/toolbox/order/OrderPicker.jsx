import {drawOrder, shuffle} from '@tablemoot/rules/draw';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import SegmentedTabs from '../../../components/SegmentedTabs';
import Text from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {MAX_COUNT} from '../../../store/toolbox/pickerSettings';
import {selectPlaying, selectStarters} from '../../../store/toolbox/roster';
import {spacing} from '../../../theme';
import CountStepper from '../CountStepper';
import PickerScreen from '../picker/PickerScreen';
import {usePicker} from '../picker/usePicker';
import {usePickerSettings} from '../picker/usePickerSettings';
import {useSize} from '../picker/useSize';
import Deal from './Deal';
import Fan from './Fan';

const KINDS = [
  {value: 'order', label: 'Turn order'},
  {value: 'teams', label: 'Teams'},
];

export default function OrderPicker() {
  const {haptics, randomUint32} = useServices();
  const playing = useSelector(selectPlaying);
  const starters = useSelector(selectStarters);
  const picker = usePicker('order', playing);
  const {dealKind, teamCount, control} = usePickerSettings(picker.clear);
  const [size, onLayout] = useSize();
  const mostTeams = Math.min(MAX_COUNT, playing.length);
  const teams = Math.min(teamCount, mostTeams);
  const room = size && {
    width: size.width - 2 * spacing.md,
    height: size.height - 2 * spacing.sm,
  };

  function deal() {
    haptics.tap();
    picker.save({
      method: 'order',
      kind: dealKind,
      ...(dealKind === 'teams'
        ? {count: teams, players: shuffle(playing, randomUint32)}
        : {players: drawOrder(playing, starters, randomUint32)}),
    });
  }

  return (
    <PickerScreen
      title="Random order"
      picker={picker}
      action={{title: 'Shuffle and deal', onPress: deal}}
      controls={
        <>
          <SegmentedTabs options={KINDS} {...control('dealKind')} />
          {dealKind === 'teams' && (
            <CountStepper
              noun="teams"
              min={2}
              max={mostTeams}
              {...control('teamCount')}
              value={teams}
            />
          )}
          {picker.drawnAt && (
            <Text variant="small" tone="quiet" align="center">
              These were {picker.drawnAt}.
            </Text>
          )}
        </>
      }>
      <ScrollView
        testID="card-table"
        onLayout={onLayout}
        contentContainerStyle={styles.table}>
        {room &&
          (picker.draw ? (
            <Deal
              key={picker.draw.id}
              draw={picker.draw}
              isRunning={picker.isRunning}
              room={room}
              onDealt={picker.reveal}
            />
          ) : (
            <Fan players={playing} room={room} />
          ))}
      </ScrollView>
    </PickerScreen>
  );
}

const styles = StyleSheet.create({
  table: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
