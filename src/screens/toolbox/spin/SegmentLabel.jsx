import {StyleSheet} from 'react-native';
import Row from '../../../components/Row';
import {colors} from '../../../theme';
import Lettering, {FittedName} from '../Lettering';
import PlayerToken from '../PlayerToken';
import {numberOf, paintOf} from '../wording';

// Shares of the wheel's radius. A label stops short of the pointer's tip.
export const HUB_SHARE = 0.2;
const OUTER_SHARE = 0.87;

const MOST_WITH_TWO_LINES = 8;

/** Native text, which unlike SVG's can cut a long name short and draw any emoji. */
export default function SegmentLabel({player, index, count, radius, isDimmed}) {
  const color = isDimmed ? colors.white : paintOf(player).text;
  const bearing = ((index + 0.5) * 360) / count;
  const outer = radius * OUTER_SHARE;

  if (!player.name) {
    const size = radius * Math.min(0.36, 2.8 / count);
    const transform = [
      {rotate: `${bearing}deg`},
      {translateY: size * 0.75 - outer},
    ];
    return (
      <Lettering size={size} color={color} style={[styles.label, {transform}]}>
        {numberOf(player)}
      </Lettering>
    );
  }

  const largest = radius * Math.min(0.15, 1.9 / count);
  // The label ends where its segment gets narrower than its letters.
  const inner = Math.max(radius * (HUB_SHARE + 0.04), (largest * count) / 6.5);
  const width = outer - inner;
  const transform = [
    {rotate: `${bearing - 90}deg`},
    {translateX: inner + width / 2},
  ];
  return (
    <Row gap="xs" style={[styles.label, {width, transform}]}>
      <FittedName
        name={player.name}
        width={width - largest * 1.4}
        min={Math.min(13, largest * 0.85)}
        max={largest}
        color={color}
        align="right"
        style={styles.name}
        {...(count > MOST_WITH_TWO_LINES && {numberOfLines: 1})}
      />
      <PlayerToken
        inverted={!isDimmed}
        player={player}
        size={Math.max(largest * 1.1, radius * 0.125)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute'},
  name: {flex: 1, minWidth: 0},
});
