import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import FoldedList from '../FoldedList';
import ItemRow from './ItemRow';

export default function BringListCard({event, sheets}) {
  if (event.bringItems.length === 0) return null;
  const isManaging = event.isHost && event.status === 'scheduled';
  return (
    <Card
      title="Bring list"
      aside={
        isManaging && (
          <IconButton
            needsServer
            icon={PlusIcon}
            label="Add another item"
            onPress={() => sheets.open('newItem')}
          />
        )
      }>
      <FoldedList
        items={event.bringItems}
        plural="items"
        renderItem={item => (
          <ItemRow
            {...{event, item}}
            onPress={isManaging ? () => sheets.open('item', item) : undefined}
          />
        )}
      />
    </Card>
  );
}
