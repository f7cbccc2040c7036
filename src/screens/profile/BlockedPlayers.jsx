import {useQuery} from '@tanstack/react-query';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {blockedPlayersQuery} from '../../services/players';
import {useBlocking} from './useBlocking';

function BlockedRow({player}) {
  const {unblock, isPending} = useBlocking(player);
  return (
    <ListRow
      leading={<Avatar person={player} />}
      title={player.displayName}
      trailing={
        <Button
          needsServer
          variant="secondary"
          title="Unblock"
          label={`Unblock ${player.displayName}`}
          disabled={isPending}
          onPress={unblock}
        />
      }
    />
  );
}

export default function BlockedPlayers() {
  return (
    <Screen surface="navy" title="Blocked players">
      <QueryList
        query={useQuery(blockedPlayersQuery)}
        renderItem={player => <BlockedRow key={player.id} player={player} />}
        empty={
          <EmptyState
            icon={NoSymbolIcon}
            title="Nobody is blocked"
            message="To block someone, open their profile from an event, a group or a chat."
          />
        }
      />
    </Screen>
  );
}
