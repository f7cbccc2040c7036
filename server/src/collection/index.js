import {
  barcodeSchema,
  collectionItemSchema,
  importSchema,
} from '@tablemoot/rules/collection';
import {createBgg} from '../games/bgg.js';
import {findGame} from '../games/catalogue.js';
import {forbidden} from '../platform/errors.js';
import {createOnce} from '../platform/idempotency.js';
import {createRateLimit, HOUR} from '../platform/rateLimit.js';
import {parse} from '../platform/validation.js';
import {findPlayer} from '../users/players.js';
import {confirmBarcode, findBarcodeGame} from './barcodes.js';
import {importCollection} from './importJob.js';
import {readImport, startImport} from './imports.js';
import {addToCollection, removeFromCollection} from './items.js';
import {sendCollection} from './list.js';

const IMPORTS_AN_HOUR = 30;

function shelfRoutes(app, context) {
  const {db} = context;
  const sources = {db, bgg: createBgg(context)};

  app.get('/api/collection', ({user}, reply) =>
    sendCollection(reply, db, user.id),
  );

  app.get('/api/players/:id/collection', async ({user, params}, reply) => {
    const owner = await findPlayer(db, params.id, user.id);
    if (!owner.collectionPublic && owner.id !== user.id)
      throw forbidden('This collection is private.', 'collection_private');
    return sendCollection(reply, db, owner.id);
  });

  app.put('/api/collection/:gameId', async ({user, params, body}) => {
    const {barcode} = parse(collectionItemSchema, body);
    const game = await findGame(sources, params.gameId);
    const source = barcode ? 'scan' : 'search';
    await db.transaction(async tx => {
      await addToCollection(tx, user.id, [game.id], source);
      if (barcode) await confirmBarcode(tx, barcode, game.id, user.id);
    });
    return game;
  });

  app.delete('/api/collection/:gameId', async ({user, params}, reply) => {
    await removeFromCollection(db, user.id, params.gameId);
    return reply.status(204).send();
  });

  app.get('/api/barcodes/:barcode', async ({user, params}) => {
    const {barcode} = parse(barcodeSchema, params);
    return {barcode, game: await findBarcodeGame(db, barcode, user.id)};
  });
}

function importRoutes(app, {db}) {
  const countImport = createRateLimit(db, {
    name: 'collection-import',
    uses: IMPORTS_AN_HOUR,
    seconds: HOUR,
    message: `You can start ${IMPORTS_AN_HOUR} imports an hour. Try again later.`,
  });

  app.post('/api/collection/imports', async (request, reply) => {
    const {username} = parse(importSchema, request.body);
    const userId = request.user.id;
    await countImport(userId);
    const id = await createOnce(db, request, tx =>
      startImport(tx, userId, username),
    );
    return reply.status(201).send(await readImport(db, id, userId));
  });

  app.get('/api/collection/imports/:id', ({user, params}) =>
    readImport(db, params.id, user.id),
  );
}

export default {
  routes(app, context) {
    shelfRoutes(app, context);
    importRoutes(app, context);
  },
  jobs: {importCollection},
};
