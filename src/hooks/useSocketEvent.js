import {useEffect, useEffectEvent} from 'react';
import {useSocket} from '../context/SocketContext';

export function useSocketEvent(name, handler) {
  const socket = useSocket();
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = payload => onEvent(payload);
    socket?.on(name, listener);
    return () => socket?.off(name, listener);
  }, [name, socket]);
}
