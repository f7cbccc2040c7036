import {useState} from 'react';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import Button from '../../components/Button';
import Row from '../../components/Row';
import ShareSheet from '../../components/ShareSheet';
import {usePaidScreen} from '../../hooks/usePaidScreen';
import {useServerAction} from '../../hooks/useServerAction';
import {replaceGroupInvite} from '../../services/groups';

function ChatButton({group}) {
  const {isAllowed, open} = usePaidScreen('groupChat', 'Group chat');
  return (
    <Button
      fill
      icon={isAllowed ? ChatBubbleLeftRightIcon : LockClosedIcon}
      title="Chat"
      variant={isAllowed && group.memberCount > 1 ? 'primary' : 'secondary'}
      onPress={() =>
        open('Chat', {kind: 'group', id: group.id, title: group.name})
      }
    />
  );
}

function InviteButton({group}) {
  const [isSharing, setSharing] = useState(false);
  const replace = useServerAction(replaceGroupInvite, {
    refreshes: [['group', group.id]],
  });
  return (
    <>
      <Button
        fill
        variant={group.memberCount === 1 ? 'primary' : 'secondary'}
        icon={ShareIcon}
        title="Invite"
        onPress={() => setSharing(true)}
      />
      <ShareSheet
        visible={isSharing}
        onClose={() => setSharing(false)}
        title="Invite players"
        url={group.inviteUrl}
        text={`Join ${group.name} on Tablemoot.`}
        note={
          group.joinPolicy === 'request'
            ? 'Anyone with this link can ask to join.'
            : 'Anyone with this link joins at once.'
        }
        onRegenerate={() => replace.run(group.id)}
      />
    </>
  );
}

export default function GroupActions({group}) {
  return (
    <Row>
      <ChatButton group={group} />
      {group.inviteUrl && <InviteButton group={group} />}
    </Row>
  );
}
