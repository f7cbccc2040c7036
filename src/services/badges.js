import {api} from './api';

export const badgesQuery = {
  queryKey: ['badges'],
  queryFn: async () => (await api.get('/badges')).items,
};

export const sendToolUses = ids => api.post('/badges/tool-uses', {ids});
