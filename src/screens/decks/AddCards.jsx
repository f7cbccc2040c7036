import {flagCard} from '@tablemoot/rules/deckCheck';
import {BOARDS} from '@tablemoot/rules/decks';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {optionsOf} from '../../components/ChoiceField';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SearchPill from '../../components/SearchPill';
import SegmentedTabs from '../../components/SegmentedTabs';
import {useDebounced} from '../../hooks/useDebounced';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useServerAction} from '../../hooks/useServerAction';
import {useSheets} from '../../hooks/useSheets';
import {
  ALL_DECKS,
  cardSearchQuery,
  deckQuery,
  updateDeck,
} from '../../services/decks';
import CardRow from './CardRow';
import CardSheet from './CardSheet';
import {copiesIn, quantityOn} from './copies';

const SHORTEST_SEARCH = 2;
// Everyone shares Scryfall's two searches a second, so this waits for a real pause.
const TYPING_PAUSE_MS = 450;

function AddCopy({deck, board, card}) {
  const add = useServerAction(entry => updateDeck(deck.id, {cards: [entry]}), {
    refreshes: [ALL_DECKS],
  });
  const qty = quantityOn(deck, board, card) + 1;
  return (
    <IconButton
      needsServer
      icon={PlusIcon}
      label={`Add ${card.name}`}
      disabled={add.isPending}
      onPress={() => add.run({cardId: card.cardId, board, qty})}
    />
  );
}

export default function AddCards({route}) {
  const deck = useQuery(deckQuery(route.params.id)).data;
  const [typed, setTyped] = useState('');
  const [board, setBoard] = useState('main');
  const search = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const isSearching = search.length >= SHORTEST_SEARCH;
  const query = usePagedQuery({
    ...cardSearchQuery(search),
    enabled: isSearching,
  });
  const sheets = useSheets();

  function renderCard(card) {
    const copies = copiesIn(deck, card);
    return (
      <CardRow
        card={card}
        qty={quantityOn(deck, board, card)}
        flag={flagCard(card, deck.format, copies)}
        onPress={() => sheets.open('card', card)}
        // Keyed, so that a recycled row does not inherit a save under way.
        action={<AddCopy key={card.cardId} {...{deck, board, card}} />}
      />
    );
  }

  return (
    <Screen
      title="Add cards"
      headerContent={
        <>
          <SearchPill
            autoFocus
            autoCapitalize="none"
            label="Search for a card"
            value={typed}
            onChange={setTyped}
          />
          <SegmentedTabs
            options={optionsOf(BOARDS)}
            value={board}
            onChange={setBoard}
          />
        </>
      }>
      {deck && isSearching ? (
        <QueryList
          key={search}
          query={query}
          items={query.data?.map(({id, ...card}) => ({...card, cardId: id}))}
          keyExtractor={card => card.cardId}
          renderItem={renderCard}
          empty={
            <EmptyState
              icon={MagnifyingGlassIcon}
              title="No cards match"
              message="Check the spelling, or try part of the name."
            />
          }
        />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={MagnifyingGlassIcon}
            title="Search Scryfall"
            message="Type part of a card's name, or a search such as t:land."
          />
        </ScrollBody>
      )}
      {deck && (
        <CardSheet deck={deck} board={board} {...sheets.propsOf('card')} />
      )}
    </Screen>
  );
}
