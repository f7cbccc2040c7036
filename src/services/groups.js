import {api} from './api';

export const ALL_GROUPS = ['group'];

export const myGroupsQuery = {
  queryKey: ['group', 'mine'],
  fetchPage: cursor => api.get('/me/groups', {cursor}),
};

export const groupSearchQuery = q => ({
  queryKey: ['group', 'search', q],
  fetchPage: cursor => api.get('/groups', {q, cursor}),
});

export const groupQuery = id => ({
  queryKey: ['group', id],
  queryFn: () => api.get(`/groups/${id}`),
});

export const membersQuery = (id, status) => ({
  queryKey: ['group', id, 'members', status],
  fetchPage: cursor => api.get(`/groups/${id}/members`, {status, cursor}),
});

export const groupEventsQuery = id => ({
  queryKey: ['group', id, 'events'],
  fetchPage: cursor => api.get(`/groups/${id}/events`, {cursor}),
});

export const recurrencesQuery = id => ({
  queryKey: ['group', id, 'recurrences'],
  queryFn: async () => (await api.get(`/groups/${id}/recurrences`)).items,
});

export const createGroup = fields => api.post('/groups', fields);
export const updateGroup = (id, changes) => api.patch(`/groups/${id}`, changes);
export const deleteGroup = id => api.delete(`/groups/${id}`);
export const replaceGroupInvite = id => api.post(`/groups/${id}/invite-code`);

export const joinByInvite = ({inviteCode}) =>
  api.post('/groups/join', {inviteCode});
export const joinGroup = id => api.put(`/groups/${id}/membership`);
export const leaveGroup = id => api.delete(`/groups/${id}/membership`);
export const actOnMember = (id, userId, action) =>
  api.post(`/groups/${id}/members/${userId}/${action}`);

export const createRecurrence = (groupId, fields) =>
  api.post(`/groups/${groupId}/recurrences`, fields);
export const fetchRecurrence = id => api.get(`/recurrences/${id}`);
export const updateRecurrence = (id, changes) =>
  api.patch(`/recurrences/${id}`, changes);
export const deactivateRecurrence = id =>
  api.post(`/recurrences/${id}/deactivate`);
