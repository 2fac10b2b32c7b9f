/** What each event makes stale, by the first word of the query keys. */
const STALE_AFTER = {
  'message.created': ['threads', 'home'],
  'message.updated': ['threads', 'home'],
  'thread.read': ['threads', 'home'],
  'request.updated': ['requests', 'home'],
  'report.published': ['reports', 'home'],
};

const GATHER_FOR = 100;

/** Refetches what frames make stale. A burst, such as 600 published reports, makes one refetch. */
export function createRefresher(queryClient) {
  const stale = new Set();
  let timer = null;

  function refetch() {
    timer = null;
    for (const resource of stale) queryClient.invalidateQueries({ queryKey: [resource] });
    stale.clear();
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
