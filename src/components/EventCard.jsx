import {useNavigation} from '@react-navigation/native';
import {DIFFICULTIES} from '@tablemoot/rules/events';
import {GAME_SYSTEMS} from '@tablemoot/rules/gameSystems';
import {countOf} from '@tablemoot/rules/text';
import {StyleSheet} from 'react-native';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {useVenueTime} from '../hooks/useVenueTime';
import {gameSystemColors, tones} from '../theme';
import Avatar from './Avatar';
import Card from './Card';
import Column from './Column';
import {GAME_SYSTEM_ICONS} from './Glyphs';
import IconDisc from './IconDisc';
import Row from './Row';
import Tag from './Tag';
import Text from './Text';

export function describeSeats({
  status,
  playerLimit,
  goingCount,
  waitlistCount,
}) {
  if (status === 'cancelled') return {text: 'Cancelled', tone: tones.error};
  if (status === 'completed')
    return {text: `${goingCount} played`, tone: tones.neutral};
  if (goingCount < playerLimit)
    return {
      text: `${countOf(playerLimit - goingCount, 'seat')} left`,
      tone: tones.success,
    };
  return {
    text: waitlistCount > 0 ? `Full, ${waitlistCount} waiting` : 'Full',
    tone: tones.warning,
  };
}

export function describeRole({isHost, myRegistration, status}) {
  if (status !== 'scheduled') return null;
  return isHost
    ? 'Hosting'
    : {going: 'Going', waitlist: 'Waiting'}[myRegistration?.status];
}

export function describePlace({location, distanceKm}) {
  const place =
    location.label ?? location.address ?? `A home in ${location.town}`;
  if (distanceKm === undefined) return place;
  // Neither a home nor the phone is placed more closely than a kilometre.
  return `${distanceKm < 1 ? 'Under 1' : distanceKm} km · ${place}`;
}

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
            {[GAME_SYSTEMS[event.gameSystem].label, event.format]
              .filter(Boolean)
              .join(' · ')}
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
            {event.host?.displayName ?? 'Former player'}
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
