import {api} from './api';

export const nearbyEventsQuery = search => ({
  queryKey: ['event', 'nearby', search],
  fetchPage: cursor => api.get('/events', {...search, cursor}),
});
