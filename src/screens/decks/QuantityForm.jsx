import {BOARDS, CARD_QUANTITY, quantity} from '@tablemoot/rules/decks';
import {object} from 'yup';
import Button from '../../components/Button';
import Row from '../../components/Row';
import StepperField from '../../components/StepperField';
import {useServerAction} from '../../hooks/useServerAction';
import {useServerForm} from '../../hooks/useServerForm';
import {ALL_DECKS, updateDeck} from '../../services/decks';
import {quantityOn} from './copies';

const byBoard = valueFor =>
  Object.fromEntries(
    Object.keys(BOARDS).map(board => [board, valueFor(board)]),
  );

const schema = object(byBoard(board => quantity(BOARDS[board].label)));

export default function QuantityForm({deck, card, addsTo = 'main', onSaved}) {
  const held = byBoard(board => quantityOn(deck, board, card));
  const isInDeck = held.main + held.side > 0;
  const send = quantities =>
    updateDeck(deck.id, {
      cards: Object.entries(quantities).map(([board, qty]) => ({
        cardId: card.cardId,
        board,
        qty,
      })),
    });
  const outcome = {refreshes: [ALL_DECKS], onSuccess: onSaved};
  const form = useServerForm({
    schema,
    initialValues: isInDeck ? held : {...held, [addsTo]: 1},
    send,
    ...outcome,
  });
  const removal = useServerAction(() => send(byBoard(() => 0)), outcome);

  return (
    <>
      {Object.entries(BOARDS).map(([board, {label}]) => (
        <StepperField
          key={board}
          label={label}
          {...CARD_QUANTITY}
          {...form.field(board)}
        />
      ))}
      <Row>
        {isInDeck && (
          <Button
            fill
            needsServer
            variant="secondary"
            title="Remove"
            busy={removal.isPending}
            onPress={removal.run}
          />
        )}
        <Button
          fill
          needsServer
          title="Save"
          busy={form.isSaving}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}
