import {accountQuery, revokeSession} from './account';
import {createAccountCache} from './accountCache';
import {configureApi} from './api';

const SIGNED_OUT = {userId: null, token: null};

/** Keeps the token, the API client and the cache on the same account. */
export function createSession({serverUrl, tokenStore}) {
  const listeners = new Set();
  let current;

  function become({userId, token}, account) {
    configureApi({serverUrl, token, onUnauthorized: end});
    current = {userId, token, cache: createAccountCache(userId)};
    if (account)
      current.cache.client.setQueryData(accountQuery.queryKey, account);
    listeners.forEach(listener => listener());
  }

  function end() {
    const {cache} = current;
    become(SIGNED_OUT);
    return Promise.all([tokenStore.clear(), cache.erase()]);
  }

  return {
    current: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // A keychain that cannot be read, as after a restore from backup, means signing in again.
    restore: async () =>
      become((await tokenStore.read().catch(() => null)) ?? SIGNED_OUT),
    async begin({token, user}) {
      const credentials = {userId: user.id, token};
      await tokenStore.save(credentials);
      become(credentials, user);
    },
    signOut() {
      // Signing out must work offline, where the token is simply discarded.
      revokeSession().catch(() => {});
      return end();
    },
  };
}
