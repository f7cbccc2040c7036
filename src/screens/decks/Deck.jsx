import {BOARDS} from '@tablemoot/rules/decks';
import {useQuery} from '@tanstack/react-query';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import ListHeading from '../../components/ListHeading';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {useSheets} from '../../hooks/useSheets';
import {deckQuery} from '../../services/decks';
import CardRow from './CardRow';
import CardSheet from './CardSheet';
import DeckMenu from './DeckMenu';
import DeckReport from './DeckReport';

const withBoardHeadings = deck =>
  Object.entries(BOARDS).flatMap(([board, {label}]) => {
    const cards = deck.cards.filter(card => card.board === board);
    const count = board === 'main' ? deck.mainCount : deck.sideCount;
    return count > 0 ? [{board, heading: `${label} (${count})`}, ...cards] : [];
  });

export default function Deck({navigation, route}) {
  const {id} = route.params;
  const query = useQuery(deckQuery(id));
  const deck = query.data;
  const sheets = useSheets();

  const renderRow = row =>
    row.heading ? (
      <ListHeading title={row.heading} />
    ) : (
      <CardRow
        card={row}
        qty={row.qty}
        flag={row.flag}
        onPress={() => sheets.open('card', row)}
      />
    );

  return (
    <Screen
      title={deck?.name ?? 'Deck'}
      right={deck?.isMine && <DeckMenu deck={deck} />}
      footer={
        deck?.isMine && (
          <Button
            needsServer
            icon={PlusIcon}
            title="Add cards"
            onPress={() => navigation.navigate('AddCards', {id})}
          />
        )
      }>
      <QueryList
        query={query}
        items={deck && withBoardHeadings(deck)}
        keyExtractor={row => `${row.board}:${row.cardId}`}
        getItemType={row => (row.heading ? 'heading' : 'card')}
        renderItem={renderRow}
        header={deck?.cards.length > 0 && <DeckReport deck={deck} />}
        empty={
          <EmptyState
            icon={GAME_SYSTEM_ICONS.mtg}
            title="No cards yet"
            message={`Cards added to this ${deck?.format} deck will be listed here.`}
          />
        }
      />
      {deck && <CardSheet deck={deck} {...sheets.propsOf('card')} />}
    </Screen>
  );
}
