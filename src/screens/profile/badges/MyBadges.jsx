import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import QueryFallback from '../../../components/QueryFallback';
import Skeleton from '../../../components/Skeleton';
import {useRefreshOnFocus} from '../../../hooks/useRefreshOnFocus';
import {badgesQuery} from '../../../services/badges';
import BadgeGrid from './BadgeGrid';

export default function MyBadges() {
  const navigation = useNavigation();
  const query = useQuery(badgesQuery);
  useRefreshOnFocus(query);
  if (!query.data)
    return (
      <QueryFallback
        query={query}
        skeleton={<Skeleton count={1} lines={6} />}
      />
    );

  return (
    <Card
      title="Badges"
      aside={
        <Button
          variant="quiet"
          title="See all"
          label="See all badges"
          onPress={() => navigation.navigate('Badges')}
          style={styles.seeAll}
        />
      }>
      <BadgeGrid badges={query.data} />
    </Card>
  );
}

const styles = StyleSheet.create({
  seeAll: {margin: -12},
});
