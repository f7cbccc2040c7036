import {useNavigation} from '@react-navigation/native';
import {DIFFICULTIES} from '@tablemoot/rules/events';
import {StyleSheet} from 'react-native';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {useVenueTime} from '../hooks/useVenueTime';
import {colors, gameSystemColors, radii, tones} from '../theme';
import {
  describePlace,
  describeRole,
  describeSeats,
  describeSystem,
} from '../utils/events';
import {FORMER_PLAYER} from '../utils/wording';
import Avatar from './Avatar';
import Card from './Card';
import Column from './Column';
import {GAME_SYSTEM_ICONS} from './Glyphs';
import IconDisc from './IconDisc';
import Row from './Row';
import Tag from './Tag';
import Text from './Text';

export default function EventCard({event}) {
  const navigation = useNavigation();
  const venueTime = useVenueTime();
  const systemTone = gameSystemColors[event.gameSystem];
  const role = describeRole(event);

  return (
    <Card onPress={() => navigation.navigate('Event', {id: event.id})}>
      <Row style={styles.heading}>
        <IconDisc
          icon={GAME_SYSTEM_ICONS[event.gameSystem]}
          tone={systemTone}
          size={48}
        />
        <Column fill>
          <Text
            variant="caption"
            color={systemTone.color}
            numberOfLines={1}
            style={role && styles.besideRole}>
            {describeSystem(event)}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {event.title}
          </Text>
        </Column>
      </Row>
      {role && (
        <Text
          variant="caption"
          color={colors.amber}
          maxFontSizeMultiplier={1.2}
          style={styles.role}>
          {role}
        </Text>
      )}
      <Row wrap style={styles.facts}>
        <Tag
          icon={CalendarIcon}
          text={venueTime.start(event)}
          tone={tones.neutral}
        />
        <Tag
          icon={AcademicCapIcon}
          text={DIFFICULTIES[event.difficulty].label}
        />
        <Tag icon={MapPinIcon} text={describePlace(event)} />
        {event.visibility === 'private' && (
          <Tag icon={LockClosedIcon} text="Private" />
        )}
      </Row>
      <Row>
        <Avatar person={event.host} size={28} />
        <Text
          variant="small"
          tone="quiet"
          numberOfLines={1}
          style={styles.host}>
          {event.host?.displayName ?? FORMER_PLAYER}
        </Text>
        <Tag {...describeSeats(event)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 12},
  // A tab in the corner, so that the facts keep their places on every card.
  role: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderTopRightRadius: radii.xl,
    borderBottomLeftRadius: radii.md,
    backgroundColor: colors.navy,
  },
  besideRole: {marginRight: 64},
  facts: {gap: 6},
  host: {flex: 1},
});
