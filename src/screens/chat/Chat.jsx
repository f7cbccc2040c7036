import {useQuery} from '@tanstack/react-query';
import Screen from '../../components/Screen';
import {roomQuery} from '../../services/chat';
import ChatRoom from './ChatRoom';

export default function Chat({route}) {
  const {kind, id, title = 'Chat'} = route.params;
  const room = useQuery(roomQuery(kind, id)).data;
  return (
    <Screen title={room?.title ?? title}>
      <ChatRoom kind={kind} id={id} />
    </Screen>
  );
}
