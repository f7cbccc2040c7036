import {api} from './api';

export const requestCode = email => api.post('/auth/codes', {email});
export const redeemCode = ({email, code}) =>
  api.post('/auth/sessions', {email, code});
export const revokeSession = () => api.delete('/auth/sessions/current');
export const updateAccount = changes => api.patch('/me', changes);

export const accountQuery = {
  queryKey: ['account'],
  queryFn: () => api.get('/me'),
};
