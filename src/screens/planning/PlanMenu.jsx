import {useNavigation} from '@react-navigation/native';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import MenuButton from '../../components/MenuButton';
import {cancelPlan} from '../../services/planning';
import {canEdit} from './standing';
import {usePlanAction} from './usePlanAction';

const CANCEL_QUESTION = {
  title: 'Cancel this plan?',
  message: 'Voting ends for good, and the group is told.',
  confirmLabel: 'Yes, cancel it',
};

export default function PlanMenu({plan}) {
  const navigation = useNavigation();
  const cancel = usePlanAction(plan, cancelPlan);
  const actions = [
    canEdit(plan) && {
      icon: PencilIcon,
      title: 'Edit plan',
      onPress: () =>
        navigation.navigate('PlanEditor', {
          groupId: plan.group.id,
          id: plan.id,
        }),
    },
    {
      icon: NoSymbolIcon,
      title: 'Cancel plan',
      tone: 'error',
      needsServer: true,
      onPress: () => cancel.runAfter(CANCEL_QUESTION),
    },
  ];
  return (
    <MenuButton
      label="Plan options"
      disabled={cancel.isPending}
      title={plan.title}
      actions={actions}
    />
  );
}
