import {useNavigation} from '@react-navigation/native';
import {lowestTierAllowing, tierAllows, TIERS} from '@tablemoot/rules/tiers';
import {useState} from 'react';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import Button from '../../components/Button';
import Row from '../../components/Row';
import ShareSheet from '../../components/ShareSheet';
import {useAccount} from '../../hooks/useAccount';
import {useServerAction} from '../../hooks/useServerAction';
import {replaceGroupInvite} from '../../services/groups';

function ChatButton({group}) {
  const navigation = useNavigation();
  const mayChat = tierAllows(useAccount().tier, 'groupChat');

  function open() {
    if (mayChat)
      return navigation.navigate('Chat', {
        kind: 'group',
        id: group.id,
        title: group.name,
      });
    const requiredTier = lowestTierAllowing('groupChat');
    navigation.navigate('Upgrade', {
      reason: `Group chat needs the ${TIERS[requiredTier].label} plan.`,
      perk: 'groupChat',
      requiredTier,
    });
  }

  return (
    <Button
      fill
      icon={mayChat ? ChatBubbleLeftRightIcon : LockClosedIcon}
      title="Chat"
      onPress={open}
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
        variant="secondary"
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
