import { useInfiniteQuery } from '@tanstack/react-query';

const itemsOf = ({ pages }) => pages.flatMap(({ items }) => items);

/** A query over a paged list, whose `data` is the items so far. `fetchPage(cursor)` resolves to `{items, next}`. */
export const usePagedQuery = ({ fetchPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: itemsOf,
    ...options,
  });
