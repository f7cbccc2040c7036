import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {calendarDay, toDateText} from '../../utils/wallClock';

export const today = () => toDateText(new Date());

export const daysAfter = (day, count) =>
  toDateText(addDays(calendarDay(day), count));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(calendarDay(to), calendarDay(from));
