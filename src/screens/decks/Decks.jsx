import {useState} from 'react';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {createDeck, myDecksQuery} from '../../services/decks';
import DeckForm from './DeckForm';
import DeckRow from './DeckRow';

export default function Decks({navigation}) {
  const query = usePagedQuery(myDecksQuery);
  const [isCreating, setCreating] = useState(false);

  function open({id}) {
    setCreating(false);
    navigation.navigate('Deck', {id});
  }

  return (
    <Screen
      title="Magic decks"
      footer={
        <Button
          needsServer
          icon={PlusIcon}
          title="New deck"
          onPress={() => setCreating(true)}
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
      <Sheet
        title="New deck"
        visible={isCreating}
        onClose={() => setCreating(false)}>
        <DeckForm action="Create deck" send={createDeck} onSaved={open} />
      </Sheet>
    </Screen>
  );
}
