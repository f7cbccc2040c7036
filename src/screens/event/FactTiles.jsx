import {DIFFICULTIES} from '@tablemoot/rules/events';
import {StyleSheet} from 'react-native';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {useVenueTime} from '../../hooks/useVenueTime';
import {colors, radii} from '../../theme';

const DAY_MS = 86_400_000;

function Tile({icon: Icon, label, value, detail}) {
  return (
    <Column accessible style={styles.tile}>
      <Row gap="xs">
        <Icon size={14} color={colors.quiet} strokeWidth={2} />
        <Text variant="caption" tone="quiet">
          {label}
        </Text>
      </Row>
      <Text variant="bodyStrong" numberOfLines={2}>
        {value}
      </Text>
      {Boolean(detail) && (
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      )}
    </Column>
  );
}

function describeHours(event, {clock, day, zone}) {
  const lastsDays = new Date(event.endsAt) - new Date(event.startsAt) >= DAY_MS;
  const end = `${lastsDays ? `${day(event.localEnd)}, ` : ''}${clock(event.localEnd)}`;
  return [`${clock(event.localStart)} – ${end}`, zone(event.timezone)]
    .filter(Boolean)
    .join('\n');
}

export default function FactTiles({event}) {
  const venueTime = useVenueTime();
  const {location, waitlistCount} = event;
  const {label, meaning} = DIFFICULTIES[event.difficulty];
  return (
    <Row wrap style={styles.tiles}>
      <Tile
        icon={CalendarIcon}
        label="When"
        value={venueTime.day(event.localStart)}
        detail={describeHours(event, venueTime)}
      />
      <Tile
        icon={MapPinIcon}
        label="Where"
        value={
          location.label ??
          (location.kind === 'home' ? 'A home' : location.address)
        }
        detail={location.town}
      />
      <Tile
        icon={UserGroupIcon}
        label="Seats"
        value={`${event.goingCount} of ${event.playerLimit} taken`}
        detail={
          waitlistCount > 0
            ? `${waitlistCount} on the waitlist`
            : event.maxGuests > 0 && 'Guests welcome'
        }
      />
      <Tile
        icon={AcademicCapIcon}
        label="Difficulty"
        value={label}
        detail={meaning[0].toUpperCase() + meaning.slice(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    width: '40%',
    gap: 2,
    padding: 10,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
