import {api} from './api';

export const collectionQuery = {
  queryKey: ['collection', 'mine'],
  queryFn: () => api.get('/collection'),
};
