import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {myDecksQuery} from '../../services/decks';
import DeckRow from './DeckRow';

export default function Decks({navigation}) {
  const query = usePagedQuery(myDecksQuery);
  const open = ({id}) => navigation.navigate('Deck', {id});

  return (
    <Screen
      title="Magic decks"
      footer={
        <Button
          needsServer
          icon={PlusIcon}
          title="New deck"
          onPress={() => navigation.navigate('DeckEditor')}
        />
      }>
      <QueryList
        query={query}
        renderItem={deck => <DeckRow deck={deck} onPress={() => open(deck)} />}
        empty={
          <EmptyState
            icon={GAME_SYSTEM_ICONS.mtg}
            title="No decks yet"
            message="Build a deck to check its cards against a format, then bring it to a Magic event."
          />
        }
      />
    </Screen>
  );
}
