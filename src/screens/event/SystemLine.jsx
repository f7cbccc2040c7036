import {StyleSheet} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {colors, gameSystemColors, spacing} from '../../theme';
import {describeSystem} from '../../utils/events';

/** What is played, written on the banner. */
export default function SystemLine({event: {gameSystem, format, visibility}}) {
  const Glyph = GAME_SYSTEM_ICONS[gameSystem];
  const tone = gameSystemColors[gameSystem];
  return (
    <Row spread style={styles.line}>
      {/* Its own ground keeps the banner's doodles out from behind the words. */}
      <Row style={[styles.name, {backgroundColor: tone.color}]}>
        <Glyph size={28} color={colors.white} />
        <Text
          variant="bodyStrong"
          color={colors.white}
          numberOfLines={3}
          style={styles.name}>
          {describeSystem({gameSystem, format})}
        </Text>
      </Row>
      {visibility === 'private' && (
        <Tag icon={LockClosedIcon} text="Private" tone={tone} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {paddingHorizontal: spacing.xs},
  name: {flexShrink: 1},
});
