import {nanoid} from '@reduxjs/toolkit';
import {notifyManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useSession} from '../../context/SessionContext';
import {useSocket} from '../../context/SocketContext';
import {keepMessage, sendMessage} from '../../services/chat';
import {
  isSameChat,
  selectOutbox,
  sendEnded,
  sendFailed,
  sendStarted,
} from '../../store/chat';

const hasArrived = (entry, messages) =>
  messages.some(
    ({clientId, sender}) =>
      clientId === entry.clientId && sender.id === entry.userId,
  );

/** My messages that the server has not confirmed. A send outlives its screen. */
export function useOutbox(roomId, messages) {
  const {userId} = useSession();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);

  // A message whose answer was lost turns up in the history all the same.
  useEffect(() => {
    outbox
      .filter(entry => hasArrived(entry, messages))
      .forEach(entry => dispatch(sendEnded(entry.clientId)));
  }, [dispatch, messages, outbox]);

  const unsent = useMemo(
    () =>
      outbox.filter(
        entry =>
          isSameChat(entry, {userId, roomId}) && !hasArrived(entry, messages),
      ),
    [messages, outbox, roomId, userId],
  );

  async function deliver(entry) {
    const {clientId} = entry;
    dispatch(sendStarted(entry));
    const {error, ...message} = await sendMessage(socket, entry);
    if (error) {
      dispatch(sendFailed({clientId, reason: error.message}));
      // This finds out whether access has gone, or the message did arrive.
      queryClient.invalidateQueries({queryKey: ['chat']});
    } else {
      await keepMessage(queryClient, message);
      // After the cache's own update, so that the bubble never blinks out.
      notifyManager.schedule(() => dispatch(sendEnded(clientId)));
    }
  }

  return {
    unsent,
    send: body => deliver({userId, roomId, body, clientId: nanoid()}),
    retry: deliver,
    discard: entry => dispatch(sendEnded(entry.clientId)),
  };
}
