import {makeAllNights} from '../recurrence/generate.js';
import {recurrenceRoutes} from '../recurrence/routes.js';
import {linkPageRoutes} from './linkPage.js';
import {memberRoutes} from './memberRoutes.js';
import {findVisibleGroup} from './membership.js';
import {eraseUser} from './ownership.js';
import {groupRoutes} from './routes.js';

export default {
  publicRoutes: linkPageRoutes,
  routes(app, context) {
    groupRoutes(app, context);
    memberRoutes(app, context);
    recurrenceRoutes(app, context);
  },
  jobs: {makeRecurringNights: (_, context) => makeAllNights(context)},
  schedule: {makeRecurringNights: '20 4 * * *'},
  watchable: {group: (db, id, {userId}) => findVisibleGroup(db, id, userId)},
  eraseUser,
};
