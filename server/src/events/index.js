import {findVisibleEvent} from './access.js';
import {eventRoutes} from './routes.js';

export default {
  routes: eventRoutes,
  watchable: {event: findVisibleEvent},
};
