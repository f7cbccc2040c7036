import {findVisibleGroup} from './membership.js';
import {groupRoutes} from './routes.js';

export default {
  routes: groupRoutes,
  watchable: {group: (db, id, {userId}) => findVisibleGroup(db, id, userId)},
};
