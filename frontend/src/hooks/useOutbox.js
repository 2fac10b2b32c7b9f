import { useSyncExternalStore } from 'react';
import { useSync } from '../contexts/SyncContext';

/** The outbox, with its current `items`. */
export function useOutbox() {
  const { outbox } = useSync();
  return { outbox, items: useSyncExternalStore(outbox.items.subscribe, outbox.items.get) };
}

/** `{offline, syncedAt}`. */
export function useSyncStatus() {
  const { status } = useSync();
  return useSyncExternalStore(status.subscribe, status.get);
}
