import {GAME_SYSTEMS} from '@tablemoot/rules/gameSystems';
import {StyleSheet} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {SurfaceContext} from '../../context/SurfaceContext';
import {colors, spacing} from '../../theme';
import {joinFacts} from './wording';

/** What is played, written on the banner. */
export default function SystemLine({event: {gameSystem, format, visibility}}) {
  const Glyph = GAME_SYSTEM_ICONS[gameSystem];
  return (
    <SurfaceContext value="navy">
      <Row style={styles.line}>
        <Glyph size={28} color={colors.white} />
        <Text variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {joinFacts(GAME_SYSTEMS[gameSystem].label, format)}
        </Text>
        {visibility === 'private' && (
          <Tag icon={LockClosedIcon} text="Private" />
        )}
      </Row>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  line: {paddingHorizontal: spacing.xs},
  name: {flex: 1},
});
