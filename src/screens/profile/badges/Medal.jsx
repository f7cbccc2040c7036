import {useId} from 'react';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {badgePaints, colors, enamels, metals} from '../../../theme';
import {PICTURES, RIBBON, RIMS, sparkle} from './artwork';

const GLOSS = 'M-29 11A31 31 0 0 1 20 -23.7Q-14 -20 -29 11z';
const GLINTS = sparkle(40, -39, 8) + sparkle(-42, 33, 5);

/** A category's medal in one tier. Until `earned`, it is an unpainted blank. */
export default function Medal({category, tier, earned, size}) {
  const gradientId = `metal${useId().replace(/\W/g, '')}`;
  const metal = metals[earned ? tier : 'unearned'];
  const paints = earned
    ? {...badgePaints.earned, ground: enamels[category]}
    : badgePaints.unearned;

  return (
    <Svg aria-hidden width={size} height={size * 1.1} viewBox="-50 -50 100 110">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0.1" stopColor={metal.shine} />
          <Stop offset="0.5" stopColor={metal.body} />
          <Stop offset="1" stopColor={metal.shade} />
        </LinearGradient>
      </Defs>
      <Path d={RIBBON} fill={earned ? paints.ground : metal.body} />
      <Path
        d={RIMS[tier]}
        fill={`url(#${gradientId})`}
        stroke={metal.shade}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle r={33.5} fill={metal.shine} />
      <Circle r={31.5} fill={paints.ground} stroke={metal.shade} />
      {PICTURES[category].map(([paint, path]) => (
        <Path key={path} d={path} fill={paints[paint]} />
      ))}
      <Path d={GLOSS} fill={colors.doodle} />
      {earned && tier === 'platinum' && <Path d={GLINTS} fill={metal.shade} />}
    </Svg>
  );
}
