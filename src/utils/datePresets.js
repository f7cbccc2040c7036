import {addDays} from 'date-fns/addDays';
import {toDateText} from './wallClock';

const daysToSunday = today => (7 - today.getDay()) % 7;

// `span` gives the first and last day, counted from today.
export const DATE_PRESETS = {
  today: {label: 'Today', span: () => [0, 0]},
  weekend: {
    label: 'This weekend',
    span: today => [Math.max(daysToSunday(today) - 1, 0), daysToSunday(today)],
  },
  week: {label: 'Next 7 days', span: () => [0, 6]},
};

export const isChosenDay = when => Boolean(when) && !DATE_PRESETS[when];

/** The days that a preset, a chosen day or null stands for. */
export function dateRange(when, today = new Date()) {
  const [fromDate, toDate] = DATE_PRESETS[when]
    ?.span(today)
    .map(days => toDateText(addDays(today, days))) ?? [when, when];
  return {fromDate, toDate};
}
