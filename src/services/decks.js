import {api} from './api';

export const ALL_DECKS = ['deck'];

export const myDecksQuery = {
  queryKey: ['deck', 'mine'],
  fetchPage: cursor => api.get('/decks', {cursor}),
};

export const deckQuery = id => ({
  queryKey: ['deck', id],
  queryFn: () => api.get(`/decks/${id}`),
});

export const cardSearchQuery = q => ({
  queryKey: ['card', q],
  fetchPage: cursor => api.get('/cards', {q, cursor}),
  staleTime: 3_600_000,
  meta: {transient: true},
});

export const createDeck = fields => api.post('/decks', fields);
export const updateDeck = (id, changes) => api.patch(`/decks/${id}`, changes);
export const deleteDeck = id => api.delete(`/decks/${id}`);

const attachmentOf = eventId => `/events/${eventId}/registration/deck`;

// These two sit under the event's key, so that its live changes refresh them.
export const attachedDeckQuery = eventId => ({
  queryKey: ['event', eventId, 'myDeck'],
  queryFn: () => api.get(attachmentOf(eventId)),
});

export const playersDecksQuery = eventId => ({
  queryKey: ['event', eventId, 'decks'],
  fetchPage: cursor => api.get(`/events/${eventId}/decks`, {cursor}),
});

export const attachDeck = (eventId, deckId) =>
  api.put(attachmentOf(eventId), {deckId});
export const detachDeck = eventId => api.delete(attachmentOf(eventId));
