import {accountChangesSchema} from '@tablemoot/rules/accounts';
import {parse} from '../platform/validation.js';
import {readAccount, updateAccount} from './accounts.js';

export default {
  routes(app, {db}) {
    app.get('/api/me', request => readAccount(db, request.user.id));

    app.patch('/api/me', request => {
      const changes = parse(accountChangesSchema, request.body);
      return db.transaction(tx => updateAccount(tx, request.user.id, changes));
    });
  },
};
