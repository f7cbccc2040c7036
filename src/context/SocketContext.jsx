import {onlineManager, useQueryClient} from '@tanstack/react-query';
import {createContext, use, useEffect, useMemo} from 'react';
import {checkConnection} from '../services/connection';
import {useServices} from './ServicesContext';
import {useSession} from './SessionContext';

const RETRY_AFTER_REFUSAL_MS = 5000;

const SocketContext = createContext(null);

/** The account's socket, or null when signed out. */
export const useSocket = () => use(SocketContext);

export function SocketProvider({children}) {
  const {createSocket, serverUrl} = useServices();
  const {token} = useSession();
  const queryClient = useQueryClient();
  const socket = useMemo(
    () => token && createSocket(serverUrl, token),
    [createSocket, serverUrl, token],
  );

  useEffect(() => {
    if (!socket) return;
    let retry;
    let mayHaveMissedEvents = false;

    function onInterrupted() {
      mayHaveMissedEvents = true;
      checkConnection();
      if (socket.active) return;
      // The server turned us away, and the client does not retry that by itself.
      // If the session has ended, this request finds out.
      queryClient.invalidateQueries({queryKey: ['account']});
      clearTimeout(retry);
      retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS);
    }
    function onConnect() {
      if (!mayHaveMissedEvents) return;
      checkConnection();
      queryClient.invalidateQueries();
    }
    // Once the server answers again, there is no reason to sit out the backoff.
    const stopWatching = onlineManager.subscribe(isOnline => {
      if (!isOnline || socket.connected) return;
      socket.disconnect();
      socket.connect();
    });

    socket
      .on('connect', onConnect)
      .on('disconnect', onInterrupted)
      .on('connect_error', onInterrupted)
      .connect();
    return () => {
      stopWatching();
      clearTimeout(retry);
      socket
        .off('connect', onConnect)
        .off('disconnect', onInterrupted)
        .off('connect_error', onInterrupted)
        .disconnect();
    };
  }, [queryClient, socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
