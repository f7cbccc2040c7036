import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {updateMySeat} from '../../../services/events';
import {useEventAction} from '../useEventAction';
import {usePhase} from '../usePhase';

export default function StillComingCard({event, seat}) {
  const {isOpen, isLastDay} = usePhase(event);
  const confirmation = useEventAction(event, updateMySeat, () =>
    showToast('Confirmed. See you there!'),
  );
  const mine = event.myRegistration;
  const isAsked =
    isOpen &&
    isLastDay &&
    !event.isHost &&
    mine?.status === 'going' &&
    !mine.confirmed;
  if (!isAsked) return null;

  return (
    <Card title="Still coming?">
      <Text variant="small" tone="quiet">
        Let the host know. Your seat stays yours unless you give it up.
      </Text>
      <Row>
        <Button
          fill
          needsServer
          variant="secondary"
          title="Give up seat"
          onPress={seat.leave}
        />
        <Button
          fill
          needsServer
          title="Confirm"
          busy={confirmation.isPending}
          onPress={() => confirmation.run({confirmed: true})}
        />
      </Row>
    </Card>
  );
}
