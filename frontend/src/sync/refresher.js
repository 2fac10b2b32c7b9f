/** What each event makes stale, by the first word of the query keys. */
const STALE_AFTER = {
  'message.created': ['threads', 'home'],
  'message.updated': ['threads', 'home'],
  'thread.read': ['threads', 'home'],
  'request.updated': ['requests', 'home'],
  'report.published': ['reports', 'home'],
};

const GATHER_FOR = 100;

/** Refetches the matching queries that are on screen, and marks the others stale. */
export async function refetchWhere(queryClient, matches) {
  const predicate = ({ queryKey }) => matches(queryKey[0]);
  // The library joins a first fetch instead of restarting it, and that reply may be older than the change.
  const loading = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await Promise.all([
    queryClient.invalidateQueries({ predicate }),
    ...loading.map(({ promise, queryKey }) =>
      promise.then(
        () => queryClient.invalidateQueries({ queryKey, exact: true }),
        () => {},
      ),
    ),
  ]);
}

/** Refetches what frames make stale. A burst, such as 600 published reports, makes one refetch. */
export function createRefresher(queryClient) {
  let stale = new Set();
  let timer = null;

  function refetch() {
    const resources = stale;
    stale = new Set();
    timer = null;
    refetchWhere(queryClient, (resource) => resources.has(resource));
  }

  return {
    onFrame({ type, data }) {
      for (const resource of type === 'records.changed' ? data.resources : (STALE_AFTER[type] ?? []))
        stale.add(resource);
      if (stale.size > 0) timer ??= setTimeout(refetch, GATHER_FOR);
    },
    stop: () => clearTimeout(timer),
  };
}
