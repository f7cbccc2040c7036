import {roomLookupSchema} from '@tablemoot/rules/chat';
import {parse} from '../platform/validation.js';
import {openRoom} from './access.js';
import {listMessages} from './history.js';
import {forgetDeadListeners} from './listeners.js';
import {announceMessages} from './notices.js';
import {chatSockets} from './sockets.js';

export default {
  routes(app, {db}) {
    app.get('/api/chat-rooms', ({query, user}) => {
      const subject = parse(roomLookupSchema, query);
      return db.transaction(tx => openRoom(tx, subject, user.id));
    });

    app.get('/api/chat-rooms/:id/messages', ({params, query, user}) =>
      listMessages(db, params.id, user.id, query),
    );
  },
  sockets: chatSockets,
  jobs: {announceMessages, forgetDeadListeners},
  schedule: {forgetDeadListeners: '20 4 * * *'},
};
