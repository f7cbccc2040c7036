import {useQuery} from '@tanstack/react-query';
import {useServerAction} from '../../hooks/useServerAction';
import {
  addToCollection,
  collectionQuery,
  removeFromCollection,
} from '../../services/collection';

const refreshes = [collectionQuery.queryKey];

/** The game as my cached collection has it, or undefined. */
export const useOwnedGame = id =>
  useQuery({
    ...collectionQuery,
    refetchOnMount: false,
    select: ({items}) => items.find(game => game.id === id),
  }).data;

/** Runs with `{game, barcode?}`. */
export const useAddGame = options =>
  useServerAction(addToCollection, {refreshes, ...options});

export const useRemoveGame = options =>
  useServerAction(removeFromCollection, {refreshes, ...options});
