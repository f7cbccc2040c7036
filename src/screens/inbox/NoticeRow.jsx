import {countOf} from '@tablemoot/rules/text';
import {format} from 'date-fns/format';
import {StyleSheet, View} from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import TrophyIcon from 'react-native-heroicons/outline/TrophyIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import Column from '../../components/Column';
import IconDisc from '../../components/IconDisc';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useVenueTime} from '../../hooks/useVenueTime';
import {colors, radii, tones} from '../../theme';
import {joinFacts} from '../../utils/wording';
import {daysOld} from './noticeAge';

const LOOKS = {
  promotion: {icon: CheckIcon, tone: tones.success},
  event_changed: {icon: ClockIcon, tone: tones.warning},
  event_cancelled: {icon: XMarkIcon, tone: tones.error},
  seat_update: {icon: UserIcon},
  registration: {icon: UserIcon},
  message: {icon: ChatBubbleLeftRightIcon, unit: 'message'},
  planning: {icon: CalendarIcon},
  group: {icon: UserGroupIcon},
  badge: {icon: TrophyIcon, tone: tones.warning},
};

export default function NoticeRow({notice, onPress}) {
  const {clock, day} = useVenueTime();
  const {
    icon = BellIcon,
    tone = tones.neutral,
    unit = 'update',
  } = LOOKS[notice.kind] ?? {};
  const isUnread = !notice.readAt;
  const arrival = format(new Date(notice.createdAt), "yyyy-MM-dd'T'HH:mm");
  const footnote = joinFacts(
    daysOld(notice) < 2 ? clock(arrival) : day(arrival),
    notice.count > 1 && countOf(notice.count, unit),
  );

  return (
    <Touchable
      label={`${isUnread ? 'Unread: ' : ''}${notice.title}. ${notice.body} ${footnote}`}
      onPress={onPress}
      style={[styles.row, isUnread && styles.unread]}>
      <IconDisc
        icon={icon}
        size={40}
        tone={isUnread ? {color: colors.white, tint: tone.color} : tone}
      />
      <Column fill style={styles.lines}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {notice.title}
        </Text>
        <Text variant="small" numberOfLines={4}>
          {notice.body}
        </Text>
        <Text variant="caption" tone="quiet">
          {footnote}
        </Text>
      </Column>
      {isUnread && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderRadius: radii.lg,
    backgroundColor: colors.white,
  },
  unread: {backgroundColor: colors.unread},
  lines: {gap: 2},
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
});
