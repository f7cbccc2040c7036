import {dateRange} from '../utils/datePresets';
import {api} from './api';

export const NEARBY_KEY = ['event', 'nearby'];

// The key holds "today" rather than its date, so tomorrow's launch still finds a cache.
export const nearbyEventsQuery = ({when, ...search}) => ({
  queryKey: [...NEARBY_KEY, {when, ...search}],
  fetchPage: cursor =>
    api.get('/events', {...search, ...dateRange(when), cursor}),
});

export const myEventsQuery = role => ({
  queryKey: ['event', 'mine', role],
  fetchPage: cursor => api.get('/me/events', {role, cursor}),
});
