import {useState} from 'react';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import Button from '../../components/Button';
import Row from '../../components/Row';
import ShareSheet from '../../components/ShareSheet';
import {showToast} from '../../components/Toast';
import {useServerAction} from '../../hooks/useServerAction';
import {replaceGroupInvite} from '../../services/groups';
import PaidButton from './PaidButton';

function InviteButton({group}) {
  const [isSharing, setSharing] = useState(false);
  const replace = useServerAction(replaceGroupInvite, {
    refreshes: [['group', group.id]],
    onSuccess: () => showToast('The old link no longer works'),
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
      <PaidButton
        fill
        perk="groupChat"
        subject="Group chat"
        to="Chat"
        params={{kind: 'group', id: group.id, title: group.name}}
        variant={group.memberCount > 1 ? 'primary' : 'secondary'}
        icon={ChatBubbleLeftRightIcon}
        title="Chat"
      />
      {group.inviteUrl && <InviteButton group={group} />}
    </Row>
  );
}
