import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SearchPill from '../../components/SearchPill';
import {playerCollectionQuery} from '../../services/collection';
import {playerQuery} from '../../services/players';
import GameShelf from './GameShelf';

export default function PlayerCollection({route}) {
  const {id} = route.params;
  const owner = useQuery(playerQuery(id)).data;
  const query = useQuery(playerCollectionQuery(id));
  const [typed, setTyped] = useState('');

  return (
    <Screen
      title={owner ? `${owner.displayName}'s games` : 'Games'}
      headerContent={
        query.data?.items.length > 0 && (
          <SearchPill
            label="Search this collection"
            value={typed}
            onChange={setTyped}
          />
        )
      }>
      <GameShelf
        query={query}
        typed={typed}
        empty={
          <EmptyState
            icon={RectangleStackIcon}
            title="No games here yet"
            message="Games appear as this player adds them."
          />
        }
      />
    </Screen>
  );
}
