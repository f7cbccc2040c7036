import {describeSeats} from '../../../utils/events';
import {CapsuleButton, CapsuleStatus} from '../Capsule';
import {usePhase} from '../usePhase';
import {describeGuests, ENDINGS} from '../wording';

function describeStanding(event, isOpen) {
  const mine = event.myRegistration;
  if (mine?.status === 'going')
    return {
      title: "You're going",
      detail: describeGuests(mine.guests),
      tone: 'accent',
    };
  if (event.wasRemoved)
    return {
      title: 'The host removed you',
      detail: 'Only the host can let you back',
    };
  if (!isOpen)
    return {title: 'Registration has closed', detail: 'The event has started'};
  if (mine)
    return {title: "You're waiting", detail: `Number ${mine.position} in line`};
  return {title: describeSeats(event).text};
}

/** The capsule's content for anyone but the host. */
export default function SeatActions({event, seat, sheets}) {
  const {isScheduled, isOpen} = usePhase(event);
  if (!isScheduled) return <CapsuleStatus title={ENDINGS[event.status]} />;

  return (
    <>
      <CapsuleStatus {...describeStanding(event, isOpen)} />
      {event.myRegistration && (
        <CapsuleButton
          needsServer
          variant="secondary"
          title="Leave"
          busy={seat.isBusy}
          onPress={seat.leave}
        />
      )}
      {!event.myRegistration && isOpen && !event.wasRemoved && (
        <CapsuleButton
          needsServer
          title={
            event.goingCount < event.playerLimit ? 'Register' : 'Join waitlist'
          }
          busy={seat.isBusy}
          onPress={() =>
            event.maxGuests > 0 ? sheets.open('guests') : seat.register(0)
          }
        />
      )}
    </>
  );
}
