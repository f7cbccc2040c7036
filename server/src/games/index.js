import {gameSearchSchema} from '@tablemoot/rules/games';
import {singlePage} from '../platform/paging.js';
import {createRateLimit, HOUR} from '../platform/rateLimit.js';
import {parse} from '../platform/validation.js';
import {forgetOldProviderReplies} from '../providers/cache.js';
import {createBgg} from './bgg.js';
import {findGame, refreshOwnedGames} from './catalogue.js';
import {searchGames} from './search.js';

const SEARCHES_AN_HOUR = 600;

export default {
  routes(app, context) {
    const {db} = context;
    const sources = {db, bgg: createBgg(context)};
    const countSearch = createRateLimit(db, {
      name: 'game-search',
      uses: SEARCHES_AN_HOUR,
      seconds: HOUR,
      message: `You can search for games ${SEARCHES_AN_HOUR} times an hour. Try again later.`,
    });

    app.get('/api/games', async request => {
      const {q} = parse(gameSearchSchema, request.query);
      await countSearch(request.user.id);
      return singlePage(await searchGames(sources, q));
    });

    app.get('/api/games/:gameId', request =>
      findGame(sources, request.params.gameId),
    );
  },

  jobs: {
    refreshOwnedGames: (_, context) =>
      refreshOwnedGames({db: context.db, bgg: createBgg(context)}).catch(
        error => {
          // The next hour's run is the retry.
          if (error.status !== 503) throw error;
        },
      ),
    forgetOldProviderReplies: (_, {db}) => forgetOldProviderReplies(db),
  },
  schedule: {
    refreshOwnedGames: '37 * * * *',
    forgetOldProviderReplies: '47 3 * * *',
  },
};
