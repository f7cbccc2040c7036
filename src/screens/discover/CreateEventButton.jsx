import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../components/Button';

export default function CreateEventButton(props) {
  const navigation = useNavigation();
  return (
    <Button
      icon={PlusIcon}
      title="Create event"
      // Tells it from the header's button.
      label="Create event of your own"
      onPress={() => navigation.navigate('EventEditor')}
      {...props}
    />
  );
}
