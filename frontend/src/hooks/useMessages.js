import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useUser } from '../contexts/SessionContext';
import { useSync } from '../contexts/SyncContext';
import { isInForeground, watchAppState } from '../services/device/foreground';
import { deleteMessage, markThreadRead } from '../services/threads';
import { historyKey } from '../sync/histories';
import { useAction } from './useAction';
import { useSyncStatus } from './useOutbox';

const READ_MARKERS = { owner: 'readOwner', manager: 'readManager' };

/** A thread's history, `{items, complete}`, which `sync/histories` fetches and keeps current. */
export const useMessages = (threadId) => useQuery({ queryKey: historyKey(threadId) });

export function useOlderMessages(threadId) {
  const { histories } = useSync();
  return useMutation({ mutationFn: () => histories.loadOlder(threadId) });
}

export function useDeleteMessage() {
  const { histories } = useSync();
  return useAction(deleteMessage, { onSuccess: histories.receive });
}

/** Moves this side's read marker up to what is on screen, once the history has caught up. */
export function useMarkRead(thread, { data, isFetching, isError }) {
  const { role } = useUser();
  const { offline, syncedAt } = useSyncStatus();
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(watchAppState, isInForeground);
  const upTo = data?.items.findLast(({ senderRole }) => senderRole !== role)?.sentAt;
  const due =
    focused && inForeground && !offline && !isFetching && !isError && upTo > thread[READ_MARKERS[role]];

  useEffect(() => {
    // A call that fails is made again at the next sync.
    if (due) markThreadRead(thread.id, upTo).catch(() => {});
  }, [due, thread.id, upTo, syncedAt]);
}
