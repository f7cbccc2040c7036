import {seatsOf} from '@tablemoot/rules/events';
import {countOf} from '@tablemoot/rules/text';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import FoldedList from '../FoldedList';
import {partiesAt} from './occupancy';
import TableMenu from './TableMenu';
import TableRow from './TableRow';

export default function TablesCard({event, sheets}) {
  if (event.tables.length === 0) return null;
  const isManaging = event.isHost && event.status === 'scheduled';
  const standing = seatsOf(...partiesAt(event, null));
  const myTable = event.tables.find(
    ({id}) => id === event.myRegistration?.tableId,
  );
  const summary = [
    myTable && `You are at table ${myTable.index + 1}.`,
    standing > 0 &&
      `${countOf(standing, 'player has', 'players have')} no table yet.`,
  ].filter(Boolean);

  return (
    <Card
      title="Tables"
      aside={
        isManaging && (
          <IconButton
            needsServer
            icon={PlusIcon}
            label="Add another table"
            onPress={() => sheets.open('table')}
          />
        )
      }>
      {event.status === 'scheduled' && summary.length > 0 && (
        <Text variant="small" tone="quiet">
          {summary.join(' ')}
        </Text>
      )}
      <FoldedList
        gap="md"
        items={event.tables}
        plural="tables"
        renderItem={table => <TableRow {...{event, table, sheets}} />}
      />
      {isManaging && standing > 0 && (
        <Button
          needsServer
          variant="secondary"
          title="Seat everyone"
          onPress={() => sheets.open('seating')}
        />
      )}
      <TableMenu {...{event, sheets}} />
    </Card>
  );
}
