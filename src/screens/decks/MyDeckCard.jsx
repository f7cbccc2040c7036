import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardFallback from '../../components/CardFallback';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useRefreshOnFocus} from '../../hooks/useRefreshOnFocus';
import {useServerAction} from '../../hooks/useServerAction';
import {
  attachDeck,
  attachedDeckQuery,
  detachDeck,
  myDecksQuery,
} from '../../services/decks';
import DeckList from './DeckList';
import DeckRow from './DeckRow';

export default function MyDeckCard({event, onOpen}) {
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const attached = useQuery(attachedDeckQuery(event.id));
  useRefreshOnFocus(attached);
  const myDecks = usePagedQuery({...myDecksQuery, enabled: isChoosing});
  const refreshes = [attachedDeckQuery(event.id).queryKey];
  const attaching = useServerAction(({id}) => attachDeck(event.id, id), {
    refreshes,
  });
  const detaching = useServerAction(() => detachDeck(event.id), {refreshes});
  const deck = attached.data?.deck;
  if (!deck && event.status !== 'scheduled') return null;

  const closingSheet = next => choice => {
    setChoosing(false);
    next(choice);
  };

  return (
    <Card title="Your deck">
      {deck === undefined && <CardFallback query={attached} />}
      {deck === null && (
        <>
          <Text variant="small" tone="quiet">
            {event.isHost
              ? 'Only you see it.'
              : 'Only you and the host see it.'}
          </Text>
          <Button
            needsServer
            variant="secondary"
            title="Attach a deck"
            busy={attaching.isPending}
            onPress={() => setChoosing(true)}
          />
        </>
      )}
      {deck && (
        <>
          <DeckRow
            bare
            deck={deck}
            eventFormat={event.format}
            onPress={() => onOpen(deck)}
          />
          <Button
            needsServer
            variant="secondary"
            title="Detach deck"
            busy={detaching.isPending}
            onPress={detaching.run}
          />
        </>
      )}
      <Sheet
        title="Attach a deck"
        visible={isChoosing}
        onClose={() => setChoosing(false)}>
        <DeckList
          query={myDecks}
          eventFormat={event.format}
          whenEmpty="You have no decks yet."
          onChoose={closingSheet(attaching.run)}
        />
        <Button
          variant="secondary"
          title="Build a deck"
          onPress={closingSheet(() => navigation.navigate('Decks'))}
        />
      </Sheet>
    </Card>
  );
}
