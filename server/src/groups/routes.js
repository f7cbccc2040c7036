import {
  groupInviteSchema,
  groupSchema,
  groupSearchSchema,
  memberListSchema,
} from '@tablemoot/rules/groups';
import {createOnce} from '../platform/idempotency.js';
import {readCursor} from '../platform/paging.js';
import {parse} from '../platform/validation.js';
import {joinByInvite, joinGroup} from './joining.js';
import {
  GROUP_CURSOR,
  listMembers,
  listMyGroups,
  MEMBER_CURSOR,
  searchGroups,
} from './lists.js';
import {lockGroupAsAdmin, requireAdmin, requireMember} from './membership.js';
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

  app.post('/api/groups/:id/invite-code', async request =>
    presentInvite(settings, await asAdmin(request, replaceInviteCode)),
  );

  app.post('/api/groups/join', ({body, user}) => {
    const {inviteCode} = parse(groupInviteSchema, body);
    return db.transaction(tx => joinByInvite(tx, inviteCode, user));
  });

  app.put('/api/groups/:id/membership', ({params, user}) =>
    db.transaction(tx => joinGroup(tx, params.id, user)),
  );

  app.get('/api/groups/:id/members', async ({params, query, user}) => {
    const {status} = parse(memberListSchema, query);
    const role = await requireMember(db, params.id, user.id);
    if (status !== 'active') requireAdmin(role);
    return listMembers(db, params.id, status, readCursor(query, MEMBER_CURSOR));
  });
}
