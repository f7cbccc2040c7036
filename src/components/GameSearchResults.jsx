import {useQuery} from '@tanstack/react-query';
import {Fragment} from 'react';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import {useDebounced} from '../hooks/useDebounced';
import {gameSearchQuery} from '../services/games';
import Column from './Column';
import EmptyState from './EmptyState';
import QueryFallback from './QueryFallback';
import Skeleton from './Skeleton';

// Longer than most, because all our users share BoardGameGeek's small allowance.
const TYPING_PAUSE_MS = 600;

/** BoardGameGeek's games for what is being typed, each drawn by `renderGame`. */
export default function GameSearchResults({typed, renderGame}) {
  const wanted = typed.trim().toLowerCase();
  const search = useDebounced(wanted, TYPING_PAUSE_MS);
  const query = useQuery({
    ...gameSearchQuery(search),
    enabled: Boolean(search),
  });

  if (!wanted) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="Find any board game"
        message="Type its title to search BoardGameGeek."
      />
    );
  }
  if (search !== wanted) return <Skeleton />;
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.items.length === 0) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No games found"
        message="Check the spelling, or try fewer words."
      />
    );
  }
  return (
    <Column gap="sm">
      {query.data.items.map(game => (
        <Fragment key={game.id}>{renderGame(game)}</Fragment>
      ))}
    </Column>
  );
}
