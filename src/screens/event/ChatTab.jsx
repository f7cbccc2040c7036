import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import EmptyState from '../../components/EmptyState';
import ScrollBody from '../../components/ScrollBody';
import ChatRoom from '../chat/ChatRoom';

export default function ChatTab({eventId, mayChat}) {
  if (mayChat) return <ChatRoom kind="event" id={eventId} />;
  return (
    <ScrollBody>
      <EmptyState
        icon={LockClosedIcon}
        title="Chat is for the players"
        message="It opens once you have a seat or a place on the waitlist."
      />
    </ScrollBody>
  );
}
