import {api} from './api';

export const eventQuery = (id, invite) => ({
  queryKey: ['event', id],
  queryFn: () => api.get(`/events/${id}`, {invite}),
});

export const createEvent = (fields, options) =>
  api.post('/events', fields, options);
export const updateEvent = (id, changes) => api.patch(`/events/${id}`, changes);

export const cancelEvent = (id, cancellation) =>
  api.post(`/events/${id}/cancel`, cancellation);
export const renewInviteCode = id => api.post(`/events/${id}/invite-code`);
export const fetchCalendarFile = (id, invite) =>
  api.get(`/events/${id}/calendar.ics`, {invite});

export const register = (id, party) =>
  api.put(`/events/${id}/registration`, party);
export const leaveEvent = (id, invite) =>
  api.delete(`/events/${id}/registration`, {invite});
export const updateMySeat = (id, changes) =>
  api.patch(`/events/${id}/registration`, changes);

export const addWalkIn = (id, player) =>
  api.post(`/events/${id}/players`, player);
export const updateParty = (id, {partyId, ...changes}) =>
  api.patch(`/events/${id}/players/${partyId}`, changes);
export const removeParty = (id, partyId) =>
  api.delete(`/events/${id}/players/${partyId}`);
export const letBack = (id, partyId) =>
  api.post(`/events/${id}/players/${partyId}/let-back`);

export const saveTable = (id, {tableId, ...table}) =>
  tableId
    ? api.put(`/events/${id}/tables/${tableId}`, table)
    : api.post(`/events/${id}/tables`, table);
export const removeTable = (id, tableId) =>
  api.delete(`/events/${id}/tables/${tableId}`);
export const seatEveryone = (id, seating) =>
  api.post(`/events/${id}/seating`, seating);

export const addBringItem = (id, item) =>
  api.post(`/events/${id}/bring-items`, item);
export const removeBringItem = (id, itemId) =>
  api.delete(`/events/${id}/bring-items/${itemId}`);
export const claimBringItem = (id, itemId) =>
  api.put(`/events/${id}/bring-items/${itemId}/claim`);
export const releaseBringItem = (id, itemId) =>
  api.delete(`/events/${id}/bring-items/${itemId}/claim`);
