import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import ScrollBody from '../../components/ScrollBody';
import {useRefreshOnFocus} from '../../hooks/useRefreshOnFocus';
import {roomQuery} from '../../services/chat';
import Composer from './Composer';
import MessageList from './MessageList';
import {useOutbox} from './useOutbox';
import {useRoomHistory} from './useRoomHistory';

const FIRST_WORDS = {
  group: 'Say hello to the group.',
  event: 'The host and everyone registered can read this chat.',
  planning: 'Talk over the dates and games with the group.',
};

function Conversation({room}) {
  const {history, messages} = useRoomHistory(room.id);
  const outbox = useOutbox(room.id, messages);
  const list = useRef(null);

  function send(body) {
    outbox.send(body);
    list.current?.scrollToEnd();
  }

  return (
    <Column fill>
      {messages.length + outbox.unsent.length > 0 ? (
        <MessageList ref={list} {...{history, messages, outbox}} />
      ) : (
        <ScrollBody>
          {history.data ? (
            <EmptyState
              icon={ChatBubbleLeftRightIcon}
              title="No messages yet"
              message={FIRST_WORDS[room.kind]}
            />
          ) : (
            <QueryFallback query={history} />
          )}
        </ScrollBody>
      )}
      <Composer roomId={room.id} onSend={send} />
    </Column>
  );
}

function UpgradePrompt({refusal: {message: reason, perk, requiredTier}}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={LockClosedIcon}
      title="Chat with your group"
      message={`${reason} Event and planning chats are open to everyone.`}>
      <Button
        title="See plans"
        onPress={() =>
          navigation.navigate('Upgrade', {reason, perk, requiredTier})
        }
      />
    </EmptyState>
  );
}

/** The chat of a group, event or plan. It fills its parent down to the screen's foot. */
export default function ChatRoom({kind, id}) {
  const room = useQuery(roomQuery(kind, id));
  useRefreshOnFocus(room);
  if (room.data) return <Conversation key={room.data.id} room={room.data} />;
  return (
    <ScrollBody>
      {room.error?.code === 'upgrade_required' ? (
        <UpgradePrompt refusal={room.error} />
      ) : (
        <QueryFallback query={room} />
      )}
    </ScrollBody>
  );
}
