import {useState} from 'react';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import ActionSheet from './ActionSheet';
import IconButton from './IconButton';

/** Three dots that open an ActionSheet. */
export default function MenuButton({title, actions, ...button}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisHorizontalIcon}
        onPress={() => setOpen(true)}
        {...button}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}
