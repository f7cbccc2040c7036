import {StyleSheet, View} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import Doodles from '../../components/Doodles';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import IconDisc from '../../components/IconDisc';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {colors, gameSystemColors, radii, spacing} from '../../theme';
import {describeSystem} from '../../utils/events';

const BEHIND_NEXT_CARD = 72;
// Pulling the page down shows more colour, not a gap under the header.
const ABOVE_THE_PAGE = 600;

/** What is played, on a band that continues the header and scrolls away with the cards. */
export default function SystemBanner({event}) {
  const tone = gameSystemColors[event.gameSystem];
  return (
    <View style={[styles.band, {backgroundColor: tone.color}]}>
      <Row style={styles.line}>
        <Doodles rows={2} />
        <IconDisc icon={GAME_SYSTEM_ICONS[event.gameSystem]} tone={tone} />
        <Text
          variant="heading"
          color={colors.white}
          numberOfLines={3}
          style={styles.name}>
          {describeSystem(event)}
        </Text>
        {event.visibility === 'private' && (
          <Tag icon={LockClosedIcon} text="Private" tone={tone} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    overflow: 'hidden',
    marginTop: -ABOVE_THE_PAGE - spacing.md,
    paddingTop: ABOVE_THE_PAGE + radii.header,
    marginHorizontal: -spacing.md,
    marginBottom: -BEHIND_NEXT_CARD - spacing.md,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  line: {
    gap: 12,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: BEHIND_NEXT_CARD + spacing.md,
  },
  name: {flex: 1},
});
