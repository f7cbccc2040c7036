import {useInfiniteQuery} from '@tanstack/react-query';

const allItems = data => data.pages.flatMap(page => page.items);

/** A list that arrives as `{items, nextCursor}`. Its `data` is every item so far. */
export const usePagedQuery = ({fetchPage, ...options}) =>
  useInfiniteQuery({
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: allItems,
    ...options,
  });
