import {useNavigation} from '@react-navigation/native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import IconButton from './IconButton';

export default function InboxButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={BellIcon}
      label="Inbox"
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
