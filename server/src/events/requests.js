// What the event routes share.
import {inviteSchema} from '@tablemoot/rules/events';
import {createOnce} from '../platform/idempotency.js';
import {announceChange} from '../platform/liveRecords.js';
import {parse} from '../platform/validation.js';
import {requireHost} from './access.js';
import {lockEvent, requireScheduled} from './lock.js';
import {readEvent} from './present.js';

export const viewerOf = ({user, query}) => ({
  userId: user?.id,
  invite: query.invite && parse(inviteSchema, query).invite,
});

/**
 * Makes handlers that lock an unfinished event, run `change(tx, event, request)`,
 * tell its watchers and answer with the event as it then is.
 */
export function eventChangers(db) {
  const asViewer = change => async request => {
    const {id} = request.params;
    const viewer = viewerOf(request);
    const apply = async tx => {
      const event = await lockEvent(tx, id, viewer);
      requireScheduled(event);
      await change(tx, event, request);
      announceChange(tx, 'event', event.id);
      return event.id;
    };
    await (request.method === 'POST'
      ? createOnce(db, request, apply)
      : db.transaction(apply));
    return readEvent(db, id, viewer);
  };
  const asHost = change =>
    asViewer((tx, event, request) => {
      requireHost(event);
      return change(tx, event, request);
    });
  return {asViewer, asHost};
}
