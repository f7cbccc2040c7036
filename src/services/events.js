import {api} from './api';

export const eventQuery = (id, invite) => ({
  queryKey: ['event', id],
  queryFn: () => api.get(`/events/${id}`, {invite}),
});

export const createEvent = (fields, options) =>
  api.post('/events', fields, options);
export const updateEvent = (id, changes) => api.patch(`/events/${id}`, changes);
