import {PROMPTS} from '@tablemoot/rules/prompts';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Column from '../../../components/Column';
import {DieIcon} from '../../../components/Glyphs';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import ScrollBody from '../../../components/ScrollBody';
import Text from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {colors, radii, shadows, spacing} from '../../../theme';
import {useEntrance} from '../picker/useEntrance';
import PlayerToken from '../PlayerToken';
import {nameOf} from '../wording';

function PromptCard({text, footnote}) {
  const entrance = useEntrance(450);
  const motion = useAnimatedStyle(() => ({
    transform: [
      {rotate: `${(1 - entrance.get()) * -8}deg`},
      {scaleX: 0.05 + 0.95 * entrance.get()},
    ],
  }));
  return (
    <Animated.View style={[styles.card, motion]}>
      <DieIcon size={32} color={colors.warning} />
      <Text testID="prompt" variant="display" color={colors.ink} align="center">
        {text}
      </Text>
      <Text variant="label" color={colors.warning} align="center">
        {footnote}
      </Text>
    </Animated.View>
  );
}

/** The card that is face up, and the players to choose from by it. */
export default function PromptTable({deck, players, onChoose}) {
  const {turned, faceUp: prompt} = deck;
  useAnnouncement(prompt);
  return (
    <ScrollBody contentStyle={styles.table}>
      <Column style={styles.deck}>
        <View style={[StyleSheet.absoluteFill, styles.underneath]} />
        <PromptCard
          key={prompt}
          text={prompt ?? 'Let a question decide'}
          footnote={
            prompt
              ? `Card ${turned.length} of ${PROMPTS.length}`
              : `${PROMPTS.length} cards, with no repeats`
          }
        />
      </Column>
      {prompt && (
        <Column gap="sm">
          <Text variant="label" tone="quiet" align="center">
            Tap whoever it is
          </Text>
          <Row wrap>
            {players.map(player => (
              <ListRow
                key={player.id}
                label={nameOf(player)}
                leading={<PlayerToken player={player} />}
                title={nameOf(player)}
                trailing={null}
                onPress={() => onChoose(player, prompt)}
                style={styles.answer}
              />
            ))}
          </Row>
        </Column>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  table: {justifyContent: 'center'},
  deck: {flexGrow: 1, maxHeight: 340, marginHorizontal: spacing.sm},
  underneath: {
    borderRadius: radii.xl,
    backgroundColor: colors.amber,
    transform: [{rotate: '3deg'}],
  },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.amberTint,
    boxShadow: shadows.floating,
  },
  answer: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    paddingHorizontal: 12,
  },
});
