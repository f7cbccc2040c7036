import {foldText} from '@tablemoot/rules/text';
import {ALWAYS_QUEUED, COLLECTIONS, GAMES} from './bggCatalogue.mjs';
import {
  collectionReply,
  QUEUED_REPLY,
  searchReply,
  thingsReply,
  UNKNOWN_USER_REPLY,
} from './bggReplies.mjs';

function search({query = ''}) {
  const matches = name => name && foldText(name).includes(foldText(query));
  return searchReply(
    GAMES.flatMap(({id, name, otherName}) => {
      if (matches(name)) return {id, name};
      return matches(otherName)
        ? {id, name: otherName, nameType: 'alternate'}
        : [];
    }),
  );
}

function thing({id = ''}) {
  const ids = id.split(',').map(Number);
  return ids.length > 20
    ? {status: 400, body: 'Cannot load more than 20 items'}
    : thingsReply(GAMES.filter(game => ids.includes(game.id)));
}

/** Answers as BoardGameGeek's XML API2 does, for `serveOnLoopback`. */
export function createBggStandIn() {
  const prepared = new Set();

  function collection(params) {
    const username = params.username?.toLowerCase();
    if (username === ALWAYS_QUEUED) return QUEUED_REPLY;
    if (!COLLECTIONS.has(username)) return UNKNOWN_USER_REPLY;
    if (prepared.has(username))
      return collectionReply(COLLECTIONS.get(username));
    prepared.add(username);
    return QUEUED_REPLY;
  }

  const endpoints = {
    '/xmlapi2/search': search,
    '/xmlapi2/thing': thing,
    '/xmlapi2/collection': collection,
  };

  return ({url, headers}) => {
    if (!headers.authorization?.startsWith('Bearer '))
      return {status: 401, body: 'Unauthorized'};
    const endpoint = endpoints[url.pathname];
    return endpoint
      ? endpoint(Object.fromEntries(url.searchParams))
      : {status: 404, body: 'Not found'};
  };
}
