import {useNavigation} from '@react-navigation/native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import ActionSheet from '../../../components/ActionSheet';
import {useConfirm} from '../../../context/ConfirmContext';
import {removeParty, updateParty} from '../../../services/events';
import {canJoinTable} from '../tables/occupancy';
import {useEventAction} from '../useEventAction';
import {nameOfParty, nameOfTable} from '../wording';

/** What the host can do about one player. */
export default function PartySheet({event, sheets}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const update = useEventAction(event, updateParty);
  const removal = useEventAction(event, removeParty);
  const {subject, ...sheet} = sheets.propsOf('party');
  if (!subject) return null;

  // The roster is live: they may be promoted or change tables while this is open.
  const party = event.attendees.find(({id}) => id === subject.id) ?? subject;
  const name = nameOfParty(party);
  const isGoing = party.status === 'going';
  const freeTables = event.tables.filter(table =>
    canJoinTable(event, table, party),
  );
  const mark = changes => update.run({partyId: party.id, ...changes});

  async function remove() {
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message: party.user
        ? 'They will be told, and cannot register again unless you let them back.'
        : 'Their seat becomes free.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) removal.run(party.id);
  }

  return (
    <>
      <ActionSheet
        {...sheet}
        title={name}
        actions={[
          party.user && {
            icon: UserIcon,
            title: 'View profile',
            onPress: () => navigation.navigate('Player', {id: party.user.id}),
          },
          isGoing && {
            icon: CheckIcon,
            title: party.checkedIn ? 'Undo check-in' : 'Check in',
            needsServer: true,
            onPress: () => mark({checkedIn: !party.checkedIn}),
          },
          freeTables.length > 0 && {
            icon: UserGroupIcon,
            title: 'Move to a table',
            needsServer: true,
            onPress: () => sheets.open('move'),
          },
          party.user?.id !== event.hostId && {
            icon: NoSymbolIcon,
            title: 'Remove from event',
            tone: 'error',
            needsServer: true,
            onPress: remove,
          },
        ]}
      />
      <ActionSheet
        {...sheets.propsOf('move')}
        title={`Move ${name}`}
        actions={freeTables.map(table => ({
          title: nameOfTable(table),
          needsServer: true,
          onPress: () => mark({tableId: table.id}),
        }))}
      />
    </>
  );
}
