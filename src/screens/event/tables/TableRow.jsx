import {seatsOf} from '@tablemoot/rules/events';
import Chip from '../../../components/Chip';
import Tag from '../../../components/Tag';
import {updateMySeat} from '../../../services/events';
import {tones} from '../../../theme';
import {joinFacts} from '../../../utils/wording';
import RowWithAction from '../RowWithAction';
import {useEventAction} from '../useEventAction';
import {nameOfParty, nameOfTable} from '../wording';
import {canJoinTable, partiesAt} from './occupancy';

const withGuests = party =>
  party.guests > 0
    ? `${nameOfParty(party)} +${party.guests}`
    : nameOfParty(party);

export default function TableRow({event, table, sheets}) {
  const move = useEventAction(event, updateMySeat);
  const parties = partiesAt(event, table.id);
  const isScheduled = event.status === 'scheduled';
  const isMine = event.myRegistration?.tableId === table.id;
  const hasMenu = table.game || (isScheduled && (isMine || event.isHost));

  return (
    <RowWithAction
      title={nameOfTable(table)}
      subtitle={joinFacts(
        `${seatsOf(...parties)} of ${table.seatLimit} seats`,
        parties.map(withGuests).join(', '),
      )}
      {...(isMine && {
        trailing: <Tag text="Your table" tone={tones.highlight} />,
      })}
      onPress={hasMenu ? () => sheets.open('tableMenu', table) : undefined}>
      {isScheduled && canJoinTable(event, table, event.myRegistration) && (
        <Chip
          needsServer
          text="Sit here"
          label={`Sit here, at table ${table.index + 1}`}
          disabled={move.isPending}
          onPress={() => move.run({tableId: table.id})}
        />
      )}
    </RowWithAction>
  );
}
