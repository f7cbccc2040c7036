import {Refusal} from '../platform/errors.js';
import {createCache} from './cache.js';
import {accessRefused, busy, notAnswering, tooSlow} from './failures.js';
import {pauseCalls, waitForTurn} from './pacing.js';

/**
 * A paced, cached HTTP client for `provider`, which is
 * `{id, name, baseUrl, headers, gapMs, timeoutMs, defaultPauseMs}`.
 */
export function createProviderClient({db, log, settings}, provider) {
  const startDeadline = () => AbortSignal.timeout(provider.timeoutMs);

  async function exchange({path, query, body, deadline}) {
    const url = new URL(provider.baseUrl.replace(/\/+$/, '') + path);
    url.search = new URLSearchParams(query);
    try {
      const response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers: {
          'User-Agent': `Tablemoot/1.0 (${settings.publicUrl})`,
          ...(body && {'Content-Type': 'application/json'}),
          ...provider.headers,
        },
        body: JSON.stringify(body),
        redirect: 'manual',
        signal: deadline,
      });
      const {status, headers} = response;
      return {status, headers, text: await response.text()};
    } catch (error) {
      log.warn(
        {err: error.cause ?? error, provider: provider.id},
        'provider unreachable',
      );
      throw deadline.aborted ? tooSlow(provider) : notAnswering(provider);
    }
  }

  async function explain({status, headers}) {
    log.warn({provider: provider.id, status}, 'provider refused a call');
    if (status === 401 || status === 403) return accessRefused(provider);
    const retryAfter = headers.get('retry-after');
    if (status !== 429 && !retryAfter) return notAnswering(provider);
    return busy(provider, await pauseCalls(db, provider, retryAfter));
  }

  /**
   * One call, a POST if it has a `body`. Gives what `read({status, text})` makes
   * of a 2xx reply, or of one whose status is in `alsoAccept`. Calls that serve
   * one request share a `deadline`.
   */
  async function call({
    read,
    alsoAccept = [],
    deadline = startDeadline(),
    ...request
  }) {
    await waitForTurn(db, provider, deadline);
    const reply = await exchange({...request, deadline});
    if (reply.status >= 300 && !alsoAccept.includes(reply.status))
      throw await explain(reply);
    try {
      return read(reply);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      log.warn(
        {err: error, provider: provider.id},
        'provider reply unreadable',
      );
      throw notAnswering(provider);
    }
  }

  return {call, cached: createCache(db, provider), startDeadline};
}
