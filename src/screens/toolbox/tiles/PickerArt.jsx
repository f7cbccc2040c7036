import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../../theme';
import {playerColors} from '../../../themeToolbox';
import {wedge} from '../spin/WheelFace';

const fillOf = index => playerColors[index].fill;

const artOf = shapes =>
  function Art({size}) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
        {shapes}
      </Svg>
    );
  };

const RINGS = [
  {x: -29, y: -25, r: 15},
  {x: -21, y: 29, r: 15},
  {x: 21, y: -5, r: 24},
];

export const FingersArt = artOf(
  RINGS.map(({x, y, r}, index) => (
    <G key={index} transform={`translate(${x} ${y})`}>
      <Circle r={r} fill="none" stroke={fillOf(index)} strokeWidth={r * 0.3} />
      <Circle r={r * 0.62} fill={fillOf(index)} />
    </G>
  )),
);

export const SpinArt = artOf(
  <>
    <G transform="translate(0 4) rotate(-25)">
      {[0, 1, 2, 3, 4, 5].map(index => (
        <Path
          key={index}
          d={wedge(index, 6, 43)}
          fill={fillOf(index)}
          stroke={colors.navy}
          strokeWidth={2}
        />
      ))}
      <Circle r={9} fill={colors.navy} />
    </G>
    <Path
      d="M-9 -48H9L0 -29Z"
      fill={colors.white}
      stroke={colors.navy}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  </>,
);

export const YoungestArt = artOf(
  <>
    <Rect x={-38} y={4} width={76} height={40} rx={8} fill={fillOf(6)} />
    <Path
      d="M-38 16v-4q0-9 9-9h58q9 0 9 9v4q-9.5 12-19 0q-9.5 12-19 0q-9.5 12-19 0q-9.5 12-19 0z"
      fill={colors.white}
    />
    {[1, 3, 4].map((color, index) => (
      <G key={color} transform={`translate(${index * 22 - 22} 0)`}>
        <Rect
          x={-4}
          y={-23}
          width={8}
          height={24}
          rx={2}
          fill={fillOf(color)}
        />
        <Path d="M0-45q11 17 0 18q-11-1 0-18z" fill={fillOf(2)} />
      </G>
    ))}
  </>,
);

export const OrderArt = artOf(
  [3, 1, 5].map((color, index) => (
    <G key={color} transform={`rotate(${index * 20 - 20} 0 50)`}>
      <Rect
        x={-21}
        y={-36}
        width={42}
        height={64}
        rx={7}
        fill={fillOf(color)}
        stroke={colors.navy}
        strokeWidth={3}
      />
      {index === 2 && (
        <Path
          d="M-6-11l8-6v26"
          fill="none"
          stroke={colors.ink}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </G>
  )),
);
