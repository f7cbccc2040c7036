import {StyleSheet} from 'react-native';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {colors, gameSystemColors, radii, spacing} from '../../theme';
import CardFacts from './CardFacts';

/** One card, with how many the deck holds. `action` is a button beside it. */
export default function CardRow({card, qty, flag, action, onPress}) {
  return (
    <Row style={styles.row}>
      <Touchable onPress={onPress} style={styles.card}>
        <Column fill>
          <Text variant="bodyStrong">{card.name}</Text>
          <CardFacts card={card} flag={flag} />
        </Column>
        {qty > 0 && (
          <Text variant="heading" color={gameSystemColors.mtg.color}>
            ×{qty}
          </Text>
        )}
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.white,
  },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
});
