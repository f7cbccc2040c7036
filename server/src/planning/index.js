import {findPlan} from './access.js';
import {eraseUser} from './erase.js';
import {planningRoutes} from './routes.js';

export default {
  routes: planningRoutes,
  watchable: {plan: (db, id, {userId}) => findPlan(db, id, userId)},
  eraseUser,
};
