import {useNavigation} from '@react-navigation/native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import IconButton from '../../../components/IconButton';

export default function HistoryButton(props) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ClockIcon}
      label="Tonight's draws"
      onPress={() => navigation.navigate('DrawHistory')}
      {...props}
    />
  );
}
