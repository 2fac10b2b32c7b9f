import { indexBy } from '#common/collections.js';
import { MAX_PAGE } from '#common/limits.js';
import { compareText } from '#common/text.js';
import { fetchMessages } from '../services/threads';

const KEPT_MESSAGES = 200;

export const historyKey = (threadId) => ['messages', threadId];

const worthKeeping = (history) =>
  history.items.length > KEPT_MESSAGES
    ? { ...history, items: history.items.slice(-KEPT_MESSAGES), complete: false }
    : history;

/** By id, and the later change wins. */
function merge(held, incoming) {
  const byId = indexBy(held);
  const newer = incoming.filter(({ id, changedAt }) => changedAt > (byId.get(id)?.changedAt ?? ''));
  if (newer.length === 0) return held;
  for (const message of newer) byId.set(message.id, message);
  return [...byId.values()].sort((a, b) => compareText(a.sentAt, b.sentAt));
}

/** A change to a message older than those held is left out, or it would hide the gap between them. */
function withChanges(history, messages) {
  const oldest = history.complete ? '' : history.items[0].sentAt;
  const inRange = messages.filter(({ sentAt }) => sentAt >= oldest);
  return { ...history, items: merge(history.items, inRange) };
}

/**
 * The messages that the device holds of each thread, as `{items, cursor, complete}` in the query cache. `items` are
 * the newest, oldest first, and reflect every change up to `cursor`. `complete` says that none are older.
 */
export function createHistories({ queryClient, forgetFile }) {
  const turns = new Map();
  const read = (threadId) => queryClient.getQueryData(historyKey(threadId));
  const write = (threadId, update) => queryClient.setQueryData(historyKey(threadId), update);

  /**
   * A thread's fetches run one at a time, so that a slow page cannot undo a later change. Those waiting behind a
   * failure fail with it, so that a screen offers its retry after one timeout.
   */
  function inTurn(threadId, work) {
    const result = (turns.get(threadId) ?? Promise.resolve()).then(work);
    const release = () => turns.get(threadId) === result && turns.delete(threadId);
    turns.set(threadId, result);
    result.then(release, release);
    return result;
  }

  function forgetErased(messages) {
    for (const { erasedFileIds } of messages) erasedFileIds.forEach(forgetFile);
  }

  async function fetchNewest(threadId) {
    const { items, next, clock } = await fetchMessages(threadId);
    forgetErased(items);
    return write(threadId, { items, cursor: clock, complete: !next });
  }

  async function fetchChanges(threadId) {
    const since = read(threadId).cursor;
    const { items, next, clock } = await fetchMessages(threadId, { since, limit: MAX_PAGE });
    // Only a server restored from a backup is behind the device.
    if (clock < since) return fetchNewest(threadId);
    forgetErased(items);
    const cursor = next ? items.at(-1).changedAt : clock;
    const history = write(threadId, (held) => ({ ...withChanges(held, items), cursor }));
    return next ? fetchChanges(threadId) : history;
  }

  const catchUp = (threadId) =>
    inTurn(threadId, () => (read(threadId) ? fetchChanges : fetchNewest)(threadId));

  queryClient.setQueryDefaults(['messages'], {
    queryFn: ({ queryKey }) => catchUp(queryKey[1]),
    // Live messages make a history look fresh even when it has a gap.
    staleTime: 0,
    structuralSharing: false,
    meta: { persist: worthKeeping },
  });

  return {
    read,
    catchUp,

    loadOlder: (threadId) =>
      inTurn(threadId, async () => {
        const { items: shown, complete } = read(threadId);
        if (complete) return;
        const { items, next } = await fetchMessages(threadId, { before: shown[0].sentAt });
        write(threadId, (held) => ({ ...held, items: merge(held.items, items), complete: !next }));
      }),

    /** Takes a message from an event or an acknowledgement. These never move the cursor. */
    receive(message) {
      const apply = () =>
        write(message.threadId, (held) => {
          const changed = held && withChanges(held, [message]);
          return changed?.items === held?.items ? undefined : changed;
        });
      forgetErased([message]);
      apply();
      // A page now on its way may have been read before this change.
      if (turns.has(message.threadId)) turns.get(message.threadId).then(apply, apply);
    },
  };
}
