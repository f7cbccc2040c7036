import {useNavigation} from '@react-navigation/native';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import ActionSheet from '../../components/ActionSheet';
import ReportSheet from '../../components/ReportSheet';

/** What can be done with someone else's message. `step` is actions, report or null. */
export default function MessageMenu({message: {id, sender}, step, onStep}) {
  const navigation = useNavigation();
  const close = () => onStep(null);
  return (
    <>
      <ActionSheet
        title={sender.displayName}
        visible={step === 'actions'}
        onClose={close}
        actions={[
          {
            icon: UserIcon,
            title: 'View profile',
            onPress: () => navigation.navigate('Player', {id: sender.id}),
          },
          {
            icon: FlagIcon,
            title: 'Report message',
            tone: 'error',
            needsServer: true,
            onPress: () => onStep('report'),
          },
        ]}
      />
      <ReportSheet
        subject={{type: 'message', id}}
        visible={step === 'report'}
        onClose={close}
      />
    </>
  );
}
