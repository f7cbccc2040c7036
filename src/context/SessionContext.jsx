import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import {useDispatch} from 'react-redux';
import {watchConnection} from '../services/connection';
import {createSession} from '../services/session';
import {accountForgotten} from '../store/account';
import {useServices} from './ServicesContext';

const SessionContext = createContext(null);

/** `{userId, token, signIn, signOut}`; the first two are null when signed out. */
export const useSession = () => use(SessionContext);

export function SessionProvider({children}) {
  const services = useServices();
  const dispatch = useDispatch();
  const [session] = useState(() => createSession(services));
  const current = useSyncExternalStore(session.subscribe, session.current);

  useEffect(() => {
    session.restore();
    return watchConnection(services);
  }, [services, session]);

  const value = useMemo(
    () => ({
      userId: current?.userId,
      token: current?.token,
      signIn: session.begin,
      // Unlike an expired session, leaving on purpose also drops the drafts.
      signOut() {
        dispatch(accountForgotten());
        return session.signOut();
      },
    }),
    [current, dispatch, session],
  );

  if (!current) return null;
  return (
    <PersistQueryClientProvider
      key={current.userId}
      client={current.cache.client}
      persistOptions={current.cache.persistOptions}>
      <SessionContext value={value}>{children}</SessionContext>
    </PersistQueryClientProvider>
  );
}
