import { useState } from 'react';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

const unsentQuestion = (t) => ({
  title: t('chat.leaveTitle'),
  message: t('chat.leaveHint'),
  confirmLabel: t('chat.leave'),
  danger: true,
});

/**
 * Holds the files that are attached but not yet sent, and asks before the screen closes with any. A screen calls it,
 * since a composer goes whenever another thread is chosen. Returns a function that gives a thread's `{files, change}`.
 */
export function useTrays() {
  const [trays, setTrays] = useState({});
  useDiscardGuard(Object.values(trays).flat().length > 0, unsentQuestion);
  return ({ id }) => ({
    files: trays[id] ?? [],
    change: (update) => setTrays((current) => ({ ...current, [id]: update(current[id] ?? []) })),
  });
}
