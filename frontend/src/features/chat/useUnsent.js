import { useMemo } from 'react';
import { useOutbox } from '../../hooks/useOutbox';

export const laneOf = (threadId) => `thread:${threadId}`;

/** The outbox items of one thread. */
export function useUnsent(threadId) {
  const { items } = useOutbox();
  return useMemo(() => items.filter(({ lane }) => lane === laneOf(threadId)), [items, threadId]);
}
