import {accountQuery} from './account';
import {api} from './api';

const IMPORT_POLL_MS = 1000;

export const collectionQuery = {
  queryKey: ['collection', 'mine'],
  queryFn: () => api.get('/collection'),
};

export const playerCollectionQuery = id => ({
  queryKey: ['collection', id],
  queryFn: () => api.get(`/players/${id}/collection`),
  meta: {transient: true},
});

export const addToCollection = ({game, barcode}) =>
  api.put(`/collection/${game.id}`, {barcode});
export const removeFromCollection = game =>
  api.delete(`/collection/${game.id}`);

export const lookUpBarcode = barcode => api.get(`/barcodes/${barcode}`);

export const startImport = ({username}) =>
  api.post('/collection/imports', {username});

/** Follows the import that was put under its key, for as long as it runs. */
export const currentImportQuery = {
  queryKey: ['import'],
  async queryFn({client, queryKey}) {
    const {id} = client.getQueryData(queryKey);
    const progress = await api.get(`/collection/imports/${id}`);
    if (progress.status === 'done') {
      client.invalidateQueries(accountQuery);
      await client.invalidateQueries(collectionQuery);
    }
    return progress;
  },
  enabled: query => query.state.data?.status === 'running',
  refetchInterval: IMPORT_POLL_MS,
};
