import {StyleSheet} from 'react-native';
import Column from '../../../components/Column';
import Text from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {colors, spacing} from '../../../theme';
import Lettering from '../Lettering';
import Pop from '../picker/Pop';
import Invitation from './Invitation';
import {useStageLayout} from './useStageLayout';

const LET_GO = 'This phone let go of your fingers';

function Words({round: {countdown, seats, isTapIn, wasCancelled}}) {
  if (countdown.beat)
    return (
      <Pop key={countdown.beat} testID="countdown">
        <Lettering size={200} color={colors.outline}>
          {countdown.beat}
        </Lettering>
      </Pop>
    );
  if (seats.length > 0)
    return (
      seats.length === 1 && (
        <Text variant="title" tone="quiet" align="center">
          {isTapIn ? "Who's next?" : 'Waiting for another finger'}
        </Text>
      )
    );
  if (!wasCancelled) return <Invitation isTapIn={isTapIn} />;
  return (
    <Column gap="sm" role="alert">
      <Text variant="display" align="center">
        {LET_GO}
      </Text>
      <Text tone="quiet" align="center">
        It can follow only so many at once, so nobody was drawn. Tap in one at a
        time, and one draw covers you all.
      </Text>
    </Column>
  );
}

/** What to do next, in the middle of the stage and under the marks. */
export default function Guidance({round}) {
  const {top, aboveDock} = useStageLayout();
  useAnnouncement(round.wasCancelled && `${LET_GO}. Nobody was drawn.`);
  return (
    <Column
      centred
      style={[styles.guidance, {top, height: aboveDock(2) - top}]}>
      <Words round={round} />
    </Column>
  );
}

const styles = StyleSheet.create({
  guidance: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    pointerEvents: 'none',
  },
});
