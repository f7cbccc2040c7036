import {createBgg} from '../games/bgg.js';
import {findGame} from '../games/catalogue.js';
import {singlePage} from '../platform/paging.js';
import {addToCollection, removeFromCollection} from './items.js';
import {listCollection} from './list.js';

export default {
  routes(app, context) {
    const {db} = context;
    const sources = {db, bgg: createBgg(context)};

    app.get('/api/collection', async ({user}) =>
      singlePage(await listCollection(db, user.id)),
    );

    app.put('/api/collection/:gameId', async ({user, params}) => {
      const game = await findGame(sources, params.gameId);
      await db.transaction(tx =>
        addToCollection(tx, user.id, [game.id], 'search'),
      );
      return game;
    });

    app.delete('/api/collection/:gameId', async ({user, params}, reply) => {
      await removeFromCollection(db, user.id, params.gameId);
      return reply.status(204).send();
    });
  },
};
