import {accountChangesSchema} from '@tablemoot/rules/accounts';
import {parse} from '../platform/validation.js';
import {readAccount, updateAccount} from './accounts.js';
import {deleteAccount} from './deleteAccount.js';
import {readPlayer} from './players.js';

export default {
  publicRoutes(app, {settings}) {
    app.get('/api/support', () => ({email: settings.supportEmail ?? null}));
  },

  routes(app, {db, features}) {
    app.get('/api/me', request => readAccount(db, request.user.id));

    app.patch('/api/me', request => {
      const changes = parse(accountChangesSchema, request.body);
      return db.transaction(tx => updateAccount(tx, request.user.id, changes));
    });

    app.delete('/api/me', async (request, reply) => {
      await deleteAccount(db, request.user.id, features);
      return reply.status(204).send();
    });

    app.get('/api/players/:id', ({params, user}) =>
      readPlayer(db, params.id, user.id),
    );
  },
};
