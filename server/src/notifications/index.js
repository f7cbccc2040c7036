import {emitNotices, mailNotice} from './delivery.js';
import {listNotices} from './inbox.js';

export default {
  routes(app, {db}) {
    app.get('/api/notifications', request =>
      listNotices(db, request.user.id, request.query),
    );
  },
  jobs: {emitNotices, mailNotice},
};
