import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../theme';
import {GLYPH_PATHS} from './Glyphs';

const SHAPES = ['die', 'pawn', 'hex', 'card'];
const COLUMNS = 7;
const CELL = 66;

// Staggered and turned by fixed steps, so it looks scattered and never shifts.
function scatter(index) {
  const [row, column] = [Math.floor(index / COLUMNS), index % COLUMNS];
  const x = column * CELL + (row % 2) * 30 + ((index * 7) % 13) - 16;
  const y = row * CELL + ((index * 11) % 23) - 8;
  return `translate(${x} ${y}) scale(${1.3 + (index % 3) * 0.2}) rotate(${((index * 37) % 70) - 35} 12 12)`;
}

function Doodles({rows = 4}) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        {Array.from({length: rows * COLUMNS}, (_, index) => (
          <Path
            key={index}
            d={GLYPH_PATHS[SHAPES[index % SHAPES.length]]}
            transform={scatter(index)}
            fill="none"
            stroke={colors.doodle}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

export default memo(Doodles);

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
