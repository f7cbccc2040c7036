import {useQuery} from '@tanstack/react-query';
import {collectionQuery, currentImportQuery} from '../../services/collection';

/**
 * Keeps the collection in the saved cache whether or not its tab is opened, and
 * sees an import through after its screen has closed.
 */
export function useCollectionKeptOffline() {
  useQuery(collectionQuery);
  useQuery(currentImportQuery);
}
