import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT } from '../config/queryClient';
import { fetchThread, fetchThreads } from '../services/threads';
import { usePagedQuery } from './usePagedQuery';

/** Most recently active first. */
export const useThreads = (q = '') =>
  usePagedQuery({
    queryKey: ['threads', 'list', q],
    fetchPage: (cursor) => fetchThreads({ q: q || undefined, cursor }),
    ...(q && { ...TRANSIENT, placeholderData: keepPreviousData }),
  });

/** Starts from a copy that the device already holds, so that the thread opens at once, and offline. */
export function useThread(id) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['threads', 'detail', id],
    queryFn: () => fetchThread(id),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: ['threads'] })
        .flatMap(([, data]) => data?.pages?.flatMap(({ items }) => items) ?? data ?? [])
        .find((thread) => thread.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** The thread of one owner. An owner leaves out `ownerId`. */
export const useThreadOf = (ownerId) =>
  useQuery({
    queryKey: ['threads', 'owner', ownerId ?? null],
    queryFn: async () => (await fetchThreads({ ownerId, limit: 1 })).items[0] ?? null,
  });
