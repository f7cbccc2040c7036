import {useNavigation} from '@react-navigation/native';
import {DIFFICULTIES} from '@tablemoot/rules/events';
import {StyleSheet} from 'react-native';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {useVenueTime} from '../hooks/useVenueTime';
import {gameSystemColors, tones} from '../theme';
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

/** `compact` leaves out the place and the host, for a card that floats over a map. */
export default function EventCard({event, compact}) {
  const navigation = useNavigation();
  const venueTime = useVenueTime();
  const systemTone = gameSystemColors[event.gameSystem];
  const role = describeRole(event);
  const seats = <Tag {...describeSeats(event)} />;

  return (
    <Card onPress={() => navigation.navigate('Event', {id: event.id})}>
      <Row style={styles.heading}>
        <IconDisc
          icon={GAME_SYSTEM_ICONS[event.gameSystem]}
          tone={systemTone}
          size={48}
        />
        <Column fill>
          <Text variant="caption" color={systemTone.color} numberOfLines={1}>
            {describeSystem(event)}
          </Text>
          <Text variant="heading" numberOfLines={compact ? 1 : 2}>
            {event.title}
          </Text>
        </Column>
      </Row>
      <Row wrap style={styles.facts}>
        {role && <Tag text={role} tone={tones.highlight} />}
        <Tag icon={CalendarIcon} text={venueTime.start(event)} />
        <Tag
          icon={AcademicCapIcon}
          text={DIFFICULTIES[event.difficulty].label}
        />
        {compact ? (
          seats
        ) : (
          <Tag icon={MapPinIcon} text={describePlace(event)} />
        )}
        {event.visibility === 'private' && (
          <Tag icon={LockClosedIcon} text="Private" />
        )}
      </Row>
      {!compact && (
        <Row>
          <Avatar person={event.host} size={28} />
          <Text
            variant="small"
            tone="quiet"
            numberOfLines={1}
            style={styles.host}>
            {event.host?.displayName ?? FORMER_PLAYER}
          </Text>
          {seats}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 12},
  facts: {gap: 6},
  host: {flex: 1},
});
