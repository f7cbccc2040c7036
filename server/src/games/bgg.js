import {unavailable} from '../platform/errors.js';
import {createBggClient} from '../providers/index.js';
import {readCollection, readSearch, readThings} from './bggXml.js';

export const IDS_PER_CALL = 20;

/** The three calls of BoardGameGeek's XML API2 that Tablemoot makes. */
export function createBgg(context) {
  const client = createBggClient(context);

  async function call(endpoint, request) {
    if (!context.settings.bgg.token) {
      throw unavailable(
        'provider_not_configured',
        'This server has no BoardGameGeek token, so games cannot be looked up. Whoever runs it needs to set BGG_TOKEN.',
      );
    }
    return client.call({path: `/xmlapi2/${endpoint}`, ...request});
  }

  return {
    cached: client.cached,
    startDeadline: client.startDeadline,

    search: (query, deadline) =>
      call('search', {
        query: {query, type: 'boardgame'},
        read: reply => readSearch(reply.text),
        deadline,
      }),

    /** Yields the games that exist among `ids`, a call's worth at a time. */
    async *things(ids, deadline) {
      for (let start = 0; start < ids.length; start += IDS_PER_CALL) {
        yield call('thing', {
          query: {id: ids.slice(start, start + IDS_PER_CALL).join(), stats: 1},
          read: reply => readThings(reply.text),
          deadline,
        });
      }
    },

    collection: username =>
      call('collection', {
        query: {
          username,
          own: 1,
          stats: 1,
          excludesubtype: 'boardgameexpansion',
        },
        read: ({status, text}) =>
          status === 202 ? {state: 'queued'} : readCollection(text),
      }),
  };
}
