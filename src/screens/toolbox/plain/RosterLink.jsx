import {useNavigation} from '@react-navigation/native';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import {isToken} from '../../../store/toolbox/player';

export default function RosterLink({players}) {
  const navigation = useNavigation();
  if (players.some(isToken))
    return (
      <Text variant="small" tone="quiet" align="center">
        These colours came from the finger chooser. Reset to use your saved
        players.
      </Text>
    );
  return (
    <Button
      variant="quiet"
      icon={UserGroupIcon}
      title="Edit players"
      onPress={() => navigation.navigate('ToolboxRoster')}
    />
  );
}
