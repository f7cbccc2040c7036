import {useNavigation} from '@react-navigation/native';
import {DIFFICULTIES} from '@tablemoot/rules/events';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {useVenueTime} from '../../hooks/useVenueTime';
import {gameSystemColors} from '../../theme';
import {describeRole, describeSeats, describeSystem} from '../../utils/events';
import {joinFacts} from '../../utils/wording';

/** An event in three lines, which leaves room for the map on a small phone. */
export default function SpotEvent({event}) {
  const navigation = useNavigation();
  const venueTime = useVenueTime();
  const seats = describeSeats(event);
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Event', {id: event.id})}>
      <Text
        variant="caption"
        color={gameSystemColors[event.gameSystem].color}
        numberOfLines={1}>
        {joinFacts(
          describeRole(event),
          describeSystem(event),
          DIFFICULTIES[event.difficulty].label,
        )}
      </Text>
      <Text variant="heading" numberOfLines={1}>
        {event.title}
      </Text>
      <Row>
        <Text variant="small" style={styles.time}>
          {venueTime.start(event)}
        </Text>
        <Text variant="label" color={seats.tone.color}>
          {seats.text}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 10},
  time: {flex: 1},
});
