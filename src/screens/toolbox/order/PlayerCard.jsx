import {StyleSheet} from 'react-native';
import Column from '../../../components/Column';
import {DieIcon} from '../../../components/Glyphs';
import Row from '../../../components/Row';
import {colors, radii, shadows, spacing} from '../../../theme';
import {stageColors} from '../../../themeToolbox';
import Lettering, {FittedName} from '../Lettering';
import PlayerToken from '../PlayerToken';
import {nameOf, paintOf} from '../wording';

const SHORTEST_UPRIGHT = 76;

export function CardBack({size}) {
  return (
    <Column style={[styles.card, styles.back, size]}>
      <Column fill centred style={styles.backFrame}>
        <DieIcon
          size={Math.min(size.width, size.height) * 0.45}
          color={colors.amber}
        />
      </Column>
    </Column>
  );
}

/** A player's card, upright when there is room and as a strip when not. */
export default function PlayerCard({player, rank, isFirst, size}) {
  const {fill, text} = paintOf(player);
  const name = nameOf(player);
  const frame = [
    styles.card,
    size,
    {backgroundColor: fill},
    isFirst && styles.first,
  ];

  if (size.height < SHORTEST_UPRIGHT)
    return (
      <Row style={[frame, styles.strip]}>
        {rank && (
          <Lettering size={Math.min(20, size.height * 0.36)} color={text}>
            {rank}
          </Lettering>
        )}
        <FittedName
          name={name}
          width={size.width - (rank ? 84 : 44)}
          min={12}
          max={20}
          color={text}
          style={styles.stripName}
        />
        <PlayerToken inverted player={player} size={22} />
      </Row>
    );

  const unit = Math.min(size.width, size.height);
  return (
    <Column centred style={frame}>
      {rank && (
        <Lettering size={unit * 0.26} color={text}>
          {rank}
        </Lettering>
      )}
      <PlayerToken
        inverted
        player={player}
        size={rank ? 22 : unit * 0.36}
        style={rank ? styles.corner : styles.portrait}
      />
      <FittedName
        name={name}
        width={size.width - spacing.lg}
        min={14}
        max={unit * 0.26}
        color={text}
        align="center"
        style={styles.name}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  first: {outlineWidth: 3, outlineStyle: 'solid', outlineColor: colors.white},
  strip: {gap: 6},
  stripName: {flex: 1, minWidth: 0},
  name: {maxWidth: '100%'},
  corner: {position: 'absolute', top: 6, left: 6},
  portrait: {marginBottom: spacing.xs},
  back: {
    paddingHorizontal: 5,
    paddingVertical: 5,
    backgroundColor: stageColors.ground,
  },
  backFrame: {
    borderWidth: 1.5,
    borderColor: colors.amber,
    borderRadius: radii.sm,
  },
});
