import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../../../theme';
import {stageColors} from '../../../themeToolbox';
import {paintOf} from '../wording';
import SegmentLabel from './SegmentLabel';

// In the drawing's units, where the whole wheel has a radius of 100.
const FACE = 93;
const PEGS = 96.5;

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
            fillOpacity={isDimmed(player) ? 0.28 : 1}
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
        <SegmentLabel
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
