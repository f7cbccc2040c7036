import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import Row from '../../../components/Row';
import {colors} from '../../../theme';
import {stageColors} from '../../../themeToolbox';
import Lettering, {sizeToFit} from '../Lettering';
import {numberOf, paintOf} from '../wording';

// In the drawing's units, where the whole wheel has a radius of 100.
const FACE = 93;
const PEGS = 96.5;
export const HUB_SHARE = 0.2;

function pointAt(share, radius) {
  const angle = share * 2 * Math.PI;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

/** Drawn as two arcs, so that it also works as the only segment. */
export function wedge(index, count, radius) {
  const [start, middle, end] = [0, 0.5, 1].map(step =>
    pointAt((index + step) / count, radius).map(value => value.toFixed(2)),
  );
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M0 0L${start}${arc} ${middle}${arc} ${end}Z`;
}

// Names are native text, which can cut a long one short and draw any emoji.
function Label({player, index, count, radius, isDimmed}) {
  const {text} = paintOf(player);
  const largest = radius * Math.min(0.15, 1.9 / count);
  const outer = radius * 0.88;
  // The label ends where its segment gets narrower than its letters.
  const inner = Math.max(radius * (HUB_SHARE + 0.05), (largest * count) / 6.5);
  const width = outer - inner;
  const bearing = ((index + 0.5) * 360) / count;
  const numberSize = radius * Math.min(0.36, 2.8 / count);

  if (!player.name)
    return (
      <Lettering
        size={numberSize}
        color={text}
        style={[
          styles.label,
          isDimmed && styles.dimmed,
          {
            transform: [
              {rotate: `${bearing}deg`},
              {translateY: numberSize * 0.75 - outer},
            ],
          },
        ]}>
        {numberOf(player)}
      </Lettering>
    );

  const transform = [
    {rotate: `${bearing - 90}deg`},
    {translateX: inner + width / 2},
  ];
  return (
    <Row
      gap="xs"
      style={[styles.label, isDimmed && styles.dimmed, {width, transform}]}>
      <Lettering
        size={sizeToFit(player.name, width - largest, {
          min: Math.min(14, largest),
          max: largest,
        })}
        color={text}
        align="right"
        numberOfLines={count <= 8 ? 2 : 1}
        style={styles.name}>
        {player.name}
      </Lettering>
      <Row
        style={[
          styles.number,
          {
            width: largest * 1.1,
            height: largest * 1.1,
            borderRadius: largest,
            backgroundColor: text,
          },
        ]}>
        <Lettering size={largest * 0.66} color={paintOf(player).fill}>
          {numberOf(player)}
        </Lettering>
      </Row>
    </Row>
  );
}

function WheelFace({players, winnerId, size}) {
  const count = players.length;
  const isDimmed = player => Boolean(winnerId) && player.id !== winnerId;
  return (
    <>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={100} fill={stageColors.ground} />
        {players.map((player, index) => (
          <Path
            key={player.id}
            d={wedge(index, count, FACE)}
            fill={paintOf(player).fill}
            fillOpacity={isDimmed(player) ? 0.4 : 1}
            stroke={stageColors.ground}
            strokeWidth={count > 1 ? 1 : 0}
          />
        ))}
        {players.map((player, index) => {
          const [cx, cy] = pointAt(index / count, PEGS);
          return (
            <Circle key={player.id} r={1.8} fill={colors.white} {...{cx, cy}} />
          );
        })}
      </Svg>
      {players.map((player, index) => (
        <Label
          key={player.id}
          radius={size / 2}
          isDimmed={isDimmed(player)}
          {...{player, index, count}}
        />
      ))}
    </>
  );
}

export default memo(WheelFace);

const styles = StyleSheet.create({
  label: {position: 'absolute'},
  dimmed: {opacity: 0.8},
  name: {flex: 1},
  number: {justifyContent: 'center'},
});
