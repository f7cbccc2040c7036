import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import CardFallback from '../../../components/CardFallback';
import ListHeading from '../../../components/ListHeading';
import {useRefreshOnFocus} from '../../../hooks/useRefreshOnFocus';
import {badgesQuery} from '../../../services/badges';
import {spacing} from '../../../theme';
import BadgeGrid from './BadgeGrid';

export default function MyBadges() {
  const navigation = useNavigation();
  const query = useQuery(badgesQuery);
  useRefreshOnFocus(query);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ListHeading
          title="Badges"
          action={
            query.data && {
              label: 'All badges',
              onPress: () => navigation.navigate('Badges'),
            }
          }
        />
      </View>
      {query.data ? (
        <BadgeGrid badges={query.data} />
      ) : (
        <CardFallback query={query} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.xs},
  heading: {marginHorizontal: -spacing.xs},
});
