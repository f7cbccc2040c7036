import {groupInviteSchema, memberListSchema} from '@tablemoot/rules/groups';
import {readCursor} from '../platform/paging.js';
import {parse} from '../platform/validation.js';
import {joinByInvite, joinGroup} from './joining.js';
import {leaveGroup} from './leaving.js';
import {listMembers, MEMBER_CURSOR} from './lists.js';
import {actOnMember} from './memberActions.js';
import {lockGroup, requireAdmin, requireMember} from './membership.js';

export function memberRoutes(app, {db}) {
  app.post('/api/groups/join', ({body, user}) => {
    const {inviteCode} = parse(groupInviteSchema, body);
    return db.transaction(tx => joinByInvite(tx, inviteCode, user));
  });

  app.put('/api/groups/:id/membership', ({params, user}) =>
    db.transaction(tx => joinGroup(tx, params.id, user)),
  );

  app.delete('/api/groups/:id/membership', async ({params, user}, reply) => {
    await db.transaction(async tx =>
      leaveGroup(tx, await lockGroup(tx, params.id, user.id), user.id),
    );
    reply.status(204);
  });

  app.get('/api/groups/:id/members', async ({params, query, user}) => {
    const {status} = parse(memberListSchema, query);
    const role = await requireMember(db, params.id, user.id);
    if (status !== 'active') requireAdmin(role);
    return listMembers(db, params.id, status, readCursor(query, MEMBER_CURSOR));
  });

  app.post(
    '/api/groups/:id/members/:userId/:action',
    async ({params, user}, reply) => {
      await db.transaction(tx => actOnMember(tx, user.id, params));
      reply.status(204);
    },
  );
}
