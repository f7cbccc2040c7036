import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import Touchable from '../../../components/Touchable';
import {colors, radii, spacing} from '../../../theme';
import PlayerToken from '../PlayerToken';
import {nameOf} from '../wording';

const SCORE = /^-?\d{0,6}$/;

const pointsOf = text => (/\d/.test(text) ? Number(text) || 0 : null);

/** One player's total, and their `points` for the round in view (null when blank). */
export default function ScoreRow({player, points, total, isLeading, onChange}) {
  // A lone minus sign is on its way to being a score, and is not one yet.
  const [typed, setTyped] = useState('');
  const text = pointsOf(typed) === points ? typed : String(points ?? '');
  const name = nameOf(player);

  function type(entry) {
    const tidy = entry.replace(/[−–]/, '-').replace(/[\s+]/g, '');
    if (!SCORE.test(tidy)) return;
    setTyped(tidy);
    onChange(pointsOf(tidy));
  }

  return (
    <Row style={styles.row}>
      <PlayerToken player={player} />
      <Column fill accessible testID="score-total">
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="title" tone={isLeading ? 'accent' : 'text'}>
          {total}
          {isLeading && <Text variant="caption"> highest</Text>}
        </Text>
      </Column>
      {/* A number pad has no minus key. */}
      <Touchable
        label={`Switch the sign for ${name}`}
        onPress={() => type(text.startsWith('-') ? text.slice(1) : `-${text}`)}
        style={styles.sign}>
        <Text variant="bodyStrong">+/−</Text>
      </Touchable>
      <TextField
        aria-label={`Score for ${name}`}
        placeholder="Score"
        inputMode="numeric"
        value={text}
        onChange={type}
        style={styles.input}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.sm,
    paddingLeft: 12,
    borderRadius: radii.lg,
    backgroundColor: colors.slate,
  },
  sign: {alignItems: 'center', justifyContent: 'center'},
  input: {
    width: 80,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.navy,
    textAlign: 'center',
    fontWeight: '600',
  },
});
