import {eventSchema} from '@tablemoot/rules/events';
import {localDate} from '@tablemoot/rules/fields';

// Only the server knows the venue's clock, so it alone judges the start and end.
export const formSchema = eventSchema
  .omit(['localStart', 'localEnd', 'gameIds'])
  .shape({date: localDate('Date').required('Choose a day.')});

const FIELD_FOR = {
  localStart: 'startTime',
  localEnd: 'endTime',
  gameIds: 'games',
};

/** The server's field errors, under the names of the fields that show them. */
export const toFormErrors = (fields = {}) =>
  Object.fromEntries(
    Object.entries(fields).map(([path, message]) => {
      const [name] = path.split(/[.[]/);
      return [FIELD_FOR[name] ?? name, message];
    }),
  );
