import {sql} from '../platform/database.js';
import {digest} from '../platform/secrets.js';

/**
 * Returns `cached(key, load)`, which keeps what `load` gives for a day. An
 * older value is still served while the provider is failing.
 */
export function createCache(db, provider) {
  const loading = new Map();

  async function loadAndStore(keyHash, load) {
    const value = await load();
    await db.run(sql`
      INSERT INTO provider_cache (provider, key_hash, value)
      VALUES (${provider.id}, ${keyHash}, ${JSON.stringify(value)})
      ON CONFLICT (provider, key_hash) DO UPDATE SET value = excluded.value, fetched_at = now()`);
    return value;
  }

  // People who ask for the same thing together share one call.
  function loadOnce(keyHash, load) {
    if (!loading.has(keyHash)) {
      loading.set(
        keyHash,
        loadAndStore(keyHash, load).finally(() => loading.delete(keyHash)),
      );
    }
    return loading.get(keyHash);
  }

  return async function cached(key, load) {
    const keyHash = digest(key);
    const stored = await db.one(sql`
      SELECT value, fetched_at > now() - interval '24 hours' AS is_fresh
      FROM provider_cache WHERE provider = ${provider.id} AND key_hash = ${keyHash}`);
    if (stored?.isFresh) return stored.value;
    try {
      return await loadOnce(keyHash, load);
    } catch (error) {
      if (stored && error.status === 503) return stored.value;
      throw error;
    }
  };
}

export const forgetOldProviderReplies = db =>
  db.run(sql`
    DELETE FROM provider_cache WHERE fetched_at < now() - interval '14 days'`);
