import { LRUCache } from 'lru-cache';

// Android holds 6 MB in all and about 2 MB a row; a browser about 5 MB. The rest is left for the outbox.
const BUDGET_BYTES = 4_000_000;
const ROW_BYTES = 1_500_000;
const WRITE_DELAY = 200;

/** Raise this when a query's data changes shape, so that an updated app drops what the old one kept. */
const FORMAT = 1;

/** At least the size in UTF-8, at a fraction of the cost of encoding. */
const bytesOf = (text) => text.length + 2 * text.replace(/[ -~]+/g, '').length;

/**
 * Keeps each query's data in its own row, dropping the longest unused past the budget. A query's
 * `meta.persist` may be false, or a function that gives the part worth keeping.
 */
export async function openOfflineCache(queryClient, storage) {
  const rows = new LRUCache({
    maxSize: BUDGET_BYTES,
    maxEntrySize: ROW_BYTES,
    sizeCalculation: ({ bytes }) => bytes,
    noDisposeOnSet: true,
    dispose: (row, hash) => storage.remove(hash),
  });

  const saved = (await storage.entries()).map(([hash, text]) => ({
    hash,
    bytes: bytesOf(text),
    ...JSON.parse(text),
  }));
  for (const { hash, bytes, format, queryKey, data, updatedAt } of saved.sort(
    (a, b) => a.updatedAt - b.updatedAt,
  )) {
    rows.set(hash, { bytes, data });
    if (format === FORMAT) queryClient.setQueryData(queryKey, data, { updatedAt });
    else rows.delete(hash);
  }
  await queryClient.invalidateQueries();

  const changed = new Set();
  let timer = null;
  let writing = null;

  function save({ queryHash, queryKey, state, meta }) {
    // Each connect refetches everything, and a reply that brings no change keeps the same object.
    if (rows.get(queryHash)?.data === state.data) return null;
    const text = JSON.stringify({
      format: FORMAT,
      queryKey,
      data: meta?.persist?.(state.data) ?? state.data,
      updatedAt: state.dataUpdatedAt,
    });
    rows.set(queryHash, { bytes: bytesOf(text), data: state.data });
    return rows.has(queryHash)
      ? storage.writeText(queryHash, text).catch(() => rows.delete(queryHash))
      : storage.remove(queryHash);
  }

  function flush() {
    clearTimeout(timer);
    timer = null;
    writing = Promise.all([writing, ...[...changed].map(save)]).then(() => null);
    changed.clear();
    return writing;
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (type === 'removed' || (action?.type === 'error' && action.error.status === 404)) {
      changed.delete(query);
      rows.delete(query.queryHash);
    } else if (action?.type === 'success' && query.meta?.persist !== false) {
      changed.add(query);
      timer ??= setTimeout(flush, WRITE_DELAY);
    }
  });

  return {
    /** Frees all the room that the cache takes. */
    async evict() {
      changed.clear();
      rows.clear();
      await storage.clear();
    },
    close() {
      unsubscribe();
      return flush();
    },
  };
}
