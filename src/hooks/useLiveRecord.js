import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSocket} from '../context/SocketContext';

/** While the screen is in front, refetches `[type, id]` whenever the record changes. */
export function useLiveRecord(type, id, invite) {
  const socket = useSocket();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!socket || !isFocused) return;
    const refresh = () => queryClient.invalidateQueries({queryKey: [type, id]});
    const onSignal = record => record.id === id && refresh();
    // Refreshing once watched covers a change made before the watch began.
    const watch = () => socket.emit('watch', {type, id, invite}, refresh);

    if (socket.connected) watch();
    socket.on('connect', watch).on('changed', onSignal).on('revoked', onSignal);
    return () => {
      socket
        .off('connect', watch)
        .off('changed', onSignal)
        .off('revoked', onSignal);
      if (socket.connected) socket.emit('unwatch', {type, id});
    };
  }, [id, invite, isFocused, queryClient, socket, type]);
}
