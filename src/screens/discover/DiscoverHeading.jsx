import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Column from '../../components/Column';
import ListHeading from '../../components/ListHeading';
import NextEventCard from './NextEventCard';
import {useUpcomingEvents} from './useUpcomingEvents';

/** The top of Discover: my next event, the way to all of mine, and the list's title. */
export default function DiscoverHeading() {
  const navigation = useNavigation();
  const next = useUpcomingEvents()?.[0];
  const myEvents = {
    label: 'My events',
    onPress: () => navigation.navigate('MyEvents'),
  };

  return (
    <Column gap="sm" style={styles.heading}>
      {next && (
        <Column>
          <ListHeading title="Next up" action={myEvents} />
          <NextEventCard event={next} />
        </Column>
      )}
      <ListHeading title="Nearby" action={!next && myEvents} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The headings' touch height already spaces them.
  heading: {marginVertical: -12},
});
