import {api} from './api';

export const gameSearchQuery = typed => ({
  queryKey: ['game', 'search', typed],
  queryFn: () => api.get('/games', {q: typed}),
  staleTime: Infinity,
  meta: {transient: true},
});

export const gameQuery = id => ({
  queryKey: ['game', id],
  queryFn: () => api.get(`/games/${id}`),
});
