import {
  cancellationSchema,
  eventSchema,
  myEventsSchema,
} from '@tablemoot/rules/events';
import {eventSearchSchema} from '@tablemoot/rules/eventSearch';
import {sql} from '../platform/database.js';
import {createOnce} from '../platform/idempotency.js';
import {newInviteCode} from '../platform/secrets.js';
import {parse} from '../platform/validation.js';
import {requireHost} from './access.js';
import {sendCalendar} from './calendar.js';
import {cancelEvent} from './cancel.js';
import {createEvent} from './create.js';
import {editEvent} from './edit.js';
import {listMyEvents, readEventCursor} from './lists.js';
import {lockEvent, requireNotOver} from './lock.js';
import {searchNearby} from './nearby.js';
import {readEvent} from './present.js';
import {eventChangers, viewerOf} from './requests.js';

export function eventRoutes(app, context) {
  const {db} = context;
  const {asHost} = eventChangers(db);
  const answer = request => readEvent(db, request.params.id, viewerOf(request));

  app.post('/api/events', async (request, reply) => {
    const fields = parse(eventSchema, request.body);
    const userId = request.user.id;
    const id = await createOnce(db, request, tx =>
      createEvent(tx, userId, fields),
    );
    reply.status(201);
    return readEvent(db, id, {userId});
  });

  app.get('/api/events', ({user, query}) =>
    searchNearby(
      db,
      user.id,
      parse(eventSearchSchema, query),
      readEventCursor(query),
    ),
  );

  app.get('/api/me/events', ({user, query}) =>
    listMyEvents(db, user.id, parse(myEventsSchema, query).role, query),
  );

  app.get('/api/events/:id', answer);

  app.patch('/api/events/:id', async request => {
    const {params, user, body} = request;
    await db.transaction(tx => editEvent(tx, params.id, user.id, body));
    return answer(request);
  });

  app.post('/api/events/:id/cancel', async request => {
    const cancellation = parse(cancellationSchema, request.body);
    await db.transaction(async tx => {
      const event = await lockEvent(tx, request.params.id, viewerOf(request));
      requireHost(event);
      requireNotOver(event);
      await cancelEvent(tx, event.id, cancellation);
    });
    return answer(request);
  });

  app.post(
    '/api/events/:id/invite-code',
    asHost((tx, event) =>
      tx.run(
        sql`UPDATE events SET invite_code = ${newInviteCode()} WHERE id = ${event.id}`,
      ),
    ),
  );

  app.get('/api/events/:id/calendar.ics', (request, reply) =>
    sendCalendar(reply, context, request.params.id, viewerOf(request)),
  );
}
