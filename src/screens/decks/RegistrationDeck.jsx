import {useNavigation} from '@react-navigation/native';
import Card from '../../components/Card';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {playersDecksQuery} from '../../services/decks';
import DeckList from './DeckList';
import MyDeckCard from './MyDeckCard';

function PlayersDecks({event, onOpen}) {
  return (
    <Card title="Players' decks">
      <DeckList
        bare
        query={usePagedQuery(playersDecksQuery(event.id))}
        eventFormat={event.format}
        whenEmpty="Decks that players attach appear here, for your eyes only."
        onChoose={onOpen}
      />
    </Card>
  );
}

/** On a Magic event: the deck that I am bringing and, for its host, everyone else's. */
export default function RegistrationDeck({event}) {
  const navigation = useNavigation();
  if (event.gameSystem !== 'mtg') return null;
  const open = ({id}) => navigation.navigate('Deck', {id});
  return (
    <>
      {event.myRegistration && <MyDeckCard event={event} onOpen={open} />}
      {event.isHost && <PlayersDecks event={event} onOpen={open} />}
    </>
  );
}
