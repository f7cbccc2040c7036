import {availableActions} from '@tablemoot/rules/groups';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import IconButton from '../../../components/IconButton';
import MenuButton from '../../../components/MenuButton';
import {showToast} from '../../../components/Toast';
import {useConfirm} from '../../../context/ConfirmContext';
import {useServerAction} from '../../../hooks/useServerAction';
import {actOnMember, ALL_GROUPS} from '../../../services/groups';
import {actionWordingFor} from './actionWording';

/** What my role lets me do to one person. Nothing, for most. */
export default function MemberControls({group, member}) {
  const confirm = useConfirm();
  const wording = actionWordingFor(member);
  const {run, isPending} = useServerAction(
    action => actOnMember(group.id, member.id, action),
    {
      refreshes: [ALL_GROUPS],
      onSuccess: (_, action) => showToast(wording[action].done),
    },
  );

  const actions = availableActions(group.myRole, member).map(action => {
    const {icon, title, question} = wording[action];
    return {
      icon,
      title,
      tone: question?.destructive ? 'error' : 'text',
      needsServer: true,
      async onPress() {
        if (!question || (await confirm(question))) run(action);
      },
    };
  });
  if (actions.length === 0) return null;

  return (
    <>
      {member.status === 'pending' && (
        <IconButton
          needsServer
          icon={CheckIcon}
          label={`Approve ${member.displayName}`}
          disabled={isPending}
          onPress={() => run('approve')}
        />
      )}
      <MenuButton
        plain
        label={`Manage ${member.displayName}`}
        disabled={isPending}
        title={member.displayName}
        actions={actions}
      />
    </>
  );
}
