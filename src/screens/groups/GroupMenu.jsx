import {useNavigation} from '@react-navigation/native';
import {isAdmin} from '@tablemoot/rules/groups';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import MenuButton from '../../components/MenuButton';
import {showToast} from '../../components/Toast';
import {useConfirm} from '../../context/ConfirmContext';
import {useExit} from '../../hooks/useExit';
import {useServerAction} from '../../hooks/useServerAction';
import {ALL_GROUPS, deleteGroup, leaveGroup} from '../../services/groups';

export default function GroupMenu({group}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOwner = group.myRole === 'owner';
  const exit = useExit();
  const parting = useServerAction(({send}) => send(group.id), {
    refreshes: [ALL_GROUPS, ['event']],
    onSuccess(_, {done}) {
      exit.back();
      showToast(done);
    },
  });
  const openMembers = () => navigation.navigate('GroupMembers', {id: group.id});

  async function explainHandOver() {
    const wantsTo = await confirm({
      title: 'Hand the group over first',
      message:
        'A group needs an owner. Choose "Make owner" for another member, and then you can leave.',
      confirmLabel: 'See members',
    });
    if (wantsTo) openMembers();
  }

  async function leave() {
    const isSure = await confirm({
      destructive: true,
      title: `Leave ${group.name}?`,
      message:
        'You give up your seats at its private events, and any recurring night that you host stops.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    });
    if (isSure) parting.run({send: leaveGroup, done: 'You left the group'});
  }

  async function destroy() {
    const isSure = await confirm({
      destructive: true,
      title: `Delete ${group.name}?`,
      message:
        'Its chat and plans are deleted for everyone, and its recurring nights are cancelled. This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
    });
    if (isSure) parting.run({send: deleteGroup, done: 'Group deleted'});
  }

  const actions = [
    isAdmin(group.myRole) && {
      icon: PencilIcon,
      title: 'Edit group',
      onPress: () => navigation.navigate('GroupEditor', {group}),
    },
    isAdmin(group.myRole) && {
      icon: UserGroupIcon,
      title: 'Manage members',
      onPress: openMembers,
    },
    group.memberCount > 1 && {
      icon: ArrowRightStartOnRectangleIcon,
      title: 'Leave group',
      needsServer: true,
      onPress: isOwner ? explainHandOver : leave,
    },
    isOwner && {
      icon: TrashIcon,
      title: 'Delete group',
      tone: 'error',
      needsServer: true,
      onPress: destroy,
    },
  ];

  return (
    <MenuButton label="Group options" title={group.name} actions={actions} />
  );
}
