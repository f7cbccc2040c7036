import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import OfflineNotice from '../../components/OfflineNotice';
import ChatRoom from '../chat/ChatRoom';

export default function ChatTab({eventId, mayChat}) {
  return (
    <Column fill>
      <OfflineNotice />
      {mayChat ? (
        <ChatRoom kind="event" id={eventId} />
      ) : (
        <EmptyState
          icon={LockClosedIcon}
          title="Chat is for the players"
          message="It opens once you have a seat or a place on the waitlist."
        />
      )}
    </Column>
  );
}
