import {api} from './api';

export const playerQuery = id => ({
  queryKey: ['player', id],
  queryFn: () => api.get(`/players/${id}`),
});

export const blockedPlayersQuery = {
  queryKey: ['player', 'blocked'],
  queryFn: async () => (await api.get('/blocks')).items,
};

export const blockPlayer = id => api.put(`/blocks/${id}`);
export const unblockPlayer = id => api.delete(`/blocks/${id}`);
export const sendReport = report => api.post('/reports', report);
