import Button from '../../components/Button';
import {useServerAction} from '../../hooks/useServerAction';
import {ALL_GROUPS, joinGroup, leaveGroup} from '../../services/groups';

export default function JoinButton({group}) {
  const isWaiting = group.myStatus === 'pending';
  const action = useServerAction(isWaiting ? leaveGroup : joinGroup, {
    refreshes: [ALL_GROUPS],
  });
  const joinTitle = group.joinPolicy === 'open' ? 'Join group' : 'Ask to join';
  return (
    <Button
      needsServer
      variant={isWaiting ? 'secondary' : 'primary'}
      title={isWaiting ? 'Withdraw request' : joinTitle}
      busy={action.isPending}
      onPress={() => action.run(group.id)}
    />
  );
}
