import {seatingSchema, tableSchema} from '@tablemoot/rules/events';
import {parse} from '../platform/validation.js';
import {eventChangers} from './requests.js';
import {addTables, removeTable, replaceTable, seatEveryone} from './tables.js';

const TABLES = '/api/events/:id/tables';

export function tableRoutes(app, {db}) {
  const {asHost} = eventChangers(db);

  app.post(
    TABLES,
    asHost((tx, event, {body}) =>
      addTables(tx, event, [parse(tableSchema, body)]),
    ),
  );

  app.put(
    `${TABLES}/:tableId`,
    asHost((tx, event, {params, body}) =>
      replaceTable(tx, event, params.tableId, parse(tableSchema, body)),
    ),
  );

  app.delete(
    `${TABLES}/:tableId`,
    asHost((tx, event, {params}) => removeTable(tx, event, params.tableId)),
  );

  app.post(
    '/api/events/:id/seating',
    asHost((tx, event, {body}) =>
      seatEveryone(tx, event, parse(seatingSchema, body)),
    ),
  );
}
