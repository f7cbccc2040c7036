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
