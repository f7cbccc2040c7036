import {useNavigation} from '@react-navigation/native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import IconButton from './IconButton';

export default function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeftIcon}
      label="Back"
      onPress={navigation.goBack}
    />
  );
}
