import Svg, {Circle, G, Path} from 'react-native-svg';
import {GLYPH_PATHS} from '../../components/Glyphs';
import {colors, gameSystemColors} from '../../theme';

const SEATS = Object.values(gameSystemColors);
const SEAT_ORBIT = 96;

function seatPosition(index) {
  const angle = ((index + 1) * 2 * Math.PI) / (SEATS.length + 1);
  return `translate(${-SEAT_ORBIT * Math.sin(angle)} ${SEAT_ORBIT * Math.cos(angle)})`;
}

/** A table from above, with five players and one seat still free. */
export default function TableArt({size}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-122 -122 244 244">
      <Circle r={66} fill={colors.slate} />
      <Circle r={58} fill="none" stroke={colors.glassBorder} />
      <Path
        d={GLYPH_PATHS.die}
        transform="rotate(-14) scale(3) translate(-12 -12)"
        fill={colors.white}
        stroke={colors.ink}
        strokeWidth={1.6}
      />
      {SEATS.map(({color, tint}, index) => (
        <G key={color} transform={seatPosition(index)}>
          <Circle r={22} fill={tint} />
          <Path
            d={GLYPH_PATHS.pawn}
            transform="scale(1.2) translate(-12 -12)"
            fill={color}
            stroke={color}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
      <G
        transform={seatPosition(-1)}
        stroke={colors.amber}
        strokeWidth={2.5}
        strokeLinecap="round">
        <Circle r={21} fill={colors.navy} strokeDasharray="5 6" />
        <Path d="M-7 0H7M0-7V7" />
      </G>
    </Svg>
  );
}
