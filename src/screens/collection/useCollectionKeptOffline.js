export function useCollectionKeptOffline() {}
