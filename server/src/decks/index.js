import {
  attachedDeckSchema,
  cardSearchSchema,
  deckChangesSchema,
  deckSchema,
} from '@tablemoot/rules/decks';
import {createOnce} from '../platform/idempotency.js';
import {readCursor, singlePage} from '../platform/paging.js';
import {createRateLimit, HOUR} from '../platform/rateLimit.js';
import {parse} from '../platform/validation.js';
import {attachDeck, listPlayersDecks, readMyAttachment} from './attachments.js';
import {refreshDeckCards, searchCards} from './cards.js';
import {listDecks, readDeck} from './read.js';
import {createScryfall} from './scryfall.js';
import {recheckDecks} from './summaries.js';
import {createDeck, deleteDeck, updateDeck} from './write.js';

// Everyone shares one allowance at Scryfall, so nobody may use it all.
const SEARCHES_AN_HOUR = 600;

function cardRoutes(app, context) {
  const scryfall = createScryfall(context);
  const countSearch = createRateLimit(context.db, {
    name: 'card-search',
    uses: SEARCHES_AN_HOUR,
    seconds: HOUR,
    message: `You can search for cards ${SEARCHES_AN_HOUR} times an hour. Try again later.`,
  });

  app.get('/api/cards', async ({user, query}) => {
    const {q} = parse(cardSearchSchema, query);
    const [page] = readCursor(query, ['integer']) ?? [1];
    if (!q) return singlePage([]);
    await countSearch(user.id);
    return searchCards(context.db, scryfall, q, page);
  });
}

function deckRoutes(app, {db}) {
  app.get('/api/decks', ({user, query}) =>
    listDecks(db, user.id, readCursor(query, ['instant', 'id'])),
  );

  app.post('/api/decks', async (request, reply) => {
    const fields = parse(deckSchema, request.body);
    const id = await createOnce(db, request, tx =>
      createDeck(tx, request.user.id, fields),
    );
    reply.status(201);
    return readDeck(db, id, request.user.id);
  });

  app.get('/api/decks/:id', ({user, params}) =>
    readDeck(db, params.id, user.id),
  );

  app.patch('/api/decks/:id', async ({user, params, body}) => {
    const changes = parse(deckChangesSchema, body);
    await db.transaction(tx => updateDeck(tx, params.id, user.id, changes));
    return readDeck(db, params.id, user.id);
  });

  app.delete('/api/decks/:id', async ({user, params}, reply) => {
    await deleteDeck(db, params.id, user.id);
    reply.status(204);
  });
}

function attachmentRoutes(app, {db}) {
  const mine = '/api/events/:id/registration/deck';
  const attach = ({user, params}, deckId) =>
    db.transaction(tx => attachDeck(tx, params.id, user.id, deckId));

  app.get(mine, ({user, params}) => readMyAttachment(db, params.id, user.id));
  app.put(mine, request =>
    attach(request, parse(attachedDeckSchema, request.body).deckId),
  );
  app.delete(mine, request => attach(request, null));
  app.get('/api/events/:id/decks', ({user, params, query}) =>
    listPlayersDecks(db, params.id, user.id, readCursor(query, ['integer'])),
  );
}

export default {
  routes(app, context) {
    cardRoutes(app, context);
    deckRoutes(app, context);
    attachmentRoutes(app, context);
  },
  jobs: {
    recheckDecks,
    refreshDeckCards: (_payload, context) =>
      refreshDeckCards(context.db, createScryfall(context)),
  },
  schedule: {refreshDeckCards: '23 * * * *'},
};
