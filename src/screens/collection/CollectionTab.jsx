import {LONGEST_GAME_SEARCH} from '@tablemoot/rules/games';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import SearchPill from '../../components/SearchPill';
import TabScreen from '../../components/TabScreen';
import {collectionQuery} from '../../services/collection';
import CollectionTools from './CollectionTools';
import GameShelf from './GameShelf';

export default function CollectionTab({navigation}) {
  const query = useQuery(collectionQuery);
  const [typed, setTyped] = useState('');
  const add = () => navigation.navigate('AddGame');

  const empty = (
    <Column gap="md">
      <EmptyState
        icon={RectangleStackIcon}
        title="Your shelf is empty"
        message="Add the games you own, to suggest them for a night or draw one at random.">
        <Button needsServer icon={PlusIcon} title="Add a game" onPress={add} />
      </EmptyState>
      <CollectionTools />
    </Column>
  );

  return (
    <TabScreen
      title="Collection"
      left={
        <IconButton
          needsServer
          icon={PlusIcon}
          label="Add games"
          onPress={add}
        />
      }
      headerContent={
        (query.data?.items.length > 0 || typed !== '') && (
          <SearchPill
            label="Search my collection"
            value={typed}
            onChange={setTyped}
            maxLength={LONGEST_GAME_SEARCH}
          />
        )
      }>
      <GameShelf
        query={query}
        typed={typed}
        tools={<CollectionTools />}
        empty={empty}
        noMatchAction={
          <Button
            needsServer
            title="Search all games"
            onPress={() => navigation.navigate('AddGame', {title: typed})}
          />
        }
      />
    </TabScreen>
  );
}
