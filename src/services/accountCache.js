import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryCache, QueryClient} from '@tanstack/react-query';
import {chunkedStorage} from './chunkedStorage';

const UNUSED_DATA_KEPT_MS = 90 * 24 * 3_600_000;
const FRESH_FOR_MS = 2000;

// What the server no longer lets us see must not live on in the cache.
function dropIfWithdrawn(error, query) {
  if (error.status === 403 || error.status === 404)
    query.setState({data: undefined});
}

// A failed refresh keeps its last data, which is what offline reading shows.
const isWorthKeeping = ({meta, state}) =>
  !meta?.transient &&
  state.data !== undefined &&
  Date.now() - state.dataUpdatedAt < UNUSED_DATA_KEPT_MS;

// However lately it was saved, a launch shows it and then asks the server again.
const forNextLaunch = query => ({
  ...query,
  state: {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

const serialize = ({clientState, ...rest}) =>
  JSON.stringify({
    ...rest,
    clientState: {
      mutations: [],
      queries: clientState.queries.map(forNextLaunch),
    },
  });

/** One account's server data, in memory and on the phone. */
export function createAccountCache(userId) {
  const key = `cache:${userId}`;
  let isOpen = Boolean(userId);
  let writing = Promise.resolve();
  const storage = {
    ...chunkedStorage,
    setItem: (...entry) =>
      isOpen ? (writing = chunkedStorage.setItem(...entry)) : undefined,
  };

  return {
    client: new QueryClient({
      queryCache: new QueryCache({onError: dropIfWithdrawn}),
      defaultOptions: {
        queries: {gcTime: Infinity, staleTime: FRESH_FOR_MS, retry: false},
        // Edits fail at once when offline; they are never queued.
        mutations: {networkMode: 'always', gcTime: 0},
      },
    }),
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage,
        key,
        serialize,
        throttleTime: 250,
      }),
      maxAge: Infinity,
      dehydrateOptions: {shouldDehydrateQuery: isWorthKeeping},
    },
    async erase() {
      isOpen = false;
      await writing.catch(() => {});
      await chunkedStorage.removeItem(key);
    },
  };
}
