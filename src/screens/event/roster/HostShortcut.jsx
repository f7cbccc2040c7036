import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import Chip from '../../../components/Chip';
import {updateParty} from '../../../services/events';
import {useEventAction} from '../useEventAction';
import {nameOfParty} from '../wording';

/** The host's next step for a player, in one tap: share the address, then check in. */
export default function HostShortcut({event, party}) {
  const update = useEventAction(event, updateParty);
  const mark = changes => update.run({partyId: party.id, ...changes});
  const name = nameOfParty(party);

  return party.lacksAddress ? (
    <Chip
      needsServer
      text="Share address"
      label={`Share address with ${name}`}
      disabled={update.isPending}
      onPress={() => mark({addressShared: true})}
    />
  ) : (
    <Chip
      needsServer
      role="checkbox"
      icon={party.checkedIn ? CheckIcon : undefined}
      text={party.checkedIn ? 'Here' : 'Check in'}
      label={`Check in ${name}`}
      selected={party.checkedIn}
      disabled={update.isPending}
      onPress={() => mark({checkedIn: !party.checkedIn})}
    />
  );
}
