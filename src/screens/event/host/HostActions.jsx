import {useNavigation} from '@react-navigation/native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import ActionSheet from '../../../components/ActionSheet';
import {usePaidScreen} from '../../../hooks/usePaidScreen';
import {CapsuleButton, CapsuleStatus} from '../Capsule';
import {ENDINGS} from '../wording';

/** The capsule's content for the host. */
export default function HostActions({event, sheets}) {
  const navigation = useNavigation();
  const perk = usePaidScreen('bringList', 'A bring list');
  const hostAgain = () =>
    navigation.navigate('EventEditor', {copyOf: event.id});
  const opens = name => ({needsServer: true, onPress: () => sheets.open(name)});
  const bringList = perk.isAllowed
    ? opens('newItem')
    : {
        subtitle: 'With the Pro plan',
        onPress: perk.offerUpgrade,
      };

  if (event.status !== 'scheduled') {
    return (
      <>
        <CapsuleStatus title={ENDINGS[event.status]} />
        <CapsuleButton title="Host again" onPress={hostAgain} />
      </>
    );
  }
  return (
    <>
      <CapsuleButton
        fill
        variant="secondary"
        icon={PencilIcon}
        title="Edit"
        onPress={() => navigation.navigate('EventEditor', {id: event.id})}
      />
      <CapsuleButton
        fill
        title="Host tools"
        onPress={() => sheets.open('tools')}
      />
      <ActionSheet
        {...sheets.propsOf('tools')}
        title="Host tools"
        actions={[
          {icon: UserIcon, title: 'Add a player by name', ...opens('walkIn')},
          {icon: PlusIcon, title: 'Add a table', ...opens('table')},
          event.goingCount > 0 && {
            icon: UserGroupIcon,
            title: 'Seat everyone evenly',
            ...opens('seating'),
          },
          {
            icon: DocumentTextIcon,
            title: 'Add to the bring list',
            ...bringList,
          },
          {icon: ArrowPathIcon, title: 'Host again', onPress: hostAgain},
          {
            icon: NoSymbolIcon,
            title: 'Cancel event',
            tone: 'error',
            ...opens('cancel'),
          },
        ]}
      />
    </>
  );
}
