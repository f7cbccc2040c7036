import {linkPageRoutes} from '../linkPages/routes.js';
import {findVisibleEvent} from './access.js';
import {bringListRoutes} from './bringListRoutes.js';
import {eraseUser} from './erase.js';
import {rosterRoutes} from './rosterRoutes.js';
import {eventRoutes} from './routes.js';
import {tableRoutes} from './tableRoutes.js';
import {completeEvent, remindEvent} from './timers.js';

export default {
  publicRoutes: linkPageRoutes,
  routes(app, context) {
    eventRoutes(app, context);
    rosterRoutes(app, context);
    tableRoutes(app, context);
    bringListRoutes(app, context);
  },
  jobs: {remindEvent, completeEvent},
  watchable: {event: findVisibleEvent},
  eraseUser,
};
