import {emitNotices, mailNotice} from './delivery.js';
import {
  countUnread,
  forgetOldNotices,
  listNotices,
  markAllRead,
  markRead,
} from './inbox.js';

export default {
  routes(app, {db}) {
    app.get('/api/notifications', request =>
      listNotices(db, request.user.id, request.query),
    );

    app.get('/api/notifications/unread', request =>
      countUnread(db, request.user.id),
    );

    app.put('/api/notifications/read', async (request, reply) => {
      await markAllRead(db, request.user.id);
      return reply.status(204).send();
    });

    app.put('/api/notifications/:id/read', async (request, reply) => {
      await markRead(db, request.user.id, request.params.id);
      return reply.status(204).send();
    });
  },
  jobs: {emitNotices, mailNotice, forgetOldNotices},
  schedule: {forgetOldNotices: '43 * * * *'},
};
