import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import ActionSheet from '../../../components/ActionSheet';
import {releaseBringItem, removeBringItem} from '../../../services/events';
import {useEventAction} from '../useEventAction';

/** What the host can do about one item. */
export default function ItemSheet({event, subject: item, ...sheet}) {
  const release = useEventAction(event, releaseBringItem);
  const removal = useEventAction(event, removeBringItem);
  return (
    <ActionSheet
      {...sheet}
      title={item?.name}
      actions={[
        item?.claimedBy && {
          icon: ArrowPathIcon,
          title: 'Mark as still needed',
          needsServer: true,
          onPress: () => release.run(item.id),
        },
        {
          icon: TrashIcon,
          title: 'Remove from the list',
          tone: 'error',
          needsServer: true,
          onPress: () => removal.run(item.id),
        },
      ]}
    />
  );
}
