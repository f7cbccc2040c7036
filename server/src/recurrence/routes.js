import {recurrenceSchema} from '@tablemoot/rules/recurrence';
import {requireAdmin, requireMember} from '../groups/membership.js';
import {sql} from '../platform/database.js';
import {notFound} from '../platform/errors.js';
import {createOnce} from '../platform/idempotency.js';
import {announceChange} from '../platform/liveRecords.js';
import {singlePage} from '../platform/paging.js';
import {parse} from '../platform/validation.js';
import {findRecurrence, listRecurrences, lockRecurrence} from './records.js';
import {createRecurrence, updateRecurrence} from './save.js';
import {deactivateRecurrences} from './upcoming.js';

function requireMemberFor(db, recurrence, user) {
  if (!recurrence) throw notFound('recurring night');
  return requireMember(db, recurrence.groupId, user.id);
}

async function lockAsAdmin(tx, {params, user}) {
  const recurrence = await lockRecurrence(tx, params.id);
  requireAdmin(await requireMemberFor(tx, recurrence, user));
  return recurrence;
}

export function recurrenceRoutes(app, {db}) {
  app.get('/api/groups/:id/recurrences', async ({params, user}) => {
    await requireMember(db, params.id, user.id);
    return singlePage(await listRecurrences(db, params.id));
  });

  app.post('/api/groups/:id/recurrences', async (request, reply) => {
    const {params, user} = request;
    const fields = parse(recurrenceSchema, request.body);
    await requireMember(db, params.id, user.id);
    const id = await createOnce(db, request, tx =>
      createRecurrence(tx, params.id, user.id, fields),
    );
    reply.status(201);
    return findRecurrence(db, id);
  });

  app.get('/api/recurrences/:id', async ({params, user}) => {
    const recurrence = await findRecurrence(db, params.id);
    await requireMemberFor(db, recurrence, user);
    return recurrence;
  });

  app.patch('/api/recurrences/:id', request =>
    db.transaction(async tx => {
      const recurrence = await lockAsAdmin(tx, request);
      await updateRecurrence(tx, recurrence, request.user, request.body);
      return findRecurrence(tx, recurrence.id);
    }),
  );

  app.post('/api/recurrences/:id/deactivate', request =>
    db.transaction(async tx => {
      const {id, groupId} = await lockAsAdmin(tx, request);
      const cancelledCount = await deactivateRecurrences(
        tx,
        sql`r.id = ${id}`,
        request.user.id,
      );
      announceChange(tx, 'group', groupId);
      return {active: false, cancelledCount};
    }),
  );
}
