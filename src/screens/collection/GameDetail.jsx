import {useQuery} from '@tanstack/react-query';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Button from '../../components/Button';
import PoweredByBgg from '../../components/PoweredByBgg';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import {showToast} from '../../components/Toast';
import {useConfirm} from '../../context/ConfirmContext';
import {useExit} from '../../hooks/useExit';
import {gameQuery} from '../../services/games';
import GameCard from './GameCard';
import {useAddGame, useOwnedGame, useRemoveGame} from './useOwnership';

export default function GameDetail({route}) {
  const id = Number(route.params.id);
  const owned = useOwnedGame(id);
  const query = useQuery({...gameQuery(id), initialData: owned});
  const game = owned ?? query.data;
  const confirm = useConfirm();
  const exit = useExit();
  const add = useAddGame({onSuccess: () => showToast(`${game.name} added`)});
  const remove = useRemoveGame({
    onSuccess() {
      showToast(`${game.name} removed`);
      exit.back();
    },
  });

  async function askToRemove() {
    const isSure = await confirm({
      destructive: true,
      title: `Remove ${game.name}?`,
      message: 'You can add it again at any time.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
    });
    if (isSure) remove.run(game);
  }

  const action = owned ? (
    <Button
      needsServer
      variant="secondary"
      icon={TrashIcon}
      title="Remove from collection"
      busy={remove.isPending}
      onPress={askToRemove}
    />
  ) : (
    <Button
      needsServer
      icon={PlusIcon}
      title="Add to my collection"
      busy={add.isPending}
      onPress={() => add.run({game})}
    />
  );

  return (
    <Screen title="Game" footer={game && action}>
      <ScrollBody gap="sm">
        {game ? (
          <GameCard game={game} />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton count={1} lines={3} />}
          />
        )}
        <PoweredByBgg gameId={id} />
      </ScrollBody>
    </Screen>
  );
}
