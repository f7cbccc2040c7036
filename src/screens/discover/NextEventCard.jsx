import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import {StyleSheet} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Text from '../../components/Text';
import {SurfaceContext} from '../../context/SurfaceContext';
import {useClock} from '../../hooks/useClock';
import {useVenueTime} from '../../hooks/useVenueTime';
import {colors, radii} from '../../theme';
import {describePlace, describeRole} from '../../utils/events';
import {calendarDay} from '../../utils/wallClock';

export default function NextEventCard({event}) {
  const navigation = useNavigation();
  const venueTime = useVenueTime();
  const day = calendarDay(event.localStart);
  const hasBegun = useClock(now => Date.parse(event.startsAt) <= now);

  return (
    <SurfaceContext value="navy">
      <Card
        style={styles.card}
        onPress={() => navigation.navigate('Event', {id: event.id})}>
        <Column centred aria-hidden style={styles.leaf}>
          <Text variant="caption" color={colors.ink}>
            {format(day, 'EEE')}
          </Text>
          <Text variant="title" color={colors.ink}>
            {format(day, 'd')}
          </Text>
        </Column>
        <Column fill>
          <Text variant="caption" tone="accent">
            {describeRole(event)} ·{' '}
            {hasBegun ? 'On now' : venueTime.start(event)}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {describePlace(event)}
          </Text>
        </Column>
        <ChevronRightIcon size={18} color={colors.quietOnNavy} />
      </Card>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    backgroundColor: colors.navy,
  },
  leaf: {
    minWidth: 52,
    padding: 6,
    borderRadius: radii.md,
    backgroundColor: colors.amber,
  },
});
