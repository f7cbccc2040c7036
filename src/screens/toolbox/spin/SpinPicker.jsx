import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Column from '../../../components/Column';
import {selectPlaying} from '../../../store/toolbox/roster';
import {spacing} from '../../../theme';
import Confetti from '../picker/Confetti';
import PickerScreen from '../picker/PickerScreen';
import {usePicker} from '../picker/usePicker';
import {useSize} from '../picker/useSize';
import Readout from './Readout';
import {useSpinner} from './useSpinner';
import Wheel, {POINTER_OVERHANG} from './Wheel';

export default function SpinPicker() {
  const playing = useSelector(selectPlaying);
  const picker = usePicker('spin', playing);
  const spinner = useSpinner(picker, playing);
  const [room, onLayout] = useSize();

  return (
    <PickerScreen
      title="Spin"
      picker={picker}
      action={{title: 'Spin the wheel', onPress: spinner.spin}}>
      <Column fill style={styles.body}>
        <Readout picker={picker} spinner={spinner} />
        <Column
          fill
          centred
          testID="wheel-room"
          onLayout={onLayout}
          style={styles.room}>
          {room && (
            <Wheel
              spinner={spinner}
              winnerId={picker.result?.players[0].id}
              isEnabled={!picker.isRunning}
              size={Math.min(room.width, room.height)}
            />
          )}
          {picker.result && !picker.drawnAt && <Confetti />}
        </Column>
      </Column>
    </PickerScreen>
  );
}

const styles = StyleSheet.create({
  body: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  room: {
    marginTop: POINTER_OVERHANG + spacing.xs,
    marginHorizontal: -spacing.sm,
  },
});
