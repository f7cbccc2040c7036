import Svg, {Path} from 'react-native-svg';

const pip = (x, y) => `M${x - 0.5} ${y}a.5 .5 0 1 0 1 0a.5 .5 0 1 0-1 0`;

// Outlines on a 24-point grid, to sit beside the Heroicons.
export const GLYPH_PATHS = {
  die: `M7.5 3.5h9a4 4 0 0 1 4 4v9a4 4 0 0 1-4 4h-9a4 4 0 0 1-4-4v-9a4 4 0 0 1 4-4z${pip(8.2, 8.2)}${pip(15.8, 8.2)}${pip(12, 12)}${pip(8.2, 15.8)}${pip(15.8, 15.8)}`,
  card: 'M7 2.5h10a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2zM12 7.5q.6 3.9 3.5 4.5q-2.9.6-3.5 4.5q-.6-3.9-3.5-4.5q2.9-.6 3.5-4.5z',
  bolt: 'M13.5 2.5L5 13.5h6l-.5 8L19 10.5h-6z',
  pyramid: 'M12 3L2.5 17.5L13.5 21l8-5zM12 3l1.5 18M7.2 10.3l5.6 1.7l4-2.5',
  shield:
    'M12 2.5l8 3v6c0 5-3.3 8.3-8 10c-4.7-1.7-8-5-8-10v-6zM8.5 11L12 8l3.5 3M8.5 15.5l3.5-3l3.5 3',
  pawn: 'M12 3a3.2 3.2 0 1 0 0 6.4a3.2 3.2 0 1 0 0-6.4zM8.5 10.5h7M10 10.5c0 4-1.5 6-3.5 8V21h11v-2.5c-2-2-3.5-4-3.5-8',
  hex: 'M12 2.5l8.2 4.75v9.5L12 21.5l-8.2-4.75v-9.5z',
};

const iconOf = path =>
  function Glyph({size = 24, color}) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };

export const DieIcon = iconOf(GLYPH_PATHS.die);

export const GAME_SYSTEM_ICONS = {
  board: DieIcon,
  mtg: iconOf(GLYPH_PATHS.card),
  pokemon: iconOf(GLYPH_PATHS.bolt),
  yugioh: iconOf(GLYPH_PATHS.pyramid),
  warhammer40k: iconOf(GLYPH_PATHS.shield),
};
