import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import Column from '../../../components/Column';
import {colors, radii, spacing} from '../../../theme';
import {stageColors} from '../../../themeToolbox';
import Lettering from '../Lettering';

const RIM = 44;
const NOTCH = (2 * Math.PI * RIM) / 16;

/** A counter with its owner's number, and a `tag` for their place or team. */
export default function TokenFace({paint, number, tag, size}) {
  return (
    <Column centred>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={50} fill={paint.fill} />
        <Circle
          r={RIM}
          fill="none"
          stroke={paint.text}
          strokeOpacity={0.25}
          strokeWidth={5}
          strokeDasharray={[NOTCH, NOTCH]}
        />
      </Svg>
      <Lettering size={size * 0.48} color={paint.text} style={styles.number}>
        {number}
      </Lettering>
      {tag && (
        <View style={styles.tag}>
          <Lettering size={17} color={stageColors.ground}>
            {tag}
          </Lettering>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: {position: 'absolute'},
  tag: {
    position: 'absolute',
    bottom: -10,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: stageColors.ground,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
