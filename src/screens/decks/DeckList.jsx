import CardFallback from '../../components/CardFallback';
import ShowMore from '../../components/ShowMore';
import Text from '../../components/Text';
import DeckRow from './DeckRow';

/** A paged query's decks, inside a card or a sheet. */
export default function DeckList({query, whenEmpty, onChoose, ...row}) {
  if (!query.data) return <CardFallback query={query} />;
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
      <ShowMore query={query} title="More decks" />
    </>
  );
}
