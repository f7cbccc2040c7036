import {findPlan} from './access.js';
import {planningRoutes} from './routes.js';
import {cancelPlansOf} from './sessions.js';

export default {
  routes: planningRoutes,
  watchable: {plan: (db, id, {userId}) => findPlan(db, id, userId)},
  eraseUser: cancelPlansOf,
};
