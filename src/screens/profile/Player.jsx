import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ListRow from '../../components/ListRow';
import QueryFallback from '../../components/QueryFallback';
import ReportSheet from '../../components/ReportSheet';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import {useSession} from '../../context/SessionContext';
import {playerQuery} from '../../services/players';
import BadgeGrid from './badges/BadgeGrid';
import Identity from './Identity';
import ScreenLink from './ScreenLink';
import {useBlocking} from './useBlocking';

function SafetyRows({player}) {
  const {block, unblock, isPending} = useBlocking(player);
  const [isReporting, setReporting] = useState(false);
  return (
    <Column gap="sm">
      <ListRow
        needsServer
        icon={NoSymbolIcon}
        title={player.blocked ? 'Unblock player' : 'Block player'}
        trailing={null}
        disabled={isPending}
        onPress={player.blocked ? unblock : block}
      />
      <ListRow
        needsServer
        icon={FlagIcon}
        tone="error"
        title="Report player"
        trailing={null}
        onPress={() => setReporting(true)}
      />
      <ReportSheet
        visible={isReporting}
        onClose={() => setReporting(false)}
        subject={{type: 'player', id: player.id}}
      />
    </Column>
  );
}

function PlayerDetails({player}) {
  const {userId} = useSession();
  return (
    <>
      {player.blocked && (
        <Banner
          icon={NoSymbolIcon}
          tone="warning"
          text="You have blocked this player."
        />
      )}
      <Card title="Badges">
        {player.badges.length > 0 ? (
          <BadgeGrid badges={player.badges} />
        ) : (
          <Text variant="small" tone="quiet">
            No badges yet.
          </Text>
        )}
      </Card>
      {player.collectionPublic ? (
        <ScreenLink
          to="PlayerCollection"
          params={{id: player.id}}
          icon={RectangleStackIcon}
          title="Game collection"
        />
      ) : (
        <ListRow
          icon={LockClosedIcon}
          tone="quiet"
          title="Collection is private"
        />
      )}
      {player.id !== userId && <SafetyRows player={player} />}
    </>
  );
}

export default function Player({route}) {
  const query = useQuery(playerQuery(route.params.id));
  const player = query.data;
  return (
    <Screen
      title="Player"
      headerContent={player && <Identity person={player} />}>
      <ScrollBody>
        {player ? (
          <PlayerDetails player={player} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
