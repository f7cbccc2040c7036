import {useQuery} from '@tanstack/react-query';
import {unreadNoticesQuery} from '../services/notifications';

export const useUnreadCount = () =>
  useQuery(unreadNoticesQuery).data?.count ?? 0;
