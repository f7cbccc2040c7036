import {useNavigation} from '@react-navigation/native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import {useUnreadCount} from '../hooks/useUnreadCount';
import IconButton from './IconButton';

export default function InboxButton() {
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={BellIcon}
      label={count > 0 ? `Inbox, ${count} unread` : 'Inbox'}
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
