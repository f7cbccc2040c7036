import {showToast} from '../../../components/Toast';
import {useConfirm} from '../../../context/ConfirmContext';
import {useServices} from '../../../context/ServicesContext';
import {useExit} from '../../../hooks/useExit';
import {useServerAction} from '../../../hooks/useServerAction';
import {leaveEvent, register} from '../../../services/events';
import {usePhase} from '../usePhase';

const OUTDATED = [['event'], ['chat']];

/** What leaving would cost that registering again would not win back. */
function costsOfLeaving({myRegistration, waitlist}, {isOpen, losesAccess}) {
  const isGoing = myRegistration.status === 'going';
  return [
    !isOpen && 'The event has started, so you cannot register again.',
    isOpen &&
      isGoing &&
      waitlist.length > 0 &&
      'Someone is waiting for a seat. If you come back, you join the end of the waitlist.',
    isOpen && !isGoing && 'You lose your place on the waitlist.',
    losesAccess && 'You will need the invite link to see this event again.',
  ].filter(Boolean);
}

/** Registering, changing guests and leaving. */
export function useMySeat(event, invite) {
  const exit = useExit();
  const confirm = useConfirm();
  const {haptics} = useServices();
  const {isOpen} = usePhase(event);
  const losesAccess =
    event.visibility === 'private' && !event.isMember && !invite;

  const joining = useServerAction(
    guests => register(event.id, {guests, invite}),
    {
      refreshes: OUTDATED,
      onSuccess: () => haptics.success(),
    },
  );
  const leaving = useServerAction(() => leaveEvent(event.id, invite), {
    refreshes: OUTDATED,
    onSuccess() {
      showToast('You left the event');
      if (losesAccess) exit.back();
    },
  });

  async function leave() {
    const costs = costsOfLeaving(event, {isOpen, losesAccess});
    const isSure =
      costs.length === 0 ||
      (await confirm({
        title: 'Leave this event?',
        message: costs.join(' '),
        confirmLabel: 'Leave event',
        cancelLabel: 'Stay',
        destructive: true,
      }));
    if (isSure) leaving.run();
  }

  return {
    register: joining.run,
    leave,
    isBusy: joining.isPending || leaving.isPending,
  };
}
