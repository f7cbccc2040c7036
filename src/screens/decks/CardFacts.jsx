import Text from '../../components/Text';
import {joinFacts} from '../../utils/wording';

// {2}{G}{G} reads as 2GG. A symbol of several parts keeps its brackets: 1(W/U).
const plainCost = cost =>
  cost.replace(/\{(\w+)\}/g, '$1').replace(/\{(.+?)\}/g, '($1)');

/** A card's cost and type, and what the deck's format has to say about it. */
export default function CardFacts({card, flag}) {
  const cost = card.manaCost && `Cost ${plainCost(card.manaCost)}`;
  return (
    <>
      <Text variant="small" tone="quiet">
        {joinFacts(card.typeLine, cost)}
      </Text>
      {flag && (
        <Text variant="label" tone={flag.isProblem ? 'error' : 'warning'}>
          {flag.message}
        </Text>
      )}
    </>
  );
}
