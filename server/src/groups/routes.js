import {groupSchema, groupSearchSchema} from '@tablemoot/rules/groups';
import {listGroupEvents} from '../events/lists.js';
import {forbidden} from '../platform/errors.js';
import {createOnce} from '../platform/idempotency.js';
import {readCursor} from '../platform/paging.js';
import {parse} from '../platform/validation.js';
import {deleteGroup} from './leaving.js';
import {GROUP_CURSOR, listMyGroups, searchGroups} from './lists.js';
import {lockGroupAsAdmin, requireMember} from './membership.js';
import {presentInvite, readGroup} from './present.js';
import {createGroup, replaceInviteCode, updateGroup} from './settings.js';

const groupChangesSchema = groupSchema.partial();

export function groupRoutes(app, context) {
  const {db, settings} = context;
  const asAdmin = ({params, user}, work) =>
    db.transaction(async tx =>
      work(tx, await lockGroupAsAdmin(tx, params.id, user.id)),
    );

  app.get('/api/groups', ({user, query}) =>
    searchGroups(
      db,
      user.id,
      parse(groupSearchSchema, query).q,
      readCursor(query, GROUP_CURSOR),
    ),
  );

  app.get('/api/me/groups', ({user, query}) =>
    listMyGroups(db, user.id, readCursor(query, GROUP_CURSOR)),
  );

  app.post('/api/groups', async (request, reply) => {
    const fields = parse(groupSchema, request.body);
    const id = await createOnce(db, request, tx =>
      createGroup(tx, request.user.id, fields),
    );
    reply.status(201);
    return readGroup(context, id, request.user.id);
  });

  app.get('/api/groups/:id', ({params, user}) =>
    readGroup(context, params.id, user.id),
  );

  app.patch('/api/groups/:id', async request => {
    const changes = parse(groupChangesSchema, request.body);
    await asAdmin(request, (tx, group) => updateGroup(tx, group, changes));
    return readGroup(context, request.params.id, request.user.id);
  });

  app.post('/api/groups/:id/invite-code', async request => {
    const {params, user} = request;
    const inviteCode = await createOnce(db, request, async tx =>
      replaceInviteCode(tx, await lockGroupAsAdmin(tx, params.id, user.id)),
    );
    return presentInvite(settings, inviteCode);
  });

  app.delete('/api/groups/:id', async (request, reply) => {
    await asAdmin(request, (tx, group) => {
      if (group.myRole !== 'owner')
        throw forbidden('Only its owner can delete a group.');
      return deleteGroup(tx, group);
    });
    reply.status(204);
  });

  app.get('/api/groups/:id/events', async ({params, query, user}) => {
    await requireMember(db, params.id, user.id);
    return listGroupEvents(db, params.id, user.id, query);
  });
}
