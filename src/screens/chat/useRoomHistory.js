import {useIsFocused} from '@react-navigation/native';
import {
  focusManager,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {useSocket} from '../../context/SocketContext';
import {useSocketEvent} from '../../hooks/useSocketEvent';
import {catchUp, historyQuery, keepMessage} from '../../services/chat';
import {NOTICES_KEY} from '../../services/notifications';

const REJOIN_AFTER_MS = 5000;

const isAppInFront = () => focusManager.isFocused();

// Being in the room holds back its notices, so it lasts only while someone looks.
function usePresence(roomId) {
  const socket = useSocket();
  const queryClient = useQueryClient();
  const isInFront = useSyncExternalStore(focusManager.subscribe, isAppInFront);
  const isLooking = useIsFocused() && isInFront;

  useEffect(() => {
    if (!socket || !isLooking) return;
    let retry;
    let hasLeft = false;

    function onAnswer({error}) {
      if (hasLeft) return;
      if (error) {
        // If access has gone, this refresh shows why and closes the conversation.
        queryClient.invalidateQueries({queryKey: ['chat']});
        retry = setTimeout(join, REJOIN_AFTER_MS);
      } else {
        catchUp(queryClient, roomId);
        queryClient.invalidateQueries({queryKey: NOTICES_KEY});
      }
    }
    function join() {
      clearTimeout(retry);
      if (socket.connected) socket.emit('join', roomId, onAnswer);
    }

    join();
    socket.on('connect', join);
    return () => {
      hasLeft = true;
      clearTimeout(retry);
      socket.off('connect', join);
      if (socket.connected) socket.emit('leave', roomId);
    };
  }, [isLooking, queryClient, roomId, socket]);
}

/** A room's paged `history` query and its `messages`, oldest first, kept live. */
export function useRoomHistory(roomId) {
  const queryClient = useQueryClient();
  const history = useInfiniteQuery(historyQuery(roomId));
  usePresence(roomId);
  useSocketEvent('message:new', message => {
    if (message.roomId === roomId) keepMessage(queryClient, message);
  });

  const messages = useMemo(
    () => history.data?.pages.flatMap(page => page.items).reverse() ?? [],
    [history.data],
  );
  return {history, messages};
}
