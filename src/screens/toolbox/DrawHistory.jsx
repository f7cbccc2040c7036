import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import {useSelector} from 'react-redux';
import Card from '../../components/Card';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import IconDisc from '../../components/IconDisc';
import {useContentPadding} from '../../components/Page';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {
  drawsOfTheNight,
  METHODS,
  NIGHT_HOURS,
  selectDraws,
} from '../../store/toolbox/history';
import {spacing} from '../../theme';
import {joinFacts} from '../../utils/wording';
import PlayerToken from './PlayerToken';
import {useDrawTime} from './useDrawTime';
import {describeDraw, headlineOf} from './wording';

const PROMISE = `Every draw is written here before it is shown and stays for ${NIGHT_HOURS} hours, so nobody can quietly draw again.`;

function DrawRow({draw}) {
  const timeOf = useDrawTime();
  return (
    <Card accessible testID="past-draw" style={styles.row}>
      {draw.count === 1 ? (
        <PlayerToken player={draw.players[0]} size={44} />
      ) : (
        <IconDisc icon={UserGroupIcon} />
      )}
      <Column fill>
        <Text variant="heading">
          {draw.kind === 'order' ? 'Turn order' : headlineOf(draw).join(' ')}
        </Text>
        {draw.kind !== 'one' && (
          <Text variant="small">{describeDraw(draw)}</Text>
        )}
        {Boolean(draw.note) && <Text variant="small">{draw.note}</Text>}
        <Text variant="small" tone="quiet">
          {joinFacts(
            timeOf(draw),
            METHODS[draw.method].label,
            `${draw.players.length} players`,
          )}
        </Text>
      </Column>
    </Card>
  );
}

function Draws() {
  const [openedAt] = useState(Date.now);
  const draws = drawsOfTheNight(useSelector(selectDraws), openedAt);
  return (
    <FlatList
      data={draws}
      renderItem={({item}) => <DrawRow draw={item} />}
      contentContainerStyle={[useContentPadding(), styles.list]}
      ListHeaderComponent={
        draws.length > 0 && (
          <Text variant="small" tone="quiet">
            {PROMISE}
          </Text>
        )
      }
      ListEmptyComponent={
        <EmptyState icon={ClockIcon} title="No draws yet" message={PROMISE} />
      }
    />
  );
}

export default function DrawHistory() {
  return (
    <Screen surface="navy" worksOffline title="Tonight's draws">
      <Draws />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
});
