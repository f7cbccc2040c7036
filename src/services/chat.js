import {replaceEqualDeep} from '@tanstack/react-query';
import {api} from './api';

const SEND_TIMEOUT_MS = 15_000;

export const roomQuery = (kind, refId) => ({
  queryKey: ['chat', kind, refId],
  queryFn: () => api.get('/chat-rooms', {kind, refId}),
});

// The first page is the whole truth as far as `upTo`, so only later ones join it.
function withMessages(history, messages) {
  const [newest, ...older] = history.pages;
  const known = new Set(newest.items.map(message => message.id));
  const items = messages
    .filter(({id, position}) => position > newest.upTo && !known.has(id))
    .concat(newest.items)
    .sort((a, b) => b.position - a.position);
  return {...history, pages: [{...newest, items}, ...older]};
}

const historyKey = roomId => ['chat', 'history', roomId];

export const historyQuery = roomId => ({
  queryKey: historyKey(roomId),
  queryFn: ({pageParam: cursor}) =>
    api.get(`/chat-rooms/${roomId}/messages`, {cursor}),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
  // A reply must not wipe out what the socket brought while it was on its way.
  structuralSharing: (shown, fetched) =>
    replaceEqualDeep(shown, withMessages(fetched, shown?.pages[0].items ?? [])),
});

/** Fetches what was missed. A request already under way may be too early to hold it. */
export async function catchUp(queryClient, roomId) {
  const filter = {queryKey: historyKey(roomId)};
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

/** Adds a message from the socket to its room's history. */
export async function keepMessage(queryClient, message) {
  const key = historyKey(message.roomId);
  const history = queryClient.getQueryData(key);
  if (!history) return catchUp(queryClient, message.roomId);

  queryClient.setQueryData(key, withMessages(history, [message]));
  const {upTo, items} = history.pages[0];
  const expected = Math.max(upTo, items[0]?.position ?? 0) + 1;
  if (message.position > expected) catchUp(queryClient, message.roomId);
}

/** Gives the stored message or `{error}`. Only a refusal's error has a message. */
export const sendMessage = (socket, {roomId, body, clientId}) =>
  socket
    .timeout(SEND_TIMEOUT_MS)
    .emitWithAck('message', roomId, body, clientId)
    .catch(() => ({error: {code: 'unanswered'}}));
