import {
  eventSchema,
  inviteSchema,
  registrationSchema,
} from '@tablemoot/rules/events';
import {eventSearchSchema} from '@tablemoot/rules/eventSearch';
import {createOnce} from '../platform/idempotency.js';
import {readCursor} from '../platform/paging.js';
import {parse} from '../platform/validation.js';
import {createEvent} from './create.js';
import {searchNearby} from './nearby.js';
import {readEvent} from './present.js';
import {giveUpSeat, lockEvent, takeSeat} from './seats.js';

export const viewerOf = request => ({
  userId: request.user?.id,
  ...parse(inviteSchema, request.query),
});

export function eventRoutes(app, {db}) {
  app.post('/api/events', async (request, reply) => {
    const fields = parse(eventSchema, request.body);
    const id = await createOnce(db, request, tx =>
      createEvent(tx, request.user.id, fields),
    );
    reply.status(201);
    return readEvent(db, id, viewerOf(request));
  });

  app.get('/api/events', ({user, query}) =>
    searchNearby(
      db,
      user.id,
      parse(eventSearchSchema, query),
      readCursor(query, ['instant', 'id']),
    ),
  );

  app.get('/api/events/:id', request =>
    readEvent(db, request.params.id, viewerOf(request)),
  );

  app.put('/api/events/:id/registration', request => {
    const {guests, ...invitation} = parse(registrationSchema, request.body);
    return db.transaction(async tx => {
      const event = await lockEvent(tx, request.params.id, {
        ...viewerOf(request),
        ...invitation,
      });
      return takeSeat(tx, event, request.user, guests);
    });
  });

  app.delete('/api/events/:id/registration', request =>
    db.transaction(async tx => {
      await giveUpSeat(
        tx,
        await lockEvent(tx, request.params.id, viewerOf(request)),
        request.user,
      );
      return {status: 'left', position: null};
    }),
  );
}
