import {StyleSheet, useWindowDimensions} from 'react-native';
import Column from '../../../components/Column';
import ScrollBody from '../../../components/ScrollBody';
import Text from '../../../components/Text';
import {radii, spacing} from '../../../theme';
import {joinFacts} from '../../../utils/wording';
import Lettering, {sizeToFit} from '../Lettering';
import Confetti from '../picker/Confetti';
import Pop from '../picker/Pop';
import PlayerToken from '../PlayerToken';
import {headlineOf, paintOf} from '../wording';

export default function WinnerPanel({result, drawnAt}) {
  const {width, height} = useWindowDimensions();
  const [winner] = result.players;
  const {fill, text} = paintOf(winner);
  const [name, detail] = headlineOf(result);
  return (
    <ScrollBody contentStyle={styles.body}>
      <Pop style={[styles.panel, {backgroundColor: fill}]}>
        {!drawnAt && <Confetti />}
        <Column
          centred
          testID="picker-result"
          role="alert"
          style={styles.words}>
          <PlayerToken inverted player={winner} size={height * 0.11} />
          <Lettering
            size={sizeToFit(name, width - 3 * spacing.xl, {min: 28, max: 72})}
            color={text}
            align="center"
            style={styles.name}>
            {name}
          </Lettering>
          <Lettering size={22} color={text} align="center">
            {joinFacts(detail, drawnAt)}
          </Lettering>
          <Text color={text} align="center" style={styles.note}>
            {result.note}
          </Text>
        </Column>
      </Pop>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: {paddingTop: spacing.sm},
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.xl,
  },
  words: {padding: spacing.md},
  name: {maxWidth: '100%', marginTop: spacing.sm},
  note: {marginTop: spacing.sm},
});
