import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

export const daysOld = (notice, now = new Date()) =>
  differenceInCalendarDays(now, new Date(notice.createdAt));

export function sectionOf(notice, now) {
  const days = daysOld(notice, now);
  if (days < 1) return 'Today';
  if (days < 2) return 'Yesterday';
  return days < 7 ? 'Last 7 days' : 'Earlier';
}
