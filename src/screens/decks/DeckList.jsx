import Button from '../../components/Button';
import QueryFallback from '../../components/QueryFallback';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import DeckRow from './DeckRow';

/** A paged query's decks, inside a card or a sheet. */
export default function DeckList({query, whenEmpty, onChoose, ...row}) {
  if (!query.data)
    return <QueryFallback query={query} skeleton={<Skeleton count={1} />} />;
  return (
    <>
      {query.data.length === 0 && (
        <Text variant="small" tone="quiet">
          {whenEmpty}
        </Text>
      )}
      {query.data.map(deck => (
        <DeckRow
          key={deck.id}
          deck={deck}
          onPress={() => onChoose(deck)}
          {...row}
        />
      ))}
      {query.hasNextPage && (
        <Button
          needsServer
          variant="secondary"
          title="More decks"
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
