import { keepPreviousData, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT } from '../config/queryClient';
import { fetchRequest, fetchRequestCounts, fetchRequestFigures, fetchRequests } from '../services/requests';
import { useOutbox } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';

const LISTS = ['requests', 'list'];
const detailKey = (id) => ['requests', 'detail', id];

/** Every change adds a line of history, so the longer history is the later copy. */
const isLater = (copy, other) => copy.history.length > other.history.length;

const keptUnlessSearched = (q) => q && { ...TRANSIENT, placeholderData: keepPreviousData };

/** The requests of one status. Each page also brings up to date the details that were opened before. */
export function useRequests({ status, ownerId, q = '' }, options) {
  const queryClient = useQueryClient();
  return usePagedQuery({
    queryKey: [...LISTS, status, ownerId ?? null, q],
    async fetchPage(cursor) {
      const page = await fetchRequests({ status, ownerId, q: q || undefined, cursor });
      for (const request of page.items)
        queryClient.setQueryData(detailKey(request.id), (known) =>
          known && isLater(request, known) ? request : undefined,
        );
      return page;
    },
    ...keptUnlessSearched(q),
    ...options,
  });
}

export const useRequestCounts = ({ ownerId, q = '' }, options) =>
  useQuery({
    queryKey: ['requests', 'counts', ownerId ?? null, q],
    queryFn: () => fetchRequestCounts({ ownerId, q: q || undefined }),
    ...keptUnlessSearched(q),
    ...options,
  });

const listedCopy = (queryClient, id) =>
  queryClient
    .getQueriesData({ queryKey: LISTS })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .filter((request) => request.id === id)
    .reduce((latest, copy) => (latest && isLater(latest, copy) ? latest : copy), undefined);

/** Starts from a list's copy, so that a request opens at once, and offline even if it was never opened. */
export function useRequest(id) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: detailKey(id),
    queryFn: () => fetchRequest(id),
    initialData: () => listedCopy(queryClient, id),
    initialDataUpdatedAt: 0,
    enabled: Boolean(id),
  });
}

// The figures come from reports and rooms, so they go stale with those and not with the request.
const figuresQuery = (id) => ({
  queryKey: ['reports', 'request-figures', id],
  queryFn: () => fetchRequestFigures(id),
});

export const useRequestFigures = (id) => useQuery(figuresQuery(id));

/** The owner's decisions that the server has not accepted: on their way, or refused. Each is an outbox item. */
export function useUnsentDecisions() {
  const decisions = useOutbox().items.filter(({ kind }) => kind === 'decision');
  return {
    queued: decisions.filter(({ status }) => status !== 'failed'),
    refused: decisions.filter(({ status }) => status === 'failed'),
  };
}

/** The decision that is on its way for a request that is still pending. */
export function useQueuedDecision({ id, status }) {
  const { queued } = useUnsentDecisions();
  return status === 'pending' ? queued.find(({ payload }) => payload.requestId === id) : undefined;
}

const FIGURES_KEPT = 10;
const nothing = () => null;

/** Keeps an owner's requests on the device, with the figures for the most urgent, without the tab being opened. */
export function useRequestSync() {
  const unseen = { notifyOnChangeProps: [] };
  const { data: pending = [] } = useRequests({ status: 'pending' });
  useRequests({ status: 'approved' }, unseen);
  useRequests({ status: 'rejected' }, unseen);
  useRequests({ status: 'withdrawn' }, unseen);
  useRequestCounts({}, unseen);
  useQueries({ queries: pending.slice(0, FIGURES_KEPT).map(({ id }) => figuresQuery(id)), combine: nothing });
}
