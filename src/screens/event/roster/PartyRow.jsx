import {useNavigation} from '@react-navigation/native';
import Avatar from '../../../components/Avatar';
import {joinFacts} from '../../../utils/wording';
import RowWithAction from '../RowWithAction';
import {describeGuests, nameOfParty} from '../wording';

function describeParty(event, party) {
  return joinFacts(
    party.position && `Number ${party.position}`,
    party.id === event.myRegistration?.id && 'You',
    party.user && party.user.id === event.hostId && 'Host',
    party.name && 'Added by the host',
    describeGuests(party.guests),
    party.checkedIn ? 'Checked in' : party.confirmed && 'Confirmed',
  );
}

/** A tap opens the host's tools for the player or, for anyone else, their profile. */
export default function PartyRow({event, party, sheets, children}) {
  const navigation = useNavigation();
  const name = nameOfParty(party);
  const facts = describeParty(event, party);
  const openProfile =
    party.user && (() => navigation.navigate('Player', {id: party.user.id}));
  const onPress =
    event.isHost && event.status === 'scheduled'
      ? () => sheets.open('party', party)
      : openProfile;

  return (
    <RowWithAction
      leading={<Avatar person={party.user ?? {displayName: name}} />}
      title={name}
      subtitle={facts}
      {...(onPress && {onPress, label: name, accessibilityHint: facts})}>
      {children}
    </RowWithAction>
  );
}
