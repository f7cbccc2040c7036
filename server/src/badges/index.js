import {toolUsesSchema} from '@tablemoot/rules/badges';
import {singlePage} from '../platform/paging.js';
import {parse} from '../platform/validation.js';
import {listBadges} from './list.js';
import {recordActions} from './recordActions.js';

export default {
  routes(app, {db}) {
    app.get('/api/badges', async ({user}) =>
      singlePage(await listBadges(db, user.id)),
    );

    // Each use has an id from the phone, so a repeat counts nothing.
    app.post('/api/badges/tool-uses', async ({body, user}, reply) => {
      const {ids} = parse(toolUsesSchema, body);
      const uses = ids.map(ref => ({userId: user.id, ref}));
      await db.transaction(tx => recordActions(tx, 'toolbox', uses));
      return reply.status(204).send();
    });
  },
};
