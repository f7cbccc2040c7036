/**
 * An entry point may hand in a PushService as `services.push`:
 * - `register()` gives this phone's token. It asks for no permission.
 * - `show(notice)` puts a notice in the system's tray, and rejects if it may not.
 * - `onMessage(listener)` calls back with each notice that is tapped, the one
 *   that launched the app included. It returns a function that stops it.
 */
import {api} from './api';

export const NOTICES_KEY = ['notifications'];

export const noticesQuery = {
  queryKey: [...NOTICES_KEY, 'inbox'],
  fetchPage: cursor => api.get('/notifications', {cursor}),
};

export const unreadNoticesQuery = {
  queryKey: [...NOTICES_KEY, 'unread'],
  queryFn: () => api.get('/notifications/unread'),
};

export const markNoticeRead = id => api.put(`/notifications/${id}/read`);
export const markAllNoticesRead = () => api.put('/notifications/read');
