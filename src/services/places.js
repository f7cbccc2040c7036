import {api} from './api';

export const placeSearchQuery = typed => ({
  queryKey: ['places', typed],
  queryFn: () => api.get('/places', {q: typed}),
  staleTime: Infinity,
  meta: {transient: true},
});

export const nearestPlaceQuery = ({lat, lon}) => ({
  queryKey: ['places', lat, lon],
  queryFn: () => api.get('/places/nearest', {lat, lon}),
  staleTime: Infinity,
  meta: {transient: true},
});
