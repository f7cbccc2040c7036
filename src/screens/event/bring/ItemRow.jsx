import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import Chip from '../../../components/Chip';
import {useAccount} from '../../../hooks/useAccount';
import {claimBringItem, releaseBringItem} from '../../../services/events';
import RowWithAction from '../RowWithAction';
import {useEventAction} from '../useEventAction';

function describeClaim(claimedBy, isMine) {
  if (!claimedBy) return 'Still needed';
  return isMine
    ? 'You are bringing this'
    : `${claimedBy.displayName} is bringing this`;
}

export default function ItemRow({event, item: {id, name, claimedBy}, onPress}) {
  const account = useAccount();
  const claim = useEventAction(event, claimBringItem);
  const release = useEventAction(event, releaseBringItem);
  const isMine = claimedBy?.id === account.id;
  const mayBring =
    event.status === 'scheduled' &&
    (event.isHost || event.myRegistration?.status === 'going');

  return (
    <RowWithAction
      title={name}
      subtitle={describeClaim(claimedBy, isMine)}
      onPress={onPress}>
      {mayBring && (isMine || !claimedBy) && (
        <Chip
          needsServer
          role="checkbox"
          icon={isMine ? CheckIcon : undefined}
          text="I'll bring it"
          label={`I'll bring it: ${name}`}
          selected={isMine}
          disabled={claim.isPending || release.isPending}
          onPress={() => (isMine ? release : claim).run(id)}
        />
      )}
    </RowWithAction>
  );
}
