import {findVisibleMessage} from '../chat/history.js';
import {findVisibleEvent} from '../events/access.js';
import {raw} from '../platform/database.js';
import {findPlayer} from '../users/players.js';

/** Each gives `{authorId, excerpt}`, or 404 unless the viewer can see the thing. */
export const SUBJECT_FINDERS = {
  async player(db, id, {userId}) {
    const player = await findPlayer(db, id, userId);
    return {authorId: player.id, excerpt: player.displayName};
  },

  async event(db, id, viewer) {
    const event = await findVisibleEvent(db, id, viewer, raw(', e.notes'));
    return {
      authorId: event.hostId,
      excerpt: [event.title, event.notes].filter(Boolean).join('\n'),
    };
  },

  async message(db, id, {userId}) {
    const message = await findVisibleMessage(db, id, userId);
    return {authorId: message.senderId, excerpt: message.body};
  },
};
