import {bringItemSchema} from '@tablemoot/rules/events';
import {parse} from '../platform/validation.js';
import {addItem, claimItem, releaseItem, removeItem} from './bringList.js';
import {eventChangers} from './requests.js';

const ITEMS = '/api/events/:id/bring-items';

const onItem =
  change =>
  (tx, event, {params, user}) =>
    change(tx, event, params.itemId, user.id);

export function bringListRoutes(app, {db}) {
  const {asViewer, asHost} = eventChangers(db);

  app.post(
    ITEMS,
    asHost((tx, event, {body}) =>
      addItem(tx, event, parse(bringItemSchema, body)),
    ),
  );
  app.delete(`${ITEMS}/:itemId`, asHost(onItem(removeItem)));
  app.put(`${ITEMS}/:itemId/claim`, asViewer(onItem(claimItem)));
  app.delete(`${ITEMS}/:itemId/claim`, asViewer(onItem(releaseItem)));
}
